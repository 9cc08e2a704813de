import { useDrawerStatus } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, ListRow, MemberAvatar, SectionHeader, Touchable } from '../components';
import { SignOutButton, WorkspaceSwitcher } from '../features/auth';
import { useMembership, useRole } from '../store';
import { useDirectoryRecord } from '../sync';
import { spacing } from '../theme';
import { SECTIONS } from './routes';

const GROUPS = ['company', 'tools'];

function Profile({ onOpen }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const department = useDirectoryRecord('departments', membership.departmentId);
  return (
    <Touchable aria-label={t('myProfile')} onPress={() => onOpen(membership.memberId)} style={styles.profile}>
      <MemberAvatar memberId={membership.memberId} name={membership.memberName} size={70} />
      <AppText variant="header" align="center" style={styles.name}>
        {membership.memberName}
      </AppText>
      <AppText variant="meta" align="center">
        {[t(`roles.${membership.role}`), department?.name].filter(Boolean).join(' · ')}
      </AppText>
    </Touchable>
  );
}

export function DrawerContent({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const { isAdmin, isManager } = useRole();
  const isAllowed = ({ minimumRole }) => !minimumRole || (minimumRole === 'admin' ? isAdmin : isManager);

  function openSection(name, params) {
    navigation.closeDrawer();
    navigation.navigate(name, params);
  }

  const renderGroup = (group) => {
    const sections = SECTIONS.filter((section) => section.group === group && isAllowed(section));
    return (
      sections.length > 0 && (
        <View key={group}>
          <SectionHeader variant="overline" title={t(`drawer.${group}`)} />
          {sections.map(({ name, icon, tone, labelKey, Badge }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(labelKey)}
              trailing={Badge ? <Badge /> : null}
              onPress={() => openSection(name)}
              style={styles.section}
            />
          ))}
        </View>
      )
    );
  };

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 16 },
      ]}
    >
      <Profile onOpen={(memberId) => openSection('Profile', { memberId })} />
      <WorkspaceSwitcher />
      {GROUPS.map(renderGroup)}
      <View style={styles.footer}>
        <SignOutButton />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.gutter },
  profile: { gap: 2, alignItems: 'center', marginBottom: 10 },
  name: { marginTop: 8 },
  section: { minHeight: 46, paddingVertical: 5 },
  footer: { marginTop: 'auto', paddingTop: 12 },
});

import Constants from 'expo-constants';
import Building2 from 'lucide-react-native/icons/building-2';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  AppText,
  Column,
  FeatureSlot,
  ListRow,
  OptionSheet,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
} from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import { useRuntime } from '../../../runtime';
import { preferencesChanged, useMembership } from '../../../store';
import { LanguageSheet, SignOutButton, WorkspaceSheet } from '../../auth';

const COLOR_SCHEMES = [null, 'light', 'dark'];

export function SettingsScreen() {
  const { t, i18n } = useTranslation('settings');
  const dispatch = useDispatch();
  const { getServerUrl } = useRuntime();
  const membership = useMembership();
  const colorScheme = useSelector((state) => state.preferences.colorScheme);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const getSchemeLabel = (scheme) => t(`themes.${scheme ?? 'system'}`);

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <SectionHeader variant="overline" title={t('general')} />
        <RowGroup>
          <ListRow
            icon={Languages}
            tone="blue"
            title={t('language')}
            value={LANGUAGE_NAMES[i18n.language]}
            onPress={() => setOpenSheet('language')}
          />
          <ListRow
            icon={SunMoon}
            tone="violet"
            title={t('theme')}
            value={getSchemeLabel(colorScheme)}
            onPress={() => setOpenSheet('theme')}
          />
          <ListRow
            icon={Building2}
            tone="brand"
            title={t('workspace')}
            subtitle={membership.name}
            onPress={() => setOpenSheet('workspace')}
          />
        </RowGroup>
        <FeatureSlot name="settingsSections" />
        <Column gap={12} style={{ marginTop: 10 }}>
          <SignOutButton />
          <AppText variant="meta" align="center">
            {`Crewday ${Constants.expoConfig?.version ?? ''}\n${getServerUrl()}`}
          </AppText>
        </Column>
      </ScrollBody>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'workspace' && <WorkspaceSheet onClose={closeSheet} />}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('theme')}
          options={COLOR_SCHEMES.map((scheme) => ({ value: scheme, label: getSchemeLabel(scheme) }))}
          value={colorScheme}
          onChange={(scheme) => dispatch(preferencesChanged({ colorScheme: scheme }))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

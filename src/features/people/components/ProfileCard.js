import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, FeatureSlot, MemberAvatar, Row } from '../../../components';
import { openExternalUrl } from '../../../lib/openExternalUrl';
import { useMembership } from '../../../store';
import { radii } from '../../../theme';
import { buildMailUrl, buildPhoneUrl } from '../../../lib/contactUrls';
import { ProfileAction } from './ProfileAction';
import { RolePill } from './RolePill';

function ContactActions({ member }) {
  const { t } = useTranslation('people');
  return (
    <Row wrap>
      <FeatureSlot name="profileActions" memberId={member.id} />
      {Boolean(member.phone) && (
        <ProfileAction
          icon={Phone}
          tone="green"
          label={t('phone')}
          onPress={() => openExternalUrl(buildPhoneUrl(member.phone))}
        />
      )}
      <ProfileAction
        icon={Mail}
        tone="blue"
        label={t('email')}
        onPress={() => openExternalUrl(buildMailUrl(member.email))}
      />
    </Row>
  );
}

export function ProfileCard({ member }) {
  const isOwnProfile = useMembership().memberId === member.id;
  return (
    <Card style={styles.card}>
      <Row gap={14}>
        <MemberAvatar memberId={member.id} name={member.name} size={72} />
        <Column fill gap={2}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {member.name}
          </AppText>
          {Boolean(member.position) && <AppText color="muted">{member.position}</AppText>}
          <Row wrap gap={6} style={styles.pills}>
            <RolePill member={member} />
            <FeatureSlot name="memberStatus" memberId={member.id} />
          </Row>
        </Column>
      </Row>
      {member.active && !isOwnProfile && <ContactActions member={member} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, padding: 16, borderRadius: radii.largeCard },
  pills: { marginTop: 4 },
});

import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  Pill,
  Row,
  showErrorToast,
  showToast,
  useConfirm,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { ROLE_TONES } from '../../people';
import { useResendInvitation, useRevokeInvitation } from '../hooks/useAdministration';

export function InvitationCard({ invitation, onEdit }) {
  const { t } = useTranslation('administration');
  const { formatDate } = useFormat();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const department = useDirectoryRecord('departments', invitation.departmentId);
  const resend = useResendInvitation();
  const revoke = useRevokeInvitation();
  const { id, email, role, isExpired } = invitation;

  function resendLink() {
    resend.mutateAsync(id).then(() => showToast(t('invitations.sent', { email })), showErrorToast);
  }

  async function confirmAndRevoke() {
    const isConfirmed = await confirm({
      title: t('invitations.revokeTitle'),
      message: t('invitations.revokeMessage', { email }),
      confirmLabel: t('invitations.confirmRevoke'),
    });
    if (isConfirmed) {
      revoke.mutateAsync(id).then(() => showToast(t('invitations.revoked')), showErrorToast);
    }
  }

  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <IconTile icon={isExpired ? MailX : Mail} tone={isExpired ? 'red' : 'amber'} size={44} />
        <Column fill gap={2}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {email}
          </AppText>
          <AppText variant="meta" color={isExpired ? 'danger' : 'muted'}>
            {t(isExpired ? 'invitations.expiredOn' : 'invitations.validUntil', {
              date: formatDate(invitation.expiresAt),
            })}
          </AppText>
          <Row wrap gap={6} style={styles.pills}>
            <Pill tone={ROLE_TONES[role]} label={t(`roles.${role}`)} />
            {department && <Pill tone="sky" label={department.name} />}
          </Row>
        </Column>
        <IconButton
          icon={Pencil}
          size={18}
          color="muted"
          label={t('invitations.edit', { email })}
          disabled={!isOnline}
          onPress={onEdit}
          style={styles.editButton}
        />
      </Row>
      <Row wrap>
        <Button
          variant="neutral"
          label={t('invitations.revoke')}
          disabled={!isOnline}
          isLoading={revoke.isPending}
          onPress={confirmAndRevoke}
          style={styles.button}
        />
        <Button
          variant="soft"
          icon={Send}
          label={t('invitations.resend')}
          disabled={!isOnline}
          isLoading={resend.isPending}
          onPress={resendLink}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  editButton: { alignSelf: 'flex-start', margin: -10 },
  pills: { marginTop: 2 },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
});

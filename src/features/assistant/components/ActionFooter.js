import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FieldError, Pill, Row } from '../../../components';
import { translateError } from '../../../i18n';
import { useIsOnline } from '../../../store';
import { useTargetNavigation } from '../../notifications';
import { confirmAction, dismissAction } from '../api/assistantApi';
import { useActionDecision } from '../hooks/useConversation';

export function ActionButtons({ actionId }) {
  const { t } = useTranslation('assistant');
  const isOnline = useIsOnline();
  const confirmation = useActionDecision(confirmAction);
  const dismissal = useActionDecision(dismissAction);
  const isDisabled = !isOnline || confirmation.isPending || dismissal.isPending;
  const error = dismissal.error ?? confirmation.error;

  return (
    <>
      {error && <FieldError message={translateError(error)} />}
      <Row wrap gap={10}>
        <Button
          variant="neutral"
          label={t('dismiss')}
          disabled={isDisabled}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate(actionId)}
          style={[styles.button, styles.dismiss]}
        />
        <Button
          label={t('confirm')}
          disabled={isDisabled}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(actionId)}
          style={[styles.button, styles.confirm]}
        />
      </Row>
    </>
  );
}

export function ActionOutcome({ status, result }) {
  const { t } = useTranslation('assistant');
  const { openTarget } = useTargetNavigation();
  const isConfirmed = status === 'confirmed';
  return (
    <Row wrap gap={4} justify="space-between" style={result && styles.outcomeWithLink}>
      <Pill
        label={t(`statuses.${status}`)}
        tone={isConfirmed ? 'green' : 'grey'}
        icon={isConfirmed ? Check : undefined}
      />
      {result && (
        <Button variant="link" label={t(`openResult.${result.screen}`)} onPress={() => openTarget(result)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 46, paddingHorizontal: 10 },
  dismiss: { flexGrow: 2 },
  confirm: { flexGrow: 3 },
  outcomeWithLink: { marginVertical: -8 },
});

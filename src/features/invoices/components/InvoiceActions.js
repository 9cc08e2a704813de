import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, showErrorToast, showToast, useConfirm } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useIsOnline } from '../../../store';
import { issueInvoice, payInvoice, refreshDraft, voidInvoice } from '../api/invoicesApi';
import { useDeleteDraft, useInvoiceMutation } from '../hooks/useInvoices';

/** Each action is `{label, isLoading, onPress}`. Both are disabled offline and while one is running. */
function ActionPair({ secondary, primary }) {
  const disabled = !useIsOnline() || secondary.isLoading || primary.isLoading;
  return (
    <Row wrap gap={10}>
      <Button variant="neutral" disabled={disabled} style={styles.secondary} {...secondary} />
      <Button disabled={disabled} style={styles.primary} {...primary} />
    </Row>
  );
}

/** Returns the `isLoading` and `onPress` of a button that sends `invoice` to `requestFunction`. */
function useInvoiceAction(invoice, requestFunction, successKey) {
  const { t } = useTranslation('invoices');
  const { mutateAsync, isPending } = useInvoiceMutation(requestFunction);

  function announceSuccess({ number }) {
    playSuccessHaptic();
    showToast(t(successKey, { number }));
  }

  return { isLoading: isPending, onPress: () => mutateAsync(invoice).then(announceSuccess, showErrorToast) };
}

export function DraftActions({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const deletion = useDeleteDraft();
  const issueAction = useInvoiceAction(invoice, issueInvoice, 'issue.done');
  const refreshAction = useInvoiceAction(invoice, refreshDraft, 'stale.done');
  const cancelDraft = () =>
    deletion.mutate(invoice, { onSuccess: () => navigation.goBack(), onError: showErrorToast });

  return (
    <ActionPair
      secondary={{ label: t('cancel'), isLoading: deletion.isPending, onPress: cancelDraft }}
      primary={
        invoice.isStale
          ? { label: t('stale.action'), ...refreshAction }
          : { label: t('issue.action'), ...issueAction }
      }
    />
  );
}

export function IssuedActions({ invoice }) {
  const { t } = useTranslation('invoices');
  const confirm = useConfirm();
  const { formatMoney } = useFormat();
  const voidAction = useInvoiceAction(invoice, voidInvoice, 'void.done');
  const payAction = useInvoiceAction(invoice, payInvoice, 'pay.done');

  const addConfirmation = (name, action) => ({
    label: t(`${name}.action`),
    isLoading: action.isLoading,
    async onPress() {
      const isConfirmed = await confirm({
        title: t(`${name}.title`, { number: invoice.number }),
        message: t(`${name}.message`, { amount: formatMoney(invoice.grossTotal, invoice.currency) }),
        confirmLabel: t(`${name}.confirm`),
        isDestructive: name === 'void',
      });
      if (isConfirmed) {
        action.onPress();
      }
    },
  });

  return (
    <ActionPair secondary={addConfirmation('void', voidAction)} primary={addConfirmation('pay', payAction)} />
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 2, paddingHorizontal: 8 },
  primary: { flexGrow: 3, paddingHorizontal: 8 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, showErrorToast } from '../../../components';
import { useIsOnline } from '../../../store';
import { issueInvoice, payInvoice, refreshDraft, reopenInvoice } from '../api/invoicesApi';
import { useInvoiceAction } from '../hooks/useInvoiceAction';
import { useDeleteDraft } from '../hooks/useInvoices';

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

export function IssuedActions({ invoice, onShare }) {
  const { t } = useTranslation('invoices');
  const reopenAction = useInvoiceAction(invoice, reopenInvoice, 'reopen.done');
  const payAction = useInvoiceAction(invoice, payInvoice, 'pay.done', {
    action: { label: t('undo'), onPress: reopenAction.onPress },
  });
  return (
    <ActionPair
      secondary={{ label: t('pay.action'), ...payAction }}
      primary={{ label: t('documents.share'), onPress: onShare }}
    />
  );
}

export function PaidActions({ onShare }) {
  const { t } = useTranslation('invoices');
  const isOnline = useIsOnline();
  return <Button label={t('documents.share')} disabled={!isOnline} onPress={onShare} />;
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 2, flexShrink: 1, paddingHorizontal: 8 },
  primary: { flexGrow: 3, flexShrink: 1, paddingHorizontal: 8 },
});

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, CardList, EmptyState, FloatingButton, QueryView, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useInvoices } from '../hooks/useInvoices';
import { InvoiceStatusPill } from './InvoiceStatusPill';

function InvoiceCard({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { formatDate, formatDateRange, formatMoney } = useFormat();
  const dates =
    invoice.status === 'issued'
      ? t('dueOn', { date: formatDate(invoice.dueDate) })
      : formatDateRange(invoice.periodFrom, invoice.periodTo);

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Invoice', { invoiceId: invoice.id })}>
      <Row wrap justify="space-between">
        <AppText variant="cardTitle">{invoice.number ?? t('noNumber')}</AppText>
        <AppText
          variant="cardTitle"
          isTabular
          color={invoice.status === 'void' ? 'muted' : 'title'}
          style={invoice.status === 'void' && styles.voidAmount}
        >
          {formatMoney(invoice.grossTotal, invoice.currency)}
        </AppText>
      </Row>
      <AppText numberOfLines={1}>
        {[invoice.projectName, invoice.clientName].filter(Boolean).join(' · ')}
      </AppText>
      <Row>
        <AppText variant="meta" color={invoice.isOverdue ? 'danger' : 'muted'} style={styles.dates}>
          {dates}
        </AppText>
        <InvoiceStatusPill invoice={invoice} />
      </Row>
    </Card>
  );
}

/** `filter` holds the query parameters of GET /invoices. `onCreate` adds a create button. */
export function InvoiceList({ filter, onCreate }) {
  const { t } = useTranslation('invoices');
  const query = useInvoices(filter);
  const emptyKey = filter.status || filter.isOverdue ? 'emptyFilter' : 'empty';
  const emptyState = (
    <EmptyState
      icon={ReceiptText}
      title={t(`${emptyKey}.title`)}
      message={t(`${emptyKey}.message`)}
      actionLabel={t('newInvoice')}
      onAction={onCreate}
    />
  );
  return (
    <QueryView query={query}>
      {(invoices) => (
        <>
          <CardList
            data={invoices}
            query={query}
            renderItem={({ item }) => <InvoiceCard invoice={item} />}
            emptyState={emptyState}
          />
          {onCreate && invoices.length > 0 && (
            <FloatingButton icon={Plus} label={t('newInvoice')} onPress={onCreate} />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3 },
  dates: { flex: 1 },
  voidAmount: { textDecorationLine: 'line-through' },
});

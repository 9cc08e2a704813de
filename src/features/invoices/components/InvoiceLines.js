import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Row, RowGroup } from '../../../components';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';

function AmountRow({ title, subtitle, amount, isTotal = false }) {
  return (
    <Row gap={12} style={styles.row}>
      <Column fill gap={1}>
        <AppText variant={isTotal ? 'header' : 'item'} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="meta" isTabular>
            {subtitle}
          </AppText>
        )}
      </Column>
      <AppText variant={isTotal ? 'header' : 'label'} isTabular maxFontSizeMultiplier={1.4}>
        {amount}
      </AppText>
    </Row>
  );
}

export function InvoiceLines({ invoice }) {
  const { t } = useTranslation('invoices');
  const { formatMoney, formatNumber } = useFormat();
  const formatAmount = (amount) => formatMoney(amount, invoice.currency);
  const hasTax = invoice.taxRate !== null;

  return (
    <RowGroup>
      {invoice.lines.map((line) => (
        <AmountRow
          key={line.taskId}
          title={line.taskTitle}
          subtitle={`${formatHoursAndMinutes(line.minutes)} × ${formatAmount(line.rate)}`}
          amount={formatAmount(line.amount)}
        />
      ))}
      <AmountRow isTotal title={t('total')} amount={formatAmount(invoice.total)} />
      {hasTax && (
        <AmountRow
          title={t('tax', { rate: formatNumber(Number(invoice.taxRate)) })}
          amount={formatAmount(invoice.taxAmount)}
        />
      )}
      {hasTax && <AmountRow isTotal title={t('grossTotal')} amount={formatAmount(invoice.grossTotal)} />}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });

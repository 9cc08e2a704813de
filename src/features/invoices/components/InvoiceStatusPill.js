import { useTranslation } from 'react-i18next';

import { Pill } from '../../../components';

const TONES_BY_STATUS = { draft: 'amber', issued: 'blue', overdue: 'red', paid: 'green', void: 'grey' };

export function InvoiceStatusPill({ invoice }) {
  const { t } = useTranslation('invoices');
  const status = invoice.isOverdue ? 'overdue' : invoice.status;
  return <Pill tone={TONES_BY_STATUS[status]} label={t(`status.${status}`)} style={{ flexShrink: 0 }} />;
}

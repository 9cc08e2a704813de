import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionHeader } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

/** The dates and parties. On a draft, a party's row opens the form that edits it. */
export function InvoiceDetails({ invoice }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { seller, buyer, clientId } = invoice;
  const isDraft = invoice.status === 'draft';
  const dateFields = ['issueDate', 'dueDate', 'paidAt', 'voidedAt'].filter((field) => invoice[field]);

  return (
    <>
      <SectionHeader variant="overline" title={t('details')} />
      <RowGroup>
        {dateFields.map((field) => (
          <ListRow key={field} title={t(`dates.${field}`)} value={formatDate(invoice[field])} />
        ))}
        <ListRow
          icon={Landmark}
          tone="green"
          title={seller.legalName}
          subtitle={`${t('seller')} · ${seller.bankAccount || t('noBankAccount')}`}
          onPress={isDraft ? () => navigation.navigate('BillingSettings') : undefined}
        />
        {buyer && (
          <ListRow
            icon={Briefcase}
            tone="violet"
            title={buyer.legalName}
            subtitle={`${t('buyer')} · ${buyer.address.replaceAll('\n', ', ') || t('noAddress')}`}
            onPress={isDraft ? () => navigation.navigate('ClientForm', { clientId }) : undefined}
          />
        )}
      </RowGroup>
    </>
  );
}

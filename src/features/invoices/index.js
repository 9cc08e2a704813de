import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { restrictToAdmins } from '../../components';
import { BillingSettingsScreen } from './screens/BillingSettingsScreen';
import { InvoiceEntriesScreen } from './screens/InvoiceEntriesScreen';
import { InvoiceScreen } from './screens/InvoiceScreen';
import { InvoicesScreen } from './screens/InvoicesScreen';

export { GenerateInvoiceButton } from './components/GenerateInvoiceButton';
export { InvoiceList } from './components/InvoiceList';
export { PartyFields } from './components/PartyFields';

export const invoicesFeature = {
  order: 46,
  sections: [
    {
      name: 'Invoices',
      screen: restrictToAdmins(InvoicesScreen),
      labelKey: 'invoices:title',
      icon: ReceiptText,
      tone: 'green',
      group: 'company',
      minimumRole: 'admin',
    },
  ],
  fullScreens: {
    BillingSettings: restrictToAdmins(BillingSettingsScreen),
    Invoice: restrictToAdmins(InvoiceScreen),
    InvoiceEntries: restrictToAdmins(InvoiceEntriesScreen),
  },
};

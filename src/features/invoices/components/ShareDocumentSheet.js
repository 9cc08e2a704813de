import FileText from 'lucide-react-native/icons/file-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { FieldFrame, ListRow, Segments, Sheet } from '../../../components';
import { LANGUAGE_NAMES } from '../../../i18n';
import { useMemberValue } from '../../../store';
import { useTheme } from '../../../theme';
import { useShareFile } from '../../files';
import { getInvoicePdfPath } from '../api/invoicesApi';

const DOCUMENTS = [
  { kind: 'invoice', icon: ReceiptText, tone: 'green' },
  { kind: 'specification', icon: FileText, tone: 'blue' },
];
const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

/** Stays open after a share, for the second document. It remembers each client's language. */
export function ShareDocumentSheet({ invoice, onClose }) {
  const { t, i18n } = useTranslation('invoices');
  const { colors } = useTheme();
  const { shareFile, download } = useShareFile();
  const [locale, setLocale] = useMemberValue(`documentLanguage:${invoice.clientId}`, i18n.language);

  function renderDocument({ kind, icon, tone }) {
    const path = getInvoicePdfPath(invoice.id, { kind, locale });
    const number = invoice.number ?? t('status.draft', { lng: locale });
    const name = `${t(`documents.${kind}`, { lng: locale })} ${number}.pdf`;
    return (
      <ListRow
        key={kind}
        icon={icon}
        tone={tone}
        title={t(`documents.${kind}`)}
        subtitle={t(`documents.${kind}Hint`)}
        trailing={download?.path === path ? <ActivityIndicator color={colors.brand} /> : undefined}
        onPress={() => shareFile({ path, name, mime: 'application/pdf' })}
      />
    );
  }

  return (
    <Sheet title={t('documents.share')} subtitle={invoice.number} onClose={onClose}>
      <FieldFrame label={t('documents.language')}>
        <Segments options={LANGUAGE_OPTIONS} value={locale} onChange={setLocale} />
      </FieldFrame>
      <View>{DOCUMENTS.map(renderDocument)}</View>
    </Sheet>
  );
}

import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '../../../components';
import { useIsOnline, useToday } from '../../../store';
import { useTheme } from '../../../theme';
import { useShareFile } from '../../files';
import { CLIENT_EXPORT_PATH } from '../api/dataTransferApi';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function ClientExportRow() {
  const { t } = useTranslation('dataTransfer');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const name = `${t('clientExport.fileStem')} ${useToday()}.xlsx`;
  const { shareFile, download } = useShareFile();
  return (
    <ListRow
      icon={FileSpreadsheet}
      tone="green"
      title={t('clientExport.title')}
      subtitle={t('clientExport.description')}
      trailing={
        download ? <ActivityIndicator color={colors.brand} /> : <Download size={18} color={colors.control} />
      }
      disabled={!isOnline || Boolean(download)}
      onPress={() => shareFile({ path: CLIENT_EXPORT_PATH, name, mime: XLSX_MIME })}
    />
  );
}

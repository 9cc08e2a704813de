import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '../../../components';
import { useIsOnline } from '../../../store';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { useShareFile } from '../../files';
import { getExportPath } from '../api/reportsApi';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Shares the report at `url` as a spreadsheet, named after `title` and the dates in `params`. */
export function ExportButton({ url, params = {}, title, tone }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { shareFile, download } = useShareFile();

  function shareReport() {
    const fileStem = [title, params.date, params.periodFrom, params.periodTo].filter(Boolean).join(' ');
    shareFile({ path: getExportPath(url, params), name: `${fileStem}.xlsx`, mime: XLSX_MIME });
  }

  return download ? (
    <ActivityIndicator aria-label={t('loading')} color={colors.brand} style={styles.spinner} />
  ) : (
    <IconButton icon={Share2} tone={tone} label={t('export')} disabled={!isOnline} onPress={shareReport} />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });

import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, IconButton, ProgressBar, Row } from '../../../components';
import { useFormatFileSize } from '../hooks/useFormatFileSize';
import { FileIcon } from './FileIcon';

/** A file on its way up or down, with a cancel button. `errorText` replaces the progress bar. */
export function TransferRow({ file, progress, errorText, onCancel, style, children }) {
  const { t } = useTranslation('files');
  const formatFileSize = useFormatFileSize();
  const amountText = file.size
    ? t('partOfTotal', { part: formatFileSize(file.size * progress), total: formatFileSize(file.size) })
    : `${Math.round(progress * 100)}%`;

  return (
    <Row gap={12} style={[styles.row, style]}>
      <FileIcon file={file} />
      <Column fill gap={3}>
        <AppText variant="item" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </AppText>
        {!errorText && <ProgressBar progress={progress} label={file.name} />}
        <AppText variant="meta" color={errorText ? 'danger' : 'muted'} isTabular>
          {errorText ?? amountText}
        </AppText>
      </Column>
      <Row gap={0} style={styles.actions}>
        {children}
        <IconButton icon={X} color="muted" size={20} label={t('cancelTransfer', file)} onPress={onCancel} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 8 },
  actions: { marginRight: -8 },
});

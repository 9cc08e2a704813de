import { StyleSheet } from 'react-native';

import { AppText, Column, Row, Touchable } from '../../../components';
import { useFormatFileSize } from '../hooks/useFormatFileSize';
import { useOpenFile } from '../hooks/useOpenFile';
import { FileIcon } from './FileIcon';
import { TransferRow } from './TransferRow';

/** A stored file that opens when pressed, and shows its download. `detail` follows the size. */
export function FileRow({ file, detail, trailing, onLongPress, style }) {
  const formatFileSize = useFormatFileSize();
  const { openFile, downloadProgress, cancelDownload } = useOpenFile(file);

  if (downloadProgress !== null) {
    return <TransferRow file={file} progress={downloadProgress} onCancel={cancelDownload} style={style} />;
  }
  return (
    <Row gap={4} style={style}>
      <Touchable aria-label={file.name} onPress={openFile} onLongPress={onLongPress} style={styles.target}>
        <FileIcon file={file} />
        <Column fill gap={1}>
          <AppText variant="item" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </AppText>
          <AppText variant="meta" numberOfLines={2}>
            {[formatFileSize(file.size), detail].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Touchable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});

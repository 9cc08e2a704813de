import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../../components';
import { FileRow, FileThumbnail, useOpenFile } from '../../../files';

const CONTENT_WIDTH = 232;
// A panorama or a tall screenshot is cropped, so that it neither vanishes nor fills the screen.
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

function Photo({ file, onLongPress }) {
  const { t } = useTranslation('chats');
  const { openFile } = useOpenFile(file);
  const aspectRatio = Math.min(Math.max(file.width / file.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Touchable
      aria-label={`${t('photo')}: ${file.name}`}
      onPress={openFile}
      onLongPress={onLongPress}
      style={[styles.content, styles.photo]}
    >
      <FileThumbnail file={file} style={{ aspectRatio }} />
    </Touchable>
  );
}

export function MessageFile({ file, onLongPress }) {
  return file.isImage ? (
    <Photo file={file} onLongPress={onLongPress} />
  ) : (
    <FileRow file={file} onLongPress={onLongPress} style={[styles.content, styles.document]} />
  );
}

const styles = StyleSheet.create({
  content: { width: CONTENT_WIDTH, maxWidth: '100%' },
  photo: { marginVertical: 4 },
  document: { marginTop: -4, marginBottom: -12 },
});

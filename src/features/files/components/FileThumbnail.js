import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { useThumbnailUri } from '../../../api';
import { createStyles, radii, useTheme } from '../../../theme';

/** A picture's thumbnail, cropped to the size in `style`. */
export function FileThumbnail({ file, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isError } = useThumbnailUri(file.fileKey);
  return (
    <View testID="file-thumbnail" style={[styles.frame, style]}>
      {uri && <Image source={{ uri }} recyclingKey={file.fileKey} style={StyleSheet.absoluteFill} />}
      {!uri && isError && <ImageOff size={20} color={colors.control} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
}));

import { useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { downloadFile, useThumbnailUri } from '../../../api';
import { AppText, Button, IconButton, ProgressBar, Row } from '../../../components';
import { translateError } from '../../../i18n';
import { useServices } from '../../../runtime';
import { createStyles, spacing } from '../../../theme';
import { ZoomableImage } from '../components/ZoomableImage';
import { useShareFile } from '../hooks/useShareFile';
import { getFileSource } from '../lib/fileSources';

function useOriginalUri(source) {
  const { fileSystem } = useServices();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['originals', source.path, source.name],
    queryFn: ({ signal }) => downloadFile(fileSystem, source, { signal, onProgress: setProgress }),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  return { query, progress };
}

/** Route parameters: `{fileKey, name, mime}`. The thumbnail shows until the original has arrived. */
export function ImageViewerScreen({ navigation, route: { params: file } }) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const source = getFileSource(file);
  const thumbnail = useThumbnailUri(file.fileKey);
  const { query: original, progress } = useOriginalUri(source);
  const { shareFile } = useShareFile();
  const uri = original.data ?? thumbnail.data;

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {uri && <ZoomableImage uri={uri} label={file.name} />}
      <Row style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <IconButton icon={X} color="onFill" label={t('close')} onPress={() => navigation.goBack()} />
        <AppText
          role="heading"
          variant="header"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {file.name}
        </AppText>
        <IconButton
          icon={Share2}
          color="onFill"
          label={t('share')}
          disabled={!original.data}
          onPress={() => shareFile(source)}
        />
      </Row>
      {!original.data && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.gutter }]}>
          {original.isError && !original.isFetching ? (
            <>
              <AppText color="onFill" align="center">
                {translateError(original.error)}
              </AppText>
              <Button label={t('retry')} onPress={() => original.refetch()} />
            </>
          ) : (
            <ProgressBar progress={progress} label={t('loading')} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.backdrop },
  header: { padding: 6, backgroundColor: colors.pictureScrim },
  title: { flex: 1 },
  footer: { gap: 12, padding: spacing.gutter, backgroundColor: colors.pictureScrim },
}));

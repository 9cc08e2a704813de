import { useTranslation } from 'react-i18next';

import { AppText, Button, Card, Column, IconTile, ProgressBar, Row } from '../../../components';
import { useIsOnline } from '../../../store';
import { useFormatFileSize } from '../../files';

export function SourceFileCard({ icon, tone, draft }) {
  const { t } = useTranslation('dataTransfer');
  const formatFileSize = useFormatFileSize();
  const isOnline = useIsOnline();
  const { file, uploadProgress } = draft;
  const isBusy = draft.isPreviewing || draft.isSubmitting;
  const activity = uploadProgress < 1 ? t('file.uploading') : t('file.reading');

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} size={44} />
        <Column fill gap={1}>
          <AppText variant="cardTitle" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </AppText>
          <AppText variant="meta">{isBusy ? activity : formatFileSize(file.size ?? 0)}</AppText>
        </Column>
        <Button
          variant="link"
          label={t('file.change')}
          disabled={!isOnline || draft.isSubmitting}
          onPress={draft.pickFile}
        />
      </Row>
      {isBusy && <ProgressBar progress={uploadProgress} label={activity} />}
    </Card>
  );
}

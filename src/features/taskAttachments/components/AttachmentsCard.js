import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Column, Row, SectionHeader, Skeleton } from '../../../components';
import { translateError } from '../../../i18n';
import { useIsOnline } from '../../../store';
import { AttachSheet, UploadRow } from '../../files';
import { useAttachments, useAttachmentUploads } from '../hooks/useAttachments';
import { AttachmentRow } from './AttachmentRow';

/** What the card shows while it has no rows. */
function Placeholder({ query }) {
  const { t } = useTranslation('taskAttachments');
  const isOnline = useIsOnline();

  // The server answers 404 for a task that is still waiting in the queue.
  if (query.data || query.error?.status === 404) {
    return <AppText color="muted">{t('empty')}</AppText>;
  }
  if (!isOnline) {
    return <AppText color="muted">{t('offlineHint')}</AppText>;
  }
  return query.error ? (
    <Row>
      <AppText color="danger" style={styles.error}>
        {translateError(query.error)}
      </AppText>
      <Button variant="link" label={t('retry')} onPress={() => query.refetch()} />
    </Row>
  ) : (
    <Skeleton height={20} width="70%" />
  );
}

export function AttachmentsCard({ taskId }) {
  const { t } = useTranslation('taskAttachments');
  const query = useAttachments(taskId);
  const { uploads, uploadFiles } = useAttachmentUploads(taskId);
  const [isPicking, setIsPicking] = useState(false);
  const attachments = query.data ?? [];

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('title')}
        actionLabel={t('files:attach')}
        actionIcon={Paperclip}
        onAction={() => setIsPicking(true)}
      />
      {attachments.length + uploads.length === 0 && <Placeholder query={query} />}
      <Column>
        {attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
      </Column>
      {isPicking && <AttachSheet onPick={uploadFiles} onClose={() => setIsPicking(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingTop: 6, paddingBottom: 10 }, error: { flex: 1 } });

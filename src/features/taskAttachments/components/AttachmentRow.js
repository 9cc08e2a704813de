import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, showErrorToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { FileRow } from '../../files';
import { useDeleteAttachment } from '../hooks/useAttachments';

export function AttachmentRow({ attachment }) {
  const { t } = useTranslation('taskAttachments');
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const creator = useDirectoryRecord('members', attachment.creatorId);
  const deletion = useDeleteAttachment(attachment.taskId);
  const { name } = attachment.file;

  async function confirmDeletion() {
    const prompt = { title: t('deletePrompt.title', { name }), message: t('deletePrompt.message') };
    if (await confirm({ ...prompt, confirmLabel: t('delete') })) {
      deletion.mutate(attachment.id, { onError: showErrorToast });
    }
  }

  const deleteButton = attachment.canDelete && (
    <IconButton
      icon={Trash2}
      color="muted"
      size={18}
      label={t('deleteFile', { name })}
      disabled={!isOnline || deletion.isPending}
      onPress={confirmDeletion}
      style={styles.deleteButton}
    />
  );
  return <FileRow file={attachment.file} detail={creator?.name} trailing={deleteButton} />;
}

const styles = StyleSheet.create({ deleteButton: { marginRight: -8 } });

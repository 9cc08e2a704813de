import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '../../../api';
import { useSocketEvent } from '../../../runtime';
import { useUploads } from '../../files';
import {
  createAttachment,
  deleteAttachment,
  fetchAttachments,
  getAttachmentsKey,
} from '../api/attachmentsApi';

export function useAttachments(taskId) {
  const query = useQuery({ queryKey: getAttachmentsKey(taskId), queryFn: () => fetchAttachments(taskId) });
  useSocketEvent('task-attachments:changed', (event) => event.taskId === taskId && query.refetch());
  // A task that was created a moment ago is not on the server until the queue has sent it.
  useSocketEvent('task:changed', (event) => event.taskId === taskId && query.isError && query.refetch());
  return query;
}

export function useAttachmentUploads(taskId) {
  const queryClient = useQueryClient();
  const { uploads, startUploads } = useUploads(`task:${taskId}`);

  async function attachFile({ fileKey }) {
    const attachment = await createAttachment(taskId, fileKey);
    queryClient.setQueryData(getAttachmentsKey(taskId), (attachments = []) => [
      ...attachments.filter(({ id }) => id !== attachment.id),
      attachment,
    ]);
  }

  return { uploads, uploadFiles: (files) => startUploads(files, attachFile) };
}

export function useDeleteAttachment(taskId) {
  return useApiMutation(deleteAttachment, [getAttachmentsKey(taskId)]);
}

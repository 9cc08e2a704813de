import { randomUUID } from 'expo-crypto';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRules, TextPromptSheet } from '../../../components';
import { useIsOnline } from '../../../store';
import { AttachSheet } from '../../files';
import { useCreateItem } from '../hooks/driveQueries';

/** Adds files or a directory at `destination`, which is `{driveId, parentId}`. `startUploads` is `useUploads`'. */
export function AddItemsSheet({ destination, destinationName, startUploads, onClose }) {
  const { t } = useTranslation('drives');
  const isOnline = useIsOnline();
  const createItem = useCreateItem();
  const [isNamingDirectory, setIsNamingDirectory] = useState(false);
  const [directoryId] = useState(randomUUID);

  const addUploadedFile = ({ name, fileKey }, uploadId) =>
    createItem.mutateAsync({ ...destination, id: uploadId, name, fileKey });

  if (isNamingDirectory) {
    return (
      <TextPromptSheet
        title={t('newDirectory')}
        name="name"
        label={t('name')}
        rules={buildRules('DriveItemCreate', 'name')}
        submitLabel={t('create')}
        onSubmit={(name) => createItem.mutateAsync({ ...destination, id: directoryId, name, isFolder: true })}
        onClose={onClose}
      />
    );
  }
  const newDirectoryAction = {
    icon: FolderPlus,
    label: t('newDirectory'),
    disabled: !isOnline,
    isNextStep: true,
    onPress: () => setIsNamingDirectory(true),
  };
  return (
    <AttachSheet
      title={t('addTo', { name: destinationName })}
      extraActions={[newDirectoryAction]}
      onPick={(files) => startUploads(files, addUploadedFile)}
      onClose={onClose}
    />
  );
}

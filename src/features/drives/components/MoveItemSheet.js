import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Breadcrumb,
  Button,
  Column,
  EmptyState,
  FieldError,
  ListRow,
  ListSheet,
  QueryView,
  showToast,
} from '../../../components';
import { translateError } from '../../../i18n';
import { useDrives, useItems, useUpdateItem } from '../hooks/driveQueries';
import { useDirectoryPath } from '../hooks/useDirectoryPath';
import { DriveChips } from './DriveChips';
import { DriveItemIcon } from './DriveItemRow';

/** Browses the directories of the writable drives. `item` is left out, so no cycle can be chosen. */
export function MoveItemSheet({ item, onClose }) {
  const { t } = useTranslation('drives');
  const drives = useDrives().data;
  const updateItem = useUpdateItem();
  const [destination, setDestination] = useState({ driveId: item.driveId, parentId: item.parentId });
  const { driveId, parentId } = destination;
  const path = useDirectoryPath(drives.find((drive) => drive.id === driveId) ?? drives[0], parentId);
  const query = useItems({ ...destination, isFolder: true });
  const isOtherDrive = driveId !== item.driveId;

  function showDestination(changes) {
    updateItem.reset();
    setDestination({ ...destination, ...changes });
  }

  function finishMove() {
    showToast(t('movedTo', { name: path.at(-1).name }));
    onClose();
  }

  const header = (
    <Column>
      <DriveChips
        drives={drives.filter((drive) => drive.canWrite)}
        driveId={driveId}
        onChange={(id) => showDestination({ driveId: id, parentId: null })}
      />
      <Breadcrumb segments={path} currentId={parentId} onSelect={(id) => showDestination({ parentId: id })} />
    </Column>
  );
  const footer = (
    <>
      {isOtherDrive && <AppText variant="meta">{t('move.otherDriveHint')}</AppText>}
      <FieldError message={updateItem.error && translateError(updateItem.error)} />
      <Button
        label={t('move.submit')}
        isLoading={updateItem.isPending}
        disabled={!isOtherDrive && parentId === item.parentId}
        onPress={() =>
          updateItem.mutate(
            { itemId: item.id, updatedAt: item.updatedAt, ...destination },
            { onSuccess: finishMove },
          )
        }
      />
    </>
  );

  return (
    <ListSheet
      title={t('moveTitle', { name: item.name })}
      header={header}
      footer={footer}
      onClose={onClose}
      data={query.data?.filter((directory) => directory.id !== item.id) ?? []}
      keyExtractor={(directory) => directory.id}
      renderItem={({ item: directory }) => (
        <ListRow
          leading={<DriveItemIcon item={directory} />}
          title={directory.name}
          onPress={() => showDestination({ parentId: directory.id })}
        />
      )}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ListEmptyComponent={
        <QueryView query={query}>
          {() => (
            <EmptyState icon={FolderOpen} title={t('move.emptyTitle')} message={t('move.emptyMessage')} />
          )}
        </QueryView>
      }
    />
  );
}

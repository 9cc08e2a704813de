import FolderOpen from 'lucide-react-native/icons/folder-open';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  EmptyState,
  FloatingButton,
  NoMatchState,
  Pill,
  QueryView,
  Row,
  RowGroup,
} from '../../../components';
import { spacing } from '../../../theme';
import { UploadRow } from '../../files';
import { useItems } from '../hooks/driveQueries';
import { useFormatDriveName } from '../hooks/useDirectoryPath';
import { DriveItemActions } from './DriveItemActions';
import { DriveItemRow } from './DriveItemRow';

// The location bar above already leaves a gap. The bottom clears the floating button.
const LIST_PADDING = { paddingHorizontal: spacing.gutter, paddingTop: 2, paddingBottom: 84 };

const getItemType = (item) => (item.isFolder ? 'directory' : 'file');

/** The items of a directory, or the drive's matches for `searchText`, below the unfinished `uploads`. */
export function DriveItemList({ drive, directoryId, searchText, sort, uploads, onOpenDirectory, onAdd }) {
  const { t } = useTranslation('drives');
  const formatDriveName = useFormatDriveName();
  const query = useItems({
    driveId: drive.id,
    sort,
    ...(searchText ? { query: searchText } : { parentId: directoryId }),
  });
  const [selectedItemId, setSelectedItemId] = useState(null);
  const selectedItem = query.data?.find((item) => item.id === selectedItemId);
  const hasRows = query.data?.length > 0 || uploads.length > 0;

  const renderItem = ({ item }) => (
    <DriveItemRow
      item={item}
      locationName={searchText ? (item.parentName ?? formatDriveName(drive)) : undefined}
      onOpenDirectory={() => onOpenDirectory(item.id)}
      onShowActions={() => setSelectedItemId(item.id)}
    />
  );
  const uploadRows = uploads.length > 0 && (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
  const readOnlyPill = !drive.canWrite && (
    <Row>
      <Pill icon={Lock} label={t('readOnly')} />
    </Row>
  );
  const emptyState = searchText ? (
    <NoMatchState query={searchText} />
  ) : (
    <EmptyState
      icon={FolderOpen}
      title={t('empty.title')}
      message={t(drive.canWrite ? 'empty.message' : 'empty.readOnlyMessage')}
      actionLabel={t('empty.action')}
      actionIcon={Upload}
      onAction={drive.canWrite ? onAdd : undefined}
    />
  );

  return (
    <>
      <QueryView query={query}>
        {(items) => (
          <CardList
            data={items}
            query={query}
            renderItem={renderItem}
            getItemType={getItemType}
            contentContainerStyle={LIST_PADDING}
            header={uploadRows || readOnlyPill}
            emptyState={uploads.length === 0 && emptyState}
          />
        )}
      </QueryView>
      {drive.canWrite && hasRows && !searchText && (
        <FloatingButton icon={Plus} label={t('add')} onPress={onAdd} />
      )}
      {selectedItem && <DriveItemActions item={selectedItem} onClose={() => setSelectedItemId(null)} />}
    </>
  );
}

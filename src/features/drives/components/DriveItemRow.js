import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, IconTile, ListRow, Row, RowGroup } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { FileIcon, FileRow } from '../../files';

export function DriveItemIcon({ item }) {
  return item.isFolder ? <IconTile icon={Folder} tone="sky" size={40} /> : <FileIcon file={item} />;
}

/** `locationName` replaces the creator's name, for a search result. */
export function DriveItemRow({ item, locationName, onOpenDirectory, onShowActions }) {
  const { t } = useTranslation('drives');
  const { formatDate } = useFormat();
  const detail = `${formatDate(item.createdAt)} · ${locationName ?? item.creatorName}`;
  const hasActions = !item.isFolder || item.canEdit || item.canDelete;
  const menuButton = hasActions && (
    <IconButton
      icon={Ellipsis}
      size={20}
      color="muted"
      label={t('recordMenu.label', { name: item.name })}
      onPress={onShowActions}
      style={styles.menuButton}
    />
  );

  return (
    <RowGroup>
      {item.isFolder ? (
        <Row gap={4}>
          <ListRow
            aria-label={item.name}
            leading={<DriveItemIcon item={item} />}
            title={item.name}
            subtitle={detail}
            trailing={null}
            onPress={onOpenDirectory}
            onLongPress={hasActions ? onShowActions : undefined}
            style={styles.directory}
          />
          {menuButton}
        </Row>
      ) : (
        <FileRow file={item} detail={detail} trailing={menuButton} onLongPress={onShowActions} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ directory: { flex: 1 }, menuButton: { marginRight: -8 } });

import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Breadcrumb, Button, IconButton, OptionSheet, Row, Screen, SearchField } from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { useMemberValue } from '../../../store';
import { spacing } from '../../../theme';
import { useUploads } from '../../files';
import { useDirectoryPath } from '../hooks/useDirectoryPath';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { AddItemsSheet } from './AddItemsSheet';
import { DriveChips } from './DriveChips';
import { DriveItemList } from './DriveItemList';

const SORTS = ['name', 'newest', 'largest'];

/** Shows `directoryId` of `drive`, or its top level for null. The location is kept in the route's params. */
export function DriveBrowser({ drives, drive, directoryId }) {
  const { t } = useTranslation('drives');
  const navigation = useNavigation();
  const path = useDirectoryPath(drive, directoryId);
  const { uploads, startUploads } = useUploads(`drive:${drive.id}`);
  const [sort, setSort] = useMemberValue('driveSort', SORTS[0]);
  const [openSheet, setOpenSheet] = useState(null);
  const { searchText, fieldProps } = useSearchText();
  const { value: typedText, onChangeText: setTypedText } = fieldProps;
  const closeSheet = () => setOpenSheet(null);

  function openDirectory(id) {
    setTypedText('');
    navigation.setParams({ driveId: drive.id, directoryId: id ?? undefined });
  }

  function goUp() {
    if (typedText) {
      setTypedText('');
    } else if (directoryId) {
      openDirectory(path.at(-2)?.id);
    } else {
      navigation.goBack();
    }
  }

  useHardwareBack(goUp);

  const actions = (
    <>
      {drive.canWrite && (
        <IconButton
          icon={Trash}
          label={t('trash:title')}
          onPress={() => navigation.navigate('DriveTrash', { driveId: drive.id })}
        />
      )}
      {drive.canEdit && (
        <IconButton
          icon={Settings}
          label={t('manage.title')}
          onPress={() => navigation.navigate('ManageDrives')}
        />
      )}
    </>
  );
  const headerContent = (
    <>
      <SearchField {...fieldProps} placeholder={t('searchPlaceholder')} />
      <DriveChips
        drives={drives}
        driveId={drive.id}
        onChange={(driveId) => navigation.setParams({ driveId, directoryId: undefined })}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions} headerContent={headerContent} onBack={goUp}>
      <Row justify="space-between" gap={12} style={styles.locationBar}>
        <Breadcrumb
          segments={searchText ? path.slice(0, 1) : path}
          currentId={directoryId}
          onSelect={openDirectory}
        />
        <Button
          variant="link"
          icon={ArrowUpDown}
          label={t(`sort.${sort}`)}
          aria-label={`${t('sort.title')}: ${t(`sort.${sort}`)}`}
          onPress={() => setOpenSheet('sort')}
        />
      </Row>
      <DriveItemList
        key={`${drive.id}/${directoryId}/${sort}`}
        drive={drive}
        directoryId={directoryId}
        searchText={searchText}
        sort={sort}
        uploads={uploads}
        onOpenDirectory={openDirectory}
        onAdd={() => setOpenSheet('add')}
      />
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('sort.title')}
          options={SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sort}
          onChange={setSort}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'add' && (
        <AddItemsSheet
          destination={{ driveId: drive.id, parentId: directoryId }}
          destinationName={path.at(-1).name}
          startUploads={startUploads}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ locationBar: { paddingHorizontal: spacing.gutter } });

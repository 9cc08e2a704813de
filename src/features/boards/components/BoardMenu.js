import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { ActionSheet, AppText, showErrorToast, showToast, Touchable, useConfirm } from '../../../components';
import { useIsOnline, useMembership } from '../../../store';
import { storeDirectory, updateBoard, updateSnapshot } from '../../../sync';
import { MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { deleteBoard } from '../api/boardsApi';

function removeBoard(snapshot, boardId) {
  const boards = snapshot.directory.boards.filter(({ id }) => id !== boardId);
  storeDirectory(snapshot, { ...snapshot.directory, boards });
}

/** The header's title for a Manager. Deletion cannot be undone, so it is not queued like the other actions. */
export function BoardMenu({ board }) {
  const { t } = useTranslation('boards');
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id: workspaceId } = useMembership();
  const [isOpen, setIsOpen] = useState(false);
  const isArchived = Boolean(board.archivedAt);
  const setArchived = (value) => dispatch(updateBoard(board, { isArchived: value }));

  function toggleArchived() {
    setArchived(!isArchived);
    showToast(isArchived ? t('restored') : t('archived'), {
      action: { label: t('undo'), onPress: () => setArchived(isArchived) },
    });
  }

  async function confirmDeletion() {
    const title = t('recordMenu.deleteTitle', { name: board.name });
    if (await confirm({ title, message: t('deleteMessage'), confirmLabel: t('deleteBoard') })) {
      await deleteBoard(board.id);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      dispatch(updateSnapshot(workspaceId, (snapshot) => removeBoard(snapshot, board.id)));
      showToast(t('deleted'));
    }
  }

  return (
    <>
      <Touchable
        aria-label={t('recordMenu.label', { name: board.name })}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <AppText
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {board.name}
        </AppText>
        <ChevronDown size={18} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <ActionSheet
          title={board.name}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: Pencil,
              label: t('editBoard'),
              onPress: () => navigation.navigate('BoardForm', { boardId: board.id }),
            },
            isArchived
              ? { icon: ArchiveRestore, label: t('restore'), onPress: toggleArchived }
              : { icon: Archive, label: t('archive'), onPress: toggleArchived },
            {
              icon: Trash,
              label: t('deleteBoard'),
              isDestructive: true,
              disabled: !isOnline,
              onPress: () => confirmDeletion().catch(showErrorToast),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
});

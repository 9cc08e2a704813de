import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Divider, ListRow, showToast } from '../../../components';
import { listColumnTasks } from '../../../domain/columns';
import { useDirectoryRecord } from '../../../sync';
import { useTheme } from '../../../theme';
import { useMoveTask } from '../hooks/useMoveTask';
import { getColumnAppearance } from '../lib/getColumnAppearance';

/** Does what dragging does. It offers to reorder only if it is given the board's `visibleTasks`. */
export function MoveTaskSheet({ task, visibleTasks = [], onClose }) {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const moveTask = useMoveTask();
  const board = useDirectoryRecord('boards', task.boardId);
  const columnTasks = listColumnTasks(visibleTasks, task.boardId, task.status);
  const index = columnTasks.findIndex(({ id }) => id === task.id);
  const hasPrevious = index > 0;
  const hasNext = index < columnTasks.length - 1;

  function moveToIndex(newIndex) {
    const previousTask = columnTasks.filter(({ id }) => id !== task.id)[newIndex - 1];
    moveTask(task, { previousTaskId: previousTask?.id ?? null });
    showToast(t('move.reordered', { number: newIndex + 1, total: columnTasks.length }));
  }

  const buildAction = (icon, label, newIndex) => ({ icon, label, onPress: () => moveToIndex(newIndex) });

  function moveToColumn({ key, title }) {
    onClose();
    if (key !== task.status) {
      moveTask(task, { status: key });
      showToast(t('move.moved', { column: title }));
    }
  }

  return (
    <ActionSheet
      title={t('move.title')}
      subtitle={task.title}
      onClose={onClose}
      actions={[
        hasPrevious && buildAction(ArrowUpToLine, t('move.top'), 0),
        hasPrevious && buildAction(ArrowUp, t('move.up'), index - 1),
        hasNext && buildAction(ArrowDown, t('move.down'), index + 1),
        hasNext && buildAction(ArrowDownToLine, t('move.bottom'), columnTasks.length - 1),
      ]}
    >
      <View>
        {board?.columns.map((column) => (
          <ListRow
            key={column.key}
            {...getColumnAppearance(column.key)}
            role="radio"
            aria-checked={column.key === task.status}
            title={column.title}
            trailing={column.key === task.status ? <Check size={20} color={colors.brandText} /> : null}
            onPress={() => moveToColumn(column)}
          />
        ))}
      </View>
      {(hasPrevious || hasNext) && <Divider />}
    </ActionSheet>
  );
}

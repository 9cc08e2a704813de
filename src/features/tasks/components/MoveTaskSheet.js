import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ActionSheet, Divider, ListRow, showToast } from '../../../components';
import { listColumnTasks } from '../../../domain/columns';
import { selectTasksById, useDirectoryRecord } from '../../../sync';
import { useTheme } from '../../../theme';
import { useMoveTask } from '../hooks/useMoveTask';
import { getColumnAppearance } from '../lib/getColumnAppearance';

/** Does what dragging does. `visibleTasks` are the cards that a filter leaves; by default, all. */
export function MoveTaskSheet({ task, visibleTasks, onClose }) {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const moveTask = useMoveTask();
  const board = useDirectoryRecord('boards', task.boardId);
  const tasksById = useSelector(selectTasksById);
  const columnTasks = listColumnTasks(visibleTasks ?? Object.values(tasksById), task.boardId, task.status);
  const index = columnTasks.findIndex(({ id }) => id === task.id);
  const hasPrevious = index > 0;
  const hasNext = index < columnTasks.length - 1;

  const buildAction = (icon, label, previousTask) => ({
    icon,
    label,
    onPress: () => moveTask(task, { previousTaskId: previousTask?.id ?? null }),
  });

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
        hasPrevious && buildAction(ArrowUpToLine, t('move.top'), null),
        hasPrevious && buildAction(ArrowUp, t('move.up'), columnTasks[index - 2]),
        hasNext && buildAction(ArrowDown, t('move.down'), columnTasks[index + 1]),
        hasNext && buildAction(ArrowDownToLine, t('move.bottom'), columnTasks.at(-1)),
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

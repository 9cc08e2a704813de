import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Button } from '../../../components';
import { LAST_COLUMN_KEY } from '../../../domain/columns';
import { spacing } from '../../../theme';
import { MoveTaskSheet } from '../../tasks';
import { useCardDrag } from '../hooks/useCardDrag';
import { BOARD_PADDING_TOP, COLUMN_GAP, COLUMN_PADDING, moveTaskToSlot } from '../lib/boardLayout';
import { BoardColumn } from './BoardColumn';
import { LiftedCard } from './LiftedCard';

/** The snapping columns. One gesture covers them all, because a list recycles the views of its cards. */
export function BoardColumns({ columns, pager, olderDoneTasks, isFiltered, onAddTask, onRefresh }) {
  const { t } = useTranslation('boards');
  const [movingTaskId, setMovingTaskId] = useState(null);
  const { drag, gesture, pointer, columnHandles } = useCardDrag({ columns, pager, onHold: setMovingTaskId });
  const shownColumns = drag ? moveTaskToSlot(columns, drag.task, drag.slot) : columns;
  const visibleTasks = columns.flatMap((column) => column.tasks);
  const movingTask = visibleTasks.find((task) => task.id === movingTaskId);

  const olderDoneButton = olderDoneTasks.remainingCount > 0 && (
    <Button
      variant="neutral"
      label={t('showOlderDone', { count: olderDoneTasks.remainingCount })}
      isLoading={olderDoneTasks.isLoading}
      onPress={olderDoneTasks.loadPage}
    />
  );
  // The end padding lets the last column snap to the start like the others.
  const paddingRight = pager.boardWidth - pager.columnWidth - spacing.gutter;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.board}>
          <ScrollView
            horizontal
            decelerationRate="fast"
            disableIntervalMomentum
            scrollEventThrottle={16}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.columns, { paddingRight }]}
            {...pager.scrollViewProps}
          >
            {shownColumns.map((column) => (
              <BoardColumn
                key={column.key}
                column={column}
                width={pager.columnWidth}
                columnHandles={columnHandles}
                draggedTaskId={column.key === drag?.slot.status ? drag.task.id : null}
                emptyMessage={isFiltered ? t('emptyColumn.filtered') : t('emptyColumn.unfiltered')}
                footer={column.key === LAST_COLUMN_KEY && olderDoneButton}
                onAddTask={onAddTask && (() => onAddTask(column.key))}
                onMoveRequest={setMovingTaskId}
                onRefresh={onRefresh}
              />
            ))}
          </ScrollView>
          {drag && (
            <LiftedCard
              task={drag.task}
              width={pager.columnWidth - 2 * COLUMN_PADDING}
              pointer={pointer}
              grabOffset={drag.grabOffset}
            />
          )}
        </View>
      </GestureDetector>
      {movingTask && (
        <MoveTaskSheet task={movingTask} visibleTasks={visibleTasks} onClose={() => setMovingTaskId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  columns: { gap: COLUMN_GAP, paddingLeft: spacing.gutter, paddingTop: BOARD_PADDING_TOP, paddingBottom: 12 },
});

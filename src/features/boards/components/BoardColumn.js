import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Row, useRefreshControl } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii, spacing } from '../../../theme';
import { TaskCard } from '../../tasks';
import { useColumnHandle } from '../hooks/useColumnHandle';
import { COLUMN_PADDING } from '../lib/boardLayout';

const getTaskId = (task) => task.id;
const KEEP_SCROLL_OFFSET = { disabled: true };

/** An outline of exactly the card's size, which marks where it would land. */
function DropSlot({ task }) {
  const styles = useStyles();
  return (
    <View testID="dropSlot">
      <View aria-hidden style={styles.hidden}>
        <TaskCard task={task} />
      </View>
      <View style={styles.slot} />
    </View>
  );
}

function ColumnHeader({ column }) {
  const styles = useStyles();
  const { t } = useTranslation('boards');
  const { formatDuration } = useFormat();
  const estimateMin = column.tasks.reduce((total, task) => total + task.estimateMin, 0);
  const totals = [
    t('taskCount', { count: column.tasks.length }),
    estimateMin > 0 && formatDuration(estimateMin),
  ];
  return (
    <Row wrap gap={6} style={styles.header}>
      <AppText role="heading" variant="cardTitle" numberOfLines={1} style={styles.title}>
        {column.title}
      </AppText>
      <AppText variant="meta" maxFontSizeMultiplier={1.4}>
        {totals.filter(Boolean).join(' · ')}
      </AppText>
    </Row>
  );
}

/** `footer` goes below the cards, above the button that `onAddTask` adds. */
export function BoardColumn({
  column,
  width,
  columnHandles,
  draggedTaskId,
  emptyMessage,
  footer,
  onAddTask,
  onMoveRequest,
  onRefresh,
}) {
  const styles = useStyles();
  const { t } = useTranslation('boards');
  const { listRef, measureViewport } = useColumnHandle(columnHandles, column.key);

  const renderCard = useCallback(
    ({ item: task }) => (
      <View style={styles.cell}>
        {task.id === draggedTaskId ? (
          <DropSlot task={task} />
        ) : (
          <TaskCard task={task} onMoveRequest={onMoveRequest} />
        )}
      </View>
    ),
    [draggedTaskId, onMoveRequest, styles],
  );

  return (
    <View role="region" aria-label={column.title} style={[styles.column, { width }]}>
      <ColumnHeader column={column} />
      <View style={styles.fill} onLayout={measureViewport}>
        <FlashList
          ref={listRef}
          data={column.tasks}
          keyExtractor={getTaskId}
          renderItem={renderCard}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          refreshControl={useRefreshControl(onRefresh)}
          showsVerticalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <AppText color="muted" align="center" style={styles.empty}>
              {emptyMessage}
            </AppText>
          }
          ListFooterComponent={
            <View style={styles.footer}>
              {footer}
              {onAddTask && <Button variant="link" icon={Plus} label={t('addTask')} onPress={onAddTask} />}
            </View>
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  column: {
    overflow: 'hidden',
    borderRadius: radii.largeCard,
    backgroundColor: colors.sunkenSurface,
  },
  title: { flexGrow: 1, flexBasis: 72 },
  header: { paddingHorizontal: spacing.cardPadding, paddingTop: 12, paddingBottom: 10 },
  fill: { flex: 1 },
  cell: { paddingHorizontal: COLUMN_PADDING, paddingBottom: spacing.cardGap },
  hidden: { opacity: 0, pointerEvents: 'none' },
  slot: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    borderRadius: radii.card,
    backgroundColor: tones.brand.fill,
  },
  empty: { paddingHorizontal: 24, paddingTop: 32, paddingBottom: 8 },
  footer: { paddingHorizontal: COLUMN_PADDING, paddingBottom: 6 },
}));

import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import {
  AppText,
  Card,
  Checkbox,
  CheckMark,
  DeadlinePill,
  Pill,
  Row,
  showToast,
  Touchable,
} from '../../../components';
import { FIRST_COLUMN_KEY, LAST_COLUMN_KEY } from '../../../domain/columns';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { playSuccessHaptic } from '../../../lib/haptics';
import { useToday } from '../../../store';
import { stopTimer, updateTask, useDirectoryRecord, useTask } from '../../../sync';
import { createStyles, MIN_TOUCH_SIZE, REFLOW_DURATION_MS } from '../../../theme';
import { WaitingPill } from '../../offline';
import { TimerButton, useTaskTimer } from '../../timer';
import { useLoggedMinutes } from '../hooks/useLoggedMinutes';

const REFLOW = LinearTransition.duration(REFLOW_DURATION_MS);

function LoggedTime({ item, clientId }) {
  const { t } = useTranslation();
  const client = useDirectoryRecord('clients', clientId);
  const progress = t('partOfTotal', {
    part: formatHoursAndMinutes(useLoggedMinutes(item.taskId)),
    total: formatHoursAndMinutes(item.plannedMin),
  });
  return (
    <Row gap={0} style={{ maxWidth: '100%' }}>
      {client && (
        <AppText variant="meta" numberOfLines={1} style={{ flexShrink: 1 }}>
          {client.name}
        </AppText>
      )}
      <AppText variant="meta" isTabular style={{ flexShrink: 0 }}>
        {client ? `\u00a0· ${progress}` : progress}
      </AppText>
    </Row>
  );
}

function DoneControl({ task, isRunning }) {
  const styles = useStyles();
  const { t } = useTranslation('myDay');
  const dispatch = useDispatch();
  const isDone = Boolean(task.doneAt);

  function markDone() {
    playSuccessHaptic();
    if (isRunning) {
      dispatch(stopTimer());
    }
    dispatch(updateTask(task, { status: LAST_COLUMN_KEY }));
    const restoreColumn = () => dispatch(updateTask(task, { status: task.status }));
    showToast(t('markedDone'), { action: { label: t('undo'), onPress: restoreColumn } });
  }

  if (!task.canEdit) {
    return (
      <View style={isDone ? styles.staticMark : styles.noMark}>
        {isDone && <CheckMark isRound isChecked />}
      </View>
    );
  }
  return (
    <Checkbox
      isRound
      label={t('doneCheckbox', { title: task.title })}
      isChecked={isDone}
      onChange={() => (isDone ? dispatch(updateTask(task, { status: FIRST_COLUMN_KEY })) : markDone())}
    />
  );
}

export const PlanItemRow = memo(function PlanItemRow({ item, onOpen }) {
  const styles = useStyles();
  const { t } = useTranslation('myDay');
  const { formatDate } = useFormat();
  const today = useToday();
  const task = useTask(item.taskId);
  const { isRunning } = useTaskTimer(task);
  const isDone = Boolean(task.doneAt);
  const isDue = task.deadline !== null && task.deadline <= today;

  return (
    <Animated.View layout={REFLOW}>
      <Card testID="plan-item" style={[styles.card, isRunning && styles.running]}>
        <DoneControl task={task} isRunning={isRunning} />
        <Touchable onPress={() => onOpen(item.taskId)} style={styles.summary}>
          <AppText
            variant="cardTitle"
            color={isDone ? 'muted' : 'title'}
            numberOfLines={2}
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </AppText>
          <Row wrap gap={6}>
            <LoggedTime item={item} clientId={task.clientId} />
            {item.carriedFrom && !isDone && (
              <Pill
                tone="amber"
                icon={CornerUpRight}
                label={t('carriedFrom', { date: formatDate(item.carriedFrom) })}
              />
            )}
            {!isDone && isDue && <DeadlinePill deadline={task.deadline} />}
            <WaitingPill taskId={task.id} />
          </Row>
        </Touchable>
        {(isRunning || !isDone) && <TimerButton task={task} />}
      </Card>
    </Animated.View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: 0,
    paddingLeft: 3,
    paddingRight: 11,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  running: { borderColor: colors.brand },
  summary: { flex: 1, minHeight: 64, justifyContent: 'center', gap: 4, paddingVertical: 11 },
  doneTitle: { textDecorationLine: 'line-through' },
  staticMark: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  noMark: { width: 8 },
}));

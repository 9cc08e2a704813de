import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  DeadlinePill,
  Divider,
  MemberAvatar,
  Pill,
  Row,
  Touchable,
} from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '../../../theme';
import { WaitingPill } from '../../offline';
import { TimerButton } from '../../timer';
import { useLoggedTime } from '../hooks/useLoggedTime';
import { StatusPill } from './StatusPill';

/** The performer, the time and the timer button share one line. */
const MAX_FOOTER_FONT_SCALE = 1.4;

function LoggedTime({ task }) {
  const { colors } = useTheme();
  return (
    <Row gap={4}>
      <Timer size={14} color={colors.muted} />
      <AppText variant="meta" isTabular maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}>
        {useLoggedTime(task).text}
      </AppText>
    </Row>
  );
}

/** A screen reader cannot see the icon that says what `text` counts, so it reads `label`. */
function CountPill({ icon, text, label }) {
  return (
    <View role="img" aria-label={label}>
      <Pill icon={icon} label={text} />
    </View>
  );
}

function TaskPills({ task, showsBoard }) {
  const { t } = useTranslation('tasks');
  const doneItemCount = task.checklist.filter((item) => item.done).length;
  return (
    <Row wrap gap={6}>
      {showsBoard && <StatusPill task={task} />}
      <DeadlinePill deadline={task.deadline} isDone={Boolean(task.doneAt)} />
      {task.checklist.length > 0 && (
        <CountPill
          icon={ListChecks}
          text={`${doneItemCount}/${task.checklist.length}`}
          label={t('checklist.progress', { part: doneItemCount, total: task.checklist.length })}
        />
      )}
      {task.commentCount > 0 && (
        <CountPill
          icon={MessageCircle}
          text={String(task.commentCount)}
          label={t('comments.count', { count: task.commentCount })}
        />
      )}
      <WaitingPill taskId={task.id} />
    </Row>
  );
}

/**
 * Opens `task` when pressed. `showsBoard` adds its board and column, for a list across boards.
 * `onMoveRequest(taskId)` gives screen readers a "Move to…" action.
 */
export const TaskCard = memo(function TaskCard({ task, showsBoard = false, onMoveRequest }) {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const client = useDirectoryRecord('clients', task.clientId);
  const board = useDirectoryRecord('boards', task.boardId);
  const performer = useDirectoryRecord('members', task.performerId);
  const caption = [showsBoard && board?.name, client?.name].filter(Boolean).join(' · ');
  const canMove = onMoveRequest && task.canEdit;

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityActions={canMove ? [{ name: 'move', label: t('move.title') }] : undefined}
        onAccessibilityAction={() => onMoveRequest(task.id)}
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        style={styles.body}
      >
        {caption !== '' && (
          <AppText variant="meta" numberOfLines={1} style={styles.caption}>
            {caption}
          </AppText>
        )}
        <Row gap={6}>
          {task.doneAt && <CircleCheck size={17} color={colors.success} />}
          <AppText
            variant="cardTitle"
            color={task.doneAt ? 'muted' : 'title'}
            numberOfLines={3}
            style={styles.fill}
          >
            {task.title}
          </AppText>
        </Row>
        <TaskPills task={task} showsBoard={showsBoard} />
        <Divider />
        <Row style={styles.footer}>
          {performer && <MemberAvatar memberId={performer.id} size={28} />}
          <AppText
            variant="meta"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE}
            style={styles.fill}
          >
            {performer?.name ?? t('unassigned')}
          </AppText>
          <LoggedTime task={task} />
        </Row>
      </Touchable>
      <View style={styles.timer}>
        <TimerButton task={task} size={34} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { gap: 8, padding: spacing.cardPadding, paddingBottom: 10 },
  caption: { marginBottom: -2, fontWeight: '500' },
  fill: { flex: 1 },
  footer: { minHeight: 34, paddingRight: MIN_TOUCH_SIZE },
  timer: { position: 'absolute', right: 9, bottom: 5 },
});

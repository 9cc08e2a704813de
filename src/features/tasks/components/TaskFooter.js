import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton, Row, showToast } from '../../../components';
import { LAST_COLUMN_KEY } from '../../../domain/columns';
import { planTask, selectIsPlannedToday } from '../../../sync';
import { radii } from '../../../theme';
import { useTaskTimer } from '../../timer';
import { useMoveTask } from '../hooks/useMoveTask';
import { MoveTaskSheet } from './MoveTaskSheet';

function FooterButton(buttonProps) {
  return <IconButton tone="grey" size={24} style={styles.square} {...buttonProps} />;
}

export function TaskFooter({ task }) {
  const { t } = useTranslation('tasks');
  const dispatch = useDispatch();
  const moveTask = useMoveTask();
  const { isRunning, toggleTimer } = useTaskTimer(task);
  const isPlanned = useSelector((state) => selectIsPlannedToday(state, task.id));
  const [isMoving, setIsMoving] = useState(false);

  function markDone() {
    moveTask(task, { status: LAST_COLUMN_KEY });
    showToast(t('markedDone'), {
      action: { label: t('undo'), onPress: () => moveTask(task, { status: task.status }) },
    });
  }

  return (
    <Row>
      {task.canEdit && !task.doneAt && <FooterButton icon={Check} label={t('markDone')} onPress={markDone} />}
      {task.canEdit && (
        <FooterButton icon={ArrowRightLeft} label={t('move.title')} onPress={() => setIsMoving(true)} />
      )}
      {!task.canEdit && !task.doneAt && !isPlanned && (
        <FooterButton icon={Sun} label={t('addToToday')} onPress={() => dispatch(planTask(task))} />
      )}
      <Button
        variant={isRunning ? 'soft' : 'primary'}
        icon={isRunning ? Square : Play}
        label={isRunning ? t('timer:stop') : t('timer:start')}
        onPress={toggleTimer}
        style={styles.timer}
      />
      {isMoving && <MoveTaskSheet task={task} onClose={() => setIsMoving(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  square: { width: 52, height: 52, borderRadius: radii.button },
  timer: { flex: 1 },
});

import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Card, DeadlinePill, Pill, ProgressBar, Row } from '../../../components';
import { useToday } from '../../../store';
import { selectIsPlannedToday } from '../../../sync';
import { WaitingPill } from '../../offline';
import { useLoggedTime } from '../hooks/useLoggedTime';
import { StatusPill } from './StatusPill';

function TimeProgress({ task }) {
  const { t } = useTranslation('tasks');
  const { minutes, text } = useLoggedTime(task);
  const hasEstimate = task.estimateMin > 0;
  const isOverEstimate = hasEstimate && minutes > task.estimateMin;
  const label = hasEstimate ? t('loggedAgainstEstimate') : t('logged');

  return (
    <>
      <Row justify="space-between" wrap>
        <AppText variant="meta">{label}</AppText>
        <AppText variant="label" color={isOverEstimate ? 'danger' : 'body'} isTabular>
          {text}
        </AppText>
      </Row>
      {hasEstimate && (
        <ProgressBar
          label={label}
          progress={minutes / task.estimateMin}
          color={isOverEstimate ? 'badge' : 'brand'}
        />
      )}
    </>
  );
}

export function TaskSummary({ task, showsDescription }) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const isPlanned = useSelector((state) => selectIsPlannedToday(state, task.id));

  return (
    <Card style={{ gap: 10 }}>
      <Row wrap gap={6}>
        <StatusPill task={task} />
        {!task.doneAt && task.deadline <= today && <DeadlinePill deadline={task.deadline} />}
        {isPlanned && <Pill tone="brand" icon={Sun} label={t('inTodaysPlan')} />}
        <WaitingPill taskId={task.id} />
      </Row>
      <AppText role="heading" variant="title" selectable>
        {task.title}
      </AppText>
      {task.description !== '' && (
        <AppText selectable numberOfLines={showsDescription ? undefined : 2}>
          {task.description}
        </AppText>
      )}
      <TimeProgress task={task} />
    </Card>
  );
}

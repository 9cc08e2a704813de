import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Column, Hero, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { selectRunningEntry, selectTodayItems } from '../../../sync';
import { ElapsedTime, TimerButton } from '../../timer';
import { selectNextTask } from '../lib/selectors';

function HeroLayout({ status, task, children }) {
  const { formatLongDate } = useFormat();
  const date = formatLongDate(useToday());
  return (
    <Hero>
      <Row gap={12} style={{ minHeight: 88 }}>
        <Column fill gap={2}>
          <AppText variant="item" color="onFill" style={{ fontSize: 13 }}>
            {status ? `${date} · ${status}` : date}
          </AppText>
          {children}
        </Column>
        {task && <TimerButton task={task} variant="hero" size={60} />}
      </Row>
    </Hero>
  );
}

export function TimerHero() {
  const { t } = useTranslation('myDay');
  const entry = useSelector(selectRunningEntry);
  const nextTask = useSelector(selectNextTask);
  const hasPlan = useSelector((state) => selectTodayItems(state).length > 0);

  if (entry) {
    return (
      <HeroLayout status={t('hero.running')} task={{ id: entry.taskId, title: entry.taskTitle }}>
        <ElapsedTime startedAt={entry.startedAt} variant="hero" color="onFill" maxFontSizeMultiplier={1.3} />
        <AppText variant="cardTitle" color="onFill" numberOfLines={2}>
          {entry.taskTitle}
        </AppText>
      </HeroLayout>
    );
  }
  const idleState = hasPlan ? 'allDone' : 'noPlan';
  return (
    <HeroLayout status={nextTask && t('hero.upNext')} task={nextTask}>
      <AppText
        variant="display"
        color="onFill"
        numberOfLines={2}
        style={{ marginVertical: 2, fontSize: 22, lineHeight: 27 }}
      >
        {nextTask?.title ?? t(`hero.${idleState}.title`)}
      </AppText>
      <AppText color="onFill">{nextTask ? t('hero.startHint') : t(`hero.${idleState}.message`)}</AppText>
    </HeroLayout>
  );
}

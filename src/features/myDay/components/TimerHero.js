import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, Column, Hero, Row, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { selectTodayItems, useTask } from '../../../sync';
import { ElapsedTime, TimerButton, useRunningTimer } from '../../timer';
import { selectNextItem } from '../lib/selectors';

function HeroLayout({ status, task, children }) {
  const { t } = useTranslation('myDay');
  const { formatLongDate } = useFormat();
  const navigation = useNavigation();
  const date = formatLongDate(useToday());
  const summary = (
    <Column gap={2}>
      <AppText variant="item" color="onFill" maxFontSizeMultiplier={1.3} style={{ fontSize: 13 }}>
        {status ? `${date} · ${status}` : date}
      </AppText>
      {children}
    </Column>
  );

  return (
    <Hero>
      <Row gap={12} style={{ minHeight: 88 }}>
        {task ? (
          <>
            <Touchable
              accessibilityHint={t('hero.opensTask')}
              onPress={() => navigation.navigate('Task', { taskId: task.id })}
              style={{ flex: 1 }}
            >
              {summary}
            </Touchable>
            <TimerButton task={task} variant="hero" size={60} />
          </>
        ) : (
          <Column fill>{summary}</Column>
        )}
      </Row>
    </Hero>
  );
}

export function TimerHero() {
  const { t } = useTranslation('myDay');
  const timer = useRunningTimer();
  const { formatDuration } = useFormat();
  const nextItem = useSelector(selectNextItem);
  const nextTask = useTask(nextItem?.taskId);
  const hasPlan = useSelector((state) => selectTodayItems(state).length > 0);

  if (timer) {
    return (
      <HeroLayout status={t('hero.running')} task={timer.task}>
        <ElapsedTime
          startedAt={timer.entry.startedAt}
          variant="hero"
          color="onFill"
          maxFontSizeMultiplier={1.3}
        />
        <AppText variant="cardTitle" color="onFill" numberOfLines={2}>
          {timer.task.title}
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
      <AppText color="onFill" maxFontSizeMultiplier={1.4}>
        {nextTask
          ? t('hero.planned', { duration: formatDuration(nextItem.plannedMin) })
          : t(`hero.${idleState}.message`)}
      </AppText>
    </HeroLayout>
  );
}

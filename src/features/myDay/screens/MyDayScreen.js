import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  EmptyState,
  FeatureSlot,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useRuntime } from '../../../runtime';
import { selectWorkspaceData } from '../../../sync';
import { radii } from '../../../theme';
import { FirstLoadState } from '../../offline';
import { AddTaskSheet } from '../components/AddTaskSheet';
import { PlanItemRow } from '../components/PlanItemRow';
import { PlanItemSheet } from '../components/PlanItemSheet';
import { PlanVsFactCard } from '../components/PlanVsFactCard';
import { TimerHero } from '../components/TimerHero';
import { selectDoneCount, selectPlannedMinutes, selectSortedItems } from '../lib/selectors';

function TodayList() {
  const { t } = useTranslation('myDay');
  const items = useSelector(selectSortedItems);
  const doneCount = useSelector(selectDoneCount);
  const [isAdding, setIsAdding] = useState(false);
  const [openTaskId, setOpenTaskId] = useState(null);
  const openItem = items.find((item) => item.taskId === openTaskId);

  return (
    <>
      {items.length === 0 ? (
        <EmptyState
          icon={Sun}
          title={t('empty.title')}
          message={t('empty.message')}
          actionLabel={t('empty.action')}
          onAction={() => setIsAdding(true)}
        />
      ) : (
        <SectionHeader
          title={t('progress', { done: doneCount, total: items.length })}
          actionLabel={t('addTask')}
          onAction={() => setIsAdding(true)}
        />
      )}
      {items.map((item) => (
        <PlanItemRow key={item.taskId} item={item} onOpen={setOpenTaskId} />
      ))}
      {isAdding && <AddTaskSheet onClose={() => setIsAdding(false)} />}
      {openItem && <PlanItemSheet item={openItem} onClose={() => setOpenTaskId(null)} />}
    </>
  );
}

function MyDaySkeleton() {
  return (
    <SkeletonList rowCount={4}>
      <Skeleton height={124} radius={radii.hero} />
      <Skeleton height={116} radius={radii.largeCard} />
    </SkeletonList>
  );
}

export function MyDayScreen() {
  const { t } = useTranslation('myDay');
  const { catchUp } = useRuntime();
  const isLoaded = useSelector((state) => selectWorkspaceData(state).loadedPlanDate !== null);
  const plannedMinutes = useSelector(selectPlannedMinutes);

  return (
    <Screen isRoot title={t('title')} actions={<FeatureSlot name="myDayActions" />} hasTimerStrip={false}>
      {isLoaded ? (
        <ScrollBody onRefresh={catchUp}>
          <FeatureSlot name="myDayNotices" plannedMinutes={plannedMinutes} />
          <TimerHero />
          <PlanVsFactCard />
          <TodayList />
          <FeatureSlot name="myDaySections" plannedMinutes={plannedMinutes} />
        </ScrollBody>
      ) : (
        <FirstLoadState fetchName="dayPlan" skeleton={<MyDaySkeleton />} />
      )}
    </Screen>
  );
}

import Sprout from 'lucide-react-native/icons/sprout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Checkbox,
  Column,
  DeadlinePill,
  ProgressBar,
  QueryView,
  RecordMenu,
  Row,
  RowGroup,
  SectionHeader,
  showErrorToast,
} from '../../../components';
import { useIsOnline } from '../../../store';
import {
  useDeleteDevelopmentItem,
  useDevelopmentPlan,
  useUpdateDevelopmentItem,
} from '../hooks/growthQueries';
import { DevelopmentItemSheet } from './DevelopmentItemSheet';
import { EmptySection, SectionSkeleton } from './SectionStates';

function ItemRow({ item, canEdit }) {
  const { t } = useTranslation('growth');
  const isOnline = useIsOnline();
  const updateItem = useUpdateDevelopmentItem();
  const deleteItem = useDeleteDevelopmentItem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDone = updateItem.isPending ? updateItem.variables.done : item.done;

  return (
    <Row gap={2} style={styles.item}>
      <Checkbox
        isRound
        label={item.title}
        isChecked={isDone}
        disabled={!isOnline || updateItem.isPending}
        onChange={(done) =>
          updateItem.mutate({ id: item.id, updatedAt: item.updatedAt, done }, { onError: showErrorToast })
        }
      />
      <Column fill gap={4} style={styles.itemText}>
        <AppText variant="item" color={isDone ? 'muted' : 'title'} style={isDone && styles.doneTitle}>
          {item.title}
        </AppText>
        <DeadlinePill deadline={item.dueDate} isDone={isDone} />
      </Column>
      {canEdit && (
        <RecordMenu
          name={item.title}
          color="muted"
          onEdit={() => setIsSheetOpen(true)}
          deleteMessage={t('plan.deleteMessage')}
          onDelete={() => deleteItem.mutateAsync(item.id)}
        />
      )}
      {isSheetOpen && (
        <DevelopmentItemSheet memberId={item.memberId} item={item} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

function Plan({ items, canEdit }) {
  const { t } = useTranslation('growth');
  if (items.length === 0) {
    const message = t(canEdit ? 'plan.emptyEditor' : 'plan.emptyReader');
    return <EmptySection icon={Sprout} tone="green" title={t('plan.emptyTitle')} message={message} />;
  }
  const doneCount = items.filter((item) => item.done).length;
  return (
    <RowGroup>
      <Column gap={8} style={styles.summary}>
        <AppText variant="meta">{t('plan.progress', { part: doneCount, total: items.length })}</AppText>
        <ProgressBar progress={doneCount / items.length} color="success" label={t('plan.title')} />
      </Column>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} canEdit={canEdit} />
      ))}
    </RowGroup>
  );
}

export function DevelopmentPlanSection({ memberId, title }) {
  const { t } = useTranslation('growth');
  const isOnline = useIsOnline();
  const query = useDevelopmentPlan(memberId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader
        title={title ?? t('plan.title')}
        actionLabel={query.data?.canEdit && isOnline && t('plan.add')}
        onAction={() => setIsSheetOpen(true)}
      />
      <QueryView query={query} skeleton={<SectionSkeleton />}>
        {(plan) => <Plan {...plan} />}
      </QueryView>
      {isSheetOpen && <DevelopmentItemSheet memberId={memberId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 12, paddingBottom: 14 },
  item: { marginHorizontal: -10, paddingVertical: 10 },
  itemText: { alignItems: 'flex-start', paddingRight: 10 },
  doneTitle: { textDecorationLine: 'line-through' },
});

import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Column,
  EmptyState,
  ProgressRing,
  QueryView,
  RecordMenu,
  Row,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { radii } from '../../../theme';
import { CheckInSheet } from '../components/CheckInSheet';
import { KeyResultProgress } from '../components/ObjectiveCard';
import { useDeleteObjective, useObjective } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';

const SKELETON = (
  <SkeletonList rowCount={3}>
    <Skeleton height={100} radius={radii.card} />
  </SkeletonList>
);

function KeyResultCard({ keyResult, canCheckIn, onOpenHistory }) {
  const { t } = useTranslation('goals');
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card role="group" aria-label={keyResult.title} style={styles.keyResult}>
      <KeyResultProgress keyResult={keyResult} variant="item" />
      <Row justify="space-between" wrap>
        <Button variant="link" icon={ChartLine} label={t('history')} onPress={onOpenHistory} />
        {canCheckIn && (
          <Button
            variant="link"
            icon={Plus}
            label={t('checkIn.add')}
            disabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {isSheetOpen && <CheckInSheet keyResult={keyResult} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

export function ObjectiveScreen({ navigation, route }) {
  const { objectiveId } = route.params;
  const { t } = useTranslation('goals');
  const { formatOwner, formatPeriod } = useGoalFormat();
  const query = useObjective(objectiveId);
  const deleteObjective = useDeleteObjective();
  const openForm = () => navigation.navigate('ObjectiveForm', { objectiveId });

  const menu = query.data?.canEdit && (
    <RecordMenu
      name={query.data.title}
      onEdit={openForm}
      deleteMessage={t('objective.deleteMessage')}
      onDelete={() => deleteObjective.mutateAsync(objectiveId).then(() => navigation.goBack())}
    />
  );

  return (
    <Screen title={t('objective.title')} actions={menu}>
      <QueryView query={query} skeleton={SKELETON}>
        {(objective) => (
          <ScrollBody onRefresh={query.refetch}>
            <Card>
              <Row gap={14}>
                <ProgressRing progress={objective.progress} size={72} />
                <Column fill gap={4}>
                  <AppText variant="title">{objective.title}</AppText>
                  <AppText variant="meta">{`${formatOwner(objective.departmentId)} · ${formatPeriod(objective.period)}`}</AppText>
                </Column>
              </Row>
            </Card>
            <SectionHeader variant="overline" title={t('keyResult.plural')} />
            {objective.keyResults.map((keyResult) => (
              <KeyResultCard
                key={keyResult.id}
                keyResult={keyResult}
                canCheckIn={objective.canEdit}
                onOpenHistory={() =>
                  navigation.navigate('KeyResult', { objectiveId, keyResultId: keyResult.id })
                }
              />
            ))}
            {objective.keyResults.length === 0 && (
              <EmptyState
                icon={Target}
                title={t('keyResult.emptyTitle')}
                message={t('keyResult.emptyMessage')}
                actionLabel={t('keyResult.add')}
                onAction={objective.canEdit ? openForm : undefined}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ keyResult: { gap: 4, paddingBottom: 2 } });

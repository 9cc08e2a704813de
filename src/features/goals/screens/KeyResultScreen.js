import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  CardList,
  Column,
  ErrorState,
  MemberAvatar,
  QueryView,
  RecordMenu,
  Row,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { radii } from '../../../theme';
import { TrendChart } from '../components/charts';
import { CheckInSheet } from '../components/CheckInSheet';
import { getKeyResultColor, KeyResultProgress } from '../components/ObjectiveCard';
import { useCheckIns, useDeleteCheckIn, useObjective } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';

const SKELETON = (
  <SkeletonList rowCount={3}>
    <Skeleton height={280} radius={radii.card} />
  </SkeletonList>
);

function CheckInCard({ checkIn, unit, canEdit, onEdit }) {
  const { t } = useTranslation('goals');
  const { formatDate } = useFormat();
  const value = useGoalFormat().formatValue(checkIn.value, unit);
  const author = useDirectoryRecord('members', checkIn.authorId);
  const deleteCheckIn = useDeleteCheckIn();
  const date = formatDate(checkIn.createdAt);
  return (
    <Card>
      <Row gap={12}>
        <MemberAvatar memberId={checkIn.authorId} size={36} />
        <Column fill>
          <AppText variant="cardTitle" isTabular>
            {value}
          </AppText>
          <AppText variant="meta">{[author?.name, date].filter(Boolean).join(' · ')}</AppText>
        </Column>
        {canEdit && (
          <RecordMenu
            name={`${value} · ${date}`}
            color="muted"
            onEdit={onEdit}
            deleteMessage={t('deleteValueMessage')}
            onDelete={() => deleteCheckIn.mutateAsync(checkIn.id)}
          />
        )}
      </Row>
      {Boolean(checkIn.note) && <AppText>{checkIn.note}</AppText>}
    </Card>
  );
}

function KeyResultSummary({ keyResult, checkIns }) {
  const { t } = useTranslation('goals');
  const { formatAxisDate } = useGoalFormat();
  const checkInPoints = checkIns.map(({ createdAt, value }) => ({ label: formatAxisDate(createdAt), value }));
  return (
    <>
      <Card style={{ gap: 16 }}>
        <KeyResultProgress keyResult={keyResult} variant="cardTitle" />
        <TrendChart
          points={[{ label: t('keyResult.start'), value: keyResult.start }, ...checkInPoints.reverse()]}
          target={keyResult.target}
          color={getKeyResultColor(keyResult)}
          label={t('chartLabel', { name: keyResult.title })}
        />
      </Card>
      <SectionHeader variant="overline" title={t('history')} />
    </>
  );
}

export function KeyResultScreen({ route }) {
  const { objectiveId, keyResultId } = route.params;
  const { t } = useTranslation('goals');
  const isOnline = useIsOnline();
  const objectiveQuery = useObjective(objectiveId);
  const checkInsQuery = useCheckIns(keyResultId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedCheckIn, setEditedCheckIn] = useState(null);
  const title = t('keyResult.singular');

  if (!objectiveQuery.data) {
    return (
      <Screen title={title}>
        <QueryView query={objectiveQuery} skeleton={SKELETON} />
      </Screen>
    );
  }
  const { keyResults, canEdit } = objectiveQuery.data;
  const keyResult = keyResults.find(({ id }) => id === keyResultId);
  if (!keyResult) {
    return (
      <Screen title={title}>
        <ErrorState error={{ code: 'not_found' }} />
      </Screen>
    );
  }

  const checkInButton = canEdit && (
    <Button icon={Plus} label={t('checkIn.add')} disabled={!isOnline} onPress={() => setIsSheetOpen(true)} />
  );
  return (
    <Screen title={title} footer={checkInButton}>
      <QueryView query={checkInsQuery} skeleton={SKELETON}>
        {(checkIns) => (
          <CardList
            data={checkIns}
            onRefresh={() => Promise.all([objectiveQuery.refetch(), checkInsQuery.refetch()])}
            header={<KeyResultSummary keyResult={keyResult} checkIns={checkIns} />}
            emptyState={<AppText color="muted">{t('checkIn.empty')}</AppText>}
            renderItem={({ item }) => (
              <CheckInCard
                checkIn={item}
                unit={keyResult.unit}
                canEdit={canEdit}
                onEdit={() => setEditedCheckIn(item)}
              />
            )}
          />
        )}
      </QueryView>
      {isSheetOpen && <CheckInSheet keyResult={keyResult} onClose={() => setIsSheetOpen(false)} />}
      {editedCheckIn && (
        <CheckInSheet keyResult={keyResult} checkIn={editedCheckIn} onClose={() => setEditedCheckIn(null)} />
      )}
    </Screen>
  );
}

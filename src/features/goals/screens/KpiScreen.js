import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  ListRow,
  QueryView,
  RecordMenu,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonList,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { radii } from '../../../theme';
import { TrendChart } from '../components/charts';
import { AttainmentPill, getKpiColor, KpiFigure } from '../components/KpiCard';
import { KpiValueSheet } from '../components/KpiValueSheet';
import { useDeleteKpi, useDeleteKpiValue, useKpi } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';

const SKELETON = (
  <SkeletonList rowCount={3}>
    <Skeleton height={320} radius={radii.card} />
  </SkeletonList>
);

const canEnterValues = (kpi) => kpi.canEdit && kpi.source === 'manual';

function KpiSummary({ kpi }) {
  const { t } = useTranslation('goals');
  const { formatOwner, formatAxisDate, formatKpiDate } = useGoalFormat();
  const formatPointLabel = (date) =>
    kpi.source === 'manual' ? formatAxisDate(date) : formatKpiDate(kpi, date);
  const details = [formatOwner(kpi.departmentId), kpi.isLowerBetter && t('kpi.lowerIsBetter')];
  return (
    <Card>
      <Row>
        <Column fill gap={2}>
          <AppText variant="title">{kpi.name}</AppText>
          <AppText variant="meta">{details.filter(Boolean).join(' · ')}</AppText>
        </Column>
        <AttainmentPill attainment={kpi.attainment} />
      </Row>
      <KpiFigure kpi={kpi} variant="hero" />
      {kpi.history.length > 0 && (
        <TrendChart
          points={kpi.history.map(({ date, value }) => ({ label: formatPointLabel(date), value }))}
          target={kpi.target}
          color={getKpiColor(kpi)}
          label={t('chartLabel', { name: kpi.name })}
        />
      )}
      <AppText variant="meta">{t(`sourceHints.${kpi.source}`)}</AppText>
    </Card>
  );
}

function KpiValueRow({ kpi, point, onEdit }) {
  const { t } = useTranslation('goals');
  const { formatValue, formatKpiDate, getKpiUnit } = useGoalFormat();
  const deleteKpiValue = useDeleteKpiValue();
  const date = formatKpiDate(kpi, point.date, 'long');
  const value = formatValue(point.value, getKpiUnit(kpi));
  const menu = canEnterValues(kpi) && (
    <RecordMenu
      name={`${value} · ${date}`}
      color="muted"
      onEdit={onEdit}
      deleteMessage={t('deleteValueMessage')}
      onDelete={() => deleteKpiValue.mutateAsync({ kpiId: kpi.id, date: point.date })}
    />
  );
  return <ListRow title={date} value={value} trailing={menu} style={{ paddingVertical: 4 }} />;
}

export function KpiScreen({ navigation, route }) {
  const { kpiId } = route.params;
  const { t } = useTranslation('goals');
  const isOnline = useIsOnline();
  const query = useKpi(kpiId);
  const deleteKpi = useDeleteKpi();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [editedPoint, setEditedPoint] = useState(null);

  const menu = query.data?.canEdit && (
    <RecordMenu
      name={query.data.name}
      onEdit={() => navigation.navigate('KpiForm', { kpiId })}
      deleteMessage={t('kpi.deleteMessage')}
      onDelete={() => deleteKpi.mutateAsync(kpiId).then(() => navigation.goBack())}
    />
  );
  const valueButton = query.data && canEnterValues(query.data) && (
    <Button icon={Plus} label={t('kpi.addValue')} disabled={!isOnline} onPress={() => setIsSheetOpen(true)} />
  );

  return (
    <Screen title={t('kpi.title')} actions={menu} footer={valueButton}>
      <QueryView query={query} skeleton={SKELETON}>
        {(kpi) => (
          <ScrollBody onRefresh={query.refetch}>
            <KpiSummary kpi={kpi} />
            <SectionHeader variant="overline" title={t('history')} />
            {kpi.history.length === 0 ? (
              <AppText color="muted">{t('kpi.noValues')}</AppText>
            ) : (
              <RowGroup>
                {kpi.history
                  .map((point) => (
                    <KpiValueRow
                      key={point.date}
                      kpi={kpi}
                      point={point}
                      onEdit={() => setEditedPoint(point)}
                    />
                  ))
                  .reverse()}
              </RowGroup>
            )}
          </ScrollBody>
        )}
      </QueryView>
      {isSheetOpen && <KpiValueSheet kpi={query.data} onClose={() => setIsSheetOpen(false)} />}
      {editedPoint && (
        <KpiValueSheet kpi={query.data} point={editedPoint} onClose={() => setEditedPoint(null)} />
      )}
    </Screen>
  );
}

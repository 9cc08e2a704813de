import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  EmptyState,
  ListRow,
  OptionSheet,
  Row,
  RowGroup,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { useGoalFormat } from '../hooks/useGoalFormat';
import { usePeriodOptions } from '../hooks/usePeriodOptions';
import { KpiCard } from './KpiCard';
import { ObjectiveCard } from './ObjectiveCard';

export function DashboardSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Row gap={spacing.cardGap}>
        {[0, 1].map((index) => (
          <Column key={index} fill>
            <Skeleton height={124} radius={radii.card} />
          </Column>
        ))}
      </Row>
      <Skeleton width="30%" />
      <Skeleton height={200} radius={radii.card} />
      <Skeleton height={160} radius={radii.card} />
    </SkeletonGroup>
  );
}

function NoKpisCard({ onCreate }) {
  const { t } = useTranslation('goals');
  return (
    <RowGroup>
      <ListRow
        icon={ChartLine}
        tone="sky"
        title={t(onCreate ? 'kpi.addFirst' : 'kpi.emptyTitle')}
        subtitle={t('kpi.emptyMessage')}
        onPress={onCreate}
      />
    </RowGroup>
  );
}

/** `onCreateObjective` and `onCreateKpi` are undefined for a member who may not create goals here. */
export function Dashboard({
  kpis,
  objectives,
  period,
  onPeriodChange,
  emptyMessage,
  onCreateObjective,
  onCreateKpi,
}) {
  const { t } = useTranslation('goals');
  const { formatPeriod } = useGoalFormat();
  const periodOptions = usePeriodOptions(period);
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);

  return (
    <>
      {kpis.length === 0 && <NoKpisCard onCreate={onCreateKpi} />}
      {kpis.length > 0 && (
        <Row wrap gap={spacing.cardGap} style={styles.grid}>
          {kpis.map((kpi) => (
            <KpiCard key={kpi.id} kpi={kpi} />
          ))}
        </Row>
      )}
      <SectionHeader
        variant="overline"
        title={t('objectives')}
        actionLabel={formatPeriod(period)}
        actionIcon={ChevronDown}
        onAction={() => setIsPeriodSheetOpen(true)}
      />
      {objectives.map((objective) => (
        <ObjectiveCard key={objective.id} objective={objective} />
      ))}
      {objectives.length === 0 && (
        <EmptyState
          icon={Target}
          title={t('empty.title', { period: formatPeriod(period) })}
          message={emptyMessage}
          actionLabel={t('objective.new')}
          onAction={onCreateObjective}
        />
      )}
      {isPeriodSheetOpen && (
        <OptionSheet
          title={t('period')}
          options={periodOptions}
          value={period}
          onChange={onPeriodChange}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  skeleton: { padding: 0, paddingTop: 0 },
});

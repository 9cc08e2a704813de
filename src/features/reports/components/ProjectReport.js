import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, EmptyState, Row, ScrollBody, SectionHeader } from '../../../components';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { getProjectReportUrl } from '../api/reportsApi';
import { useProjectReport } from '../hooks/useReports';
import { getPresetPeriod } from '../lib/periods';
import { buildTimeline } from '../lib/timeline';
import { BarList } from './BarList';
import { ExportButton } from './ExportButton';
import { HoursChart } from './HoursChart';
import { PeriodCard } from './PeriodCard';
import { ReportBody } from './ReportBody';
import { ShareChart } from './ShareChart';

const DATE_OPTIONS_BY_UNIT = {
  day: { day: 'numeric', month: 'short' },
  week: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};

function TimelineCard({ project, report, period }) {
  const { t } = useTranslation('reports');
  const { formatDateWith, formatDuration } = useFormat();
  const { unit, buckets } = buildTimeline(report.byDay, period);
  const nonBillableMinutes = report.totalMinutes - report.billableMinutes;
  const groups = buckets.map(({ date, minutes }) => ({
    label: formatDateWith(date, DATE_OPTIONS_BY_UNIT[unit]),
    bars: [{ minutes, color: 'brand' }],
  }));

  return (
    <Card>
      <Row>
        <Column fill>
          <AppText variant="meta">{t(`hoursBy.${unit}`)}</AppText>
          <AppText variant="title" isTabular>
            {formatDuration(report.totalMinutes)}
          </AppText>
          {nonBillableMinutes > 0 && (
            <AppText variant="meta">
              {t('nonBillable', { duration: formatDuration(nonBillableMinutes) })}
            </AppText>
          )}
        </Column>
        <ExportButton
          tone="brand"
          url={getProjectReportUrl(project.id)}
          params={period}
          title={project.name}
        />
      </Row>
      <HoursChart groups={groups} label={t(`hoursBy.${unit}`)} />
    </Card>
  );
}

function Breakdown({ report }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const taskRows = report.byTask.map(({ taskId, title, isDeleted, minutes }) => ({
    id: taskId,
    title,
    subtitle: isDeleted && t('deletedTask'),
    value: formatHoursAndMinutes(minutes),
    progress: minutes / report.byTask[0].minutes,
    onPress: () => navigation.navigate('Task', { taskId }),
  }));
  return (
    <>
      <SectionHeader title={t('byPerson')} />
      <ShareChart
        items={report.byMember.map(({ memberId, name, minutes }) => ({ id: memberId, label: name, minutes }))}
      />
      <SectionHeader title={t('byTask')} />
      <BarList rows={taskRows} />
    </>
  );
}

/** The project's hours for a chosen period, below `header`. Pulling down also calls `onRefresh`. */
export function ProjectReport({ project, header, onRefresh }) {
  const { t } = useTranslation('reports');
  const [period, setPeriod] = useState(getPresetPeriod('last30Days', useToday()));
  const query = useProjectReport(project.id, period);

  return (
    <ScrollBody onRefresh={() => Promise.all([query.refetch(), onRefresh()])}>
      {header}
      <PeriodCard period={period} onChange={setPeriod} />
      <ReportBody query={query}>
        {(report) =>
          report.totalMinutes === 0 ? (
            <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <>
              <TimelineCard project={project} report={report} period={period} />
              <Breakdown report={report} />
            </>
          )
        }
      </ReportBody>
    </ScrollBody>
  );
}

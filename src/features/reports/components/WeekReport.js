import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  EmptyState,
  Hero,
  IconButton,
  Pill,
  Row,
  ScrollBody,
  SectionHeader,
} from '../../../components';
import { addDays } from '../../../domain/dates';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { openTab } from '../../../lib/openScreen';
import { useTheme } from '../../../theme';
import { useWeekReport } from '../hooks/useReports';
import { DAYS_PER_WEEK, getWeekPeriod } from '../lib/periods';
import { BarList } from './BarList';
import { HoursChart } from './HoursChart';
import { LegendItem } from './LegendItem';
import { ReportBody } from './ReportBody';

const getFactColor = ({ isOverPlan }) => (isOverPlan ? 'dangerFill' : 'brand');

function WeekStepper({ date, onChange }) {
  const { t } = useTranslation('reports');
  const { formatDateRange } = useFormat();
  const { periodFrom, periodTo } = getWeekPeriod(date);
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label={t('week.previous')}
        onPress={() => onChange(addDays(date, -DAYS_PER_WEEK))}
      />
      <AppText variant="cardTitle" align="center" maxFontSizeMultiplier={1.4} style={{ flex: 1 }}>
        {formatDateRange(periodFrom, periodTo)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('week.next')}
        onPress={() => onChange(addDays(date, DAYS_PER_WEEK))}
      />
    </Row>
  );
}

function WeekSummary({ report }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { formatDateWith, formatDuration } = useFormat();
  const hasPlan = report.plannedMinutes > 0;
  const groups = report.days.map((day) => ({
    label: formatDateWith(day.date, { weekday: 'short' }),
    bars: [
      { minutes: day.plannedMinutes, color: 'control' },
      { minutes: day.loggedMinutes, color: getFactColor(day) },
    ],
  }));

  return (
    <>
      <Hero>
        <Row justify="space-between">
          <AppText variant="label" color="onFill">
            {t('week.logged')}
          </AppText>
          {hasPlan && (
            <Pill
              tone={report.isOverPlan ? 'red' : 'green'}
              label={report.isOverPlan ? t('week.overPlan') : t('week.withinPlan')}
            />
          )}
        </Row>
        <AppText variant="hero" color="onFill" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatDuration(report.loggedMinutes)}
        </AppText>
        <AppText color="onFill">
          {hasPlan
            ? t('week.ofPlanned', { duration: formatDuration(report.plannedMinutes) })
            : t('week.noPlan')}
        </AppText>
      </Hero>
      <Card>
        <Row wrap gap={14}>
          <LegendItem color={colors.control} label={t('week.plan')} />
          <LegendItem color={colors.brand} label={t('week.fact')} />
          <LegendItem color={colors.dangerFill} label={t('week.overPlan')} />
        </Row>
        <HoursChart groups={groups} label={t('hoursBy.day')} />
      </Card>
    </>
  );
}

export function WeekReport({ date, onDateChange }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const query = useWeekReport({ date });

  function buildTaskRow(task) {
    const [part, total] = [task.loggedMinutes, task.plannedMinutes].map(formatHoursAndMinutes);
    const hasPlan = task.plannedMinutes > 0;
    return {
      id: task.taskId,
      title: task.title,
      subtitle: [task.isDeleted && t('deletedTask'), !hasPlan && t('week.notPlanned')]
        .filter(Boolean)
        .join(' · '),
      value: hasPlan ? t('partOfTotal', { part, total }) : part,
      progress: task.loggedMinutes / task.plannedMinutes,
      color: getFactColor(task),
      onPress: () => navigation.navigate('Task', { taskId: task.taskId }),
    };
  }

  return (
    <ScrollBody onRefresh={query.refetch}>
      <WeekStepper date={date} onChange={onDateChange} />
      <ReportBody query={query}>
        {(report) =>
          report.tasks.length === 0 ? (
            <EmptyState
              icon={ChartColumn}
              title={t('week.empty.title')}
              message={t('week.empty.message')}
              actionLabel={t('week.empty.action')}
              onAction={() => openTab(navigation, 'MyDay')}
            />
          ) : (
            <>
              <WeekSummary report={report} />
              <SectionHeader title={t('byTask')} />
              <BarList rows={report.tasks.map(buildTaskRow)} />
            </>
          )
        }
      </ReportBody>
    </ScrollBody>
  );
}

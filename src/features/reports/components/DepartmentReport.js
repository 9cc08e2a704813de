import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';

import { AppText, EmptyState, Hero, MemberAvatar, ScrollBody, SectionHeader } from '../../../components';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { useDepartmentReport } from '../hooks/useReports';
import { BarList } from './BarList';
import { PeriodCard } from './PeriodCard';
import { ReportBody } from './ReportBody';
import { ShareChart } from './ShareChart';

function DepartmentHours({ report }) {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormat();
  const getProjectName = (project) => project.name ?? t('noProject');
  const projectItems = report.byProject.map((project) => ({
    id: String(project.projectId),
    label: getProjectName(project),
    minutes: project.minutes,
  }));
  const memberRows = report.byMember.map(({ memberId, name, minutes, byProject }) => ({
    id: memberId,
    leading: <MemberAvatar memberId={memberId} name={name} />,
    title: name,
    subtitle: byProject
      .map((project) => `${getProjectName(project)} ${formatHoursAndMinutes(project.minutes)}`)
      .join(' · '),
    value: formatHoursAndMinutes(minutes),
    progress: minutes / report.byMember[0].minutes,
  }));

  return (
    <>
      <Hero>
        <AppText variant="label" color="onFill">
          {t('team.logged')}
        </AppText>
        <AppText variant="hero" color="onFill" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatDuration(report.totalMinutes)}
        </AppText>
        <AppText color="onFill">{t('team.people', { count: report.byMember.length })}</AppText>
      </Hero>
      <SectionHeader title={t('byProject')} />
      <ShareChart items={projectItems} />
      <SectionHeader title={t('byPerson')} />
      <BarList rows={memberRows} />
    </>
  );
}

export function DepartmentReport({ departmentId, period, onPeriodChange }) {
  const { t } = useTranslation('reports');
  const query = useDepartmentReport({ departmentId, ...period });
  return (
    <ScrollBody onRefresh={query.refetch}>
      <PeriodCard period={period} onChange={onPeriodChange} />
      <ReportBody query={query}>
        {(report) =>
          report.totalMinutes === 0 ? (
            <EmptyState icon={ChartColumn} title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <DepartmentHours report={report} />
          )
        }
      </ReportBody>
    </ScrollBody>
  );
}

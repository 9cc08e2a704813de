import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipBar, Screen, Segments } from '../../../components';
import { useRefetchOnTaskChange } from '../../../runtime';
import { useRole, useToday } from '../../../store';
import { useDirectory } from '../../../sync';
import { reportKeys } from '../api/queryKeys';
import { ACTIVITY_REPORT_URL, DEPARTMENT_REPORT_URL, WEEK_REPORT_URL } from '../api/reportsApi';
import { ActivityReport } from '../components/ActivityReport';
import { DepartmentReport } from '../components/DepartmentReport';
import { ExportButton } from '../components/ExportButton';
import { WeekReport } from '../components/WeekReport';
import { getMonday, getPresetPeriod } from '../lib/periods';

const TABS = ['week', 'team', 'activity'];

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const { isAdmin, isManager } = useRole();
  const { departments } = useDirectory();
  const today = useToday();
  const [tab, setTab] = useState('week');
  const [date, setDate] = useState(getMonday(today));
  const [period, setPeriod] = useState(getPresetPeriod('thisMonth', today));
  const [departmentId, setDepartmentId] = useState(null);
  useRefetchOnTaskChange([reportKeys.all]);

  const exportRequest = {
    week: { url: WEEK_REPORT_URL, params: { date } },
    team: { url: DEPARTMENT_REPORT_URL, params: { departmentId, ...period } },
    activity: { url: ACTIVITY_REPORT_URL, params: { departmentId } },
  }[tab];
  const departmentOptions = [
    { value: null, label: t('team.everyone') },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const filters = (
    <>
      <Segments
        options={TABS.map((value) => ({ value, label: t(`${value}.title`) }))}
        value={tab}
        onChange={setTab}
      />
      {isAdmin && tab !== 'week' && (
        <ChipBar isOnSurface options={departmentOptions} value={departmentId} onChange={setDepartmentId} />
      )}
    </>
  );

  return (
    <Screen
      title={isManager ? t('title') : t('week.title')}
      actions={<ExportButton title={t(`${tab}.title`)} {...exportRequest} />}
      headerContent={isManager && filters}
    >
      {tab === 'week' && <WeekReport date={date} onDateChange={setDate} />}
      {tab === 'team' && (
        <DepartmentReport departmentId={departmentId} period={period} onPeriodChange={setPeriod} />
      )}
      {tab === 'activity' && <ActivityReport departmentId={departmentId} />}
    </Screen>
  );
}

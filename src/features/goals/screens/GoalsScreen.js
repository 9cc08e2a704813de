import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ChipBar,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  Segments,
} from '../../../components';
import { useIsOnline, useMembership, useRole, useToday } from '../../../store';
import { useDirectory, useDirectoryRecord } from '../../../sync';
import { Dashboard, DashboardSkeleton } from '../components/Dashboard';
import { useDashboard } from '../hooks/goalQueries';
import { useGoalFormat } from '../hooks/useGoalFormat';
import { getQuarter } from '../lib/periods';

export function GoalsScreen({ navigation, route }) {
  const { t } = useTranslation('goals');
  const { formatOwner } = useGoalFormat();
  const { isAdmin, isManager } = useRole();
  const isOnline = useIsOnline();
  const today = useToday();
  const { departments } = useDirectory();
  const ownDepartmentId = useDirectoryRecord('members', useMembership().memberId)?.departmentId;
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  // A null department is the company. Both are params, so that a form can return to what it saved.
  const { departmentId = null, period = getQuarter(today) } = route.params ?? {};
  const query = useDashboard(departmentId, period);

  const isTeam = departmentId !== null;
  const canCreate = isAdmin || (isManager && isTeam && departmentId === ownDepartmentId);
  const readerMessage = t(isTeam ? 'empty.teamReader' : 'empty.companyReader');
  const selectDepartment = (id) => navigation.setParams({ departmentId: id });
  const openObjectiveForm = () => navigation.navigate('ObjectiveForm', { departmentId, period });
  const openKpiForm = () => navigation.navigate('KpiForm', { departmentId });

  const createButton = canCreate && (
    <IconButton
      icon={Plus}
      label={t('addGoal')}
      disabled={!isOnline}
      onPress={() => setIsCreateSheetOpen(true)}
    />
  );

  return (
    <Screen title={t('title')} actions={createButton}>
      <ScrollBody onRefresh={query.refetch}>
        {departments.length > 0 && (
          <Segments
            options={[
              { value: false, label: t('company') },
              { value: true, label: t('teams') },
            ]}
            value={isTeam}
            onChange={(value) => selectDepartment(value ? (ownDepartmentId ?? departments[0].id) : null)}
          />
        )}
        {isTeam && (
          <ChipBar
            options={[
              ...departments.filter(({ id }) => id === ownDepartmentId),
              ...departments.filter(({ id }) => id !== ownDepartmentId),
            ].map(({ id, name }) => ({ value: id, label: name }))}
            value={departmentId}
            onChange={selectDepartment}
          />
        )}
        <QueryView query={query} skeleton={<DashboardSkeleton />}>
          {(dashboard) => (
            <Dashboard
              {...dashboard}
              period={period}
              onPeriodChange={(value) => navigation.setParams({ period: value })}
              emptyMessage={canCreate ? t('empty.editor') : readerMessage}
              onCreateObjective={canCreate ? openObjectiveForm : undefined}
              onCreateKpi={canCreate ? openKpiForm : undefined}
            />
          )}
        </QueryView>
      </ScrollBody>
      {isCreateSheetOpen && (
        <ActionSheet
          title={t('addGoal')}
          subtitle={formatOwner(departmentId)}
          onClose={() => setIsCreateSheetOpen(false)}
          actions={[
            { icon: Target, label: t('objective.new'), onPress: openObjectiveForm },
            { icon: ChartLine, label: t('kpi.new'), onPress: openKpiForm },
          ]}
        />
      )}
    </Screen>
  );
}

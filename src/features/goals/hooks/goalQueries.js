import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from '../../../api';
import * as api from '../api/goalsApi';
import { goalKeys } from '../api/queryKeys';

/** The KPIs and one period's objectives of a department, or of the company if `departmentId` is null. */
export function useDashboard(departmentId, period) {
  async function fetchDashboard() {
    const [kpis, objectives] = await Promise.all([
      api.fetchKpis(departmentId),
      api.fetchObjectives(departmentId, period),
    ]);
    return { kpis, objectives };
  }
  return useQuery({ queryKey: goalKeys.dashboard(departmentId, period), queryFn: fetchDashboard });
}

export function useObjectivePeriods() {
  return useQuery({ queryKey: goalKeys.periods, queryFn: api.fetchObjectivePeriods });
}

export function useObjective(objectiveId) {
  return useQuery({
    queryKey: goalKeys.objective(objectiveId),
    queryFn: () => api.fetchObjective(objectiveId),
    enabled: Boolean(objectiveId),
  });
}

export function useCheckIns(keyResultId) {
  return useQuery({
    queryKey: goalKeys.checkIns(keyResultId),
    queryFn: () => api.fetchCheckIns(keyResultId),
  });
}

export function useKpi(kpiId) {
  return useQuery({
    queryKey: goalKeys.kpi(kpiId),
    queryFn: () => api.fetchKpi(kpiId),
    enabled: Boolean(kpiId),
  });
}

const useGoalMutation = (mutationFn) => useApiMutation(mutationFn, [goalKeys.all]);

export const useCreateObjective = () => useGoalMutation(api.createObjective);
export const useUpdateObjective = () => useGoalMutation(api.updateObjective);
export const useDeleteObjective = () => useGoalMutation(api.deleteObjective);
export const useCreateCheckIn = () => useGoalMutation(api.createCheckIn);
export const useUpdateCheckIn = () => useGoalMutation(api.updateCheckIn);
export const useDeleteCheckIn = () => useGoalMutation(api.deleteCheckIn);
export const useCreateKpi = () => useGoalMutation(api.createKpi);
export const useUpdateKpi = () => useGoalMutation(api.updateKpi);
export const useDeleteKpi = () => useGoalMutation(api.deleteKpi);
export const useSetKpiValue = () => useGoalMutation(api.setKpiValue);
export const useDeleteKpiValue = () => useGoalMutation(api.deleteKpiValue);

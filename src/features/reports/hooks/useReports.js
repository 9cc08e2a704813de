// Any timer changes a report, so each one is refetched whenever its screen is shown.
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { reportKeys } from '../api/queryKeys';
import {
  fetchActivityReport,
  fetchDepartmentReport,
  fetchProjectReport,
  fetchWeekReport,
} from '../api/reportsApi';

const ACTIVITY_REFETCH_INTERVAL_MS = 20_000;

export function useProjectReport(projectId, params) {
  return useQuery({
    queryKey: reportKeys.project(projectId, params),
    queryFn: () => fetchProjectReport(projectId, params),
    staleTime: 0,
  });
}

export function useWeekReport(params) {
  return useQuery({
    queryKey: reportKeys.week(params),
    queryFn: () => fetchWeekReport(params),
    staleTime: 0,
  });
}

export function useDepartmentReport(params) {
  return useQuery({
    queryKey: reportKeys.department(params),
    queryFn: () => fetchDepartmentReport(params),
    staleTime: 0,
  });
}

export function useActivityReport(params) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: reportKeys.activity(params),
    queryFn: () => fetchActivityReport(params),
    staleTime: 0,
    refetchInterval: isFocused && ACTIVITY_REFETCH_INTERVAL_MS,
    // Old data would show timers that have long stopped as still running.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

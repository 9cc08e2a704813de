// Timers, tasks and invoices all change a project's totals, so it is refetched whenever it is shown.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation, usePagedQuery } from '../../../api';
import {
  createProject,
  deleteProject,
  fetchCurrencies,
  fetchLinkedTasks,
  fetchProject,
  fetchProjects,
  updateProject,
} from '../api/projectsApi';
import { projectKeys } from '../api/queryKeys';

export function useProjects(filter) {
  return usePagedQuery({
    queryKey: projectKeys.list(filter),
    fetchPage: (cursor) => fetchProjects({ ...filter, cursor }),
    staleTime: 0,
    placeholderData: keepPreviousData,
    meta: { isPersisted: !filter.query },
  });
}

export function useProject(projectId) {
  return useQuery({
    queryKey: projectKeys.detail(projectId),
    queryFn: () => fetchProject(projectId),
    staleTime: 0,
    enabled: Boolean(projectId),
  });
}

export function useLinkedTasks(filter) {
  return usePagedQuery({
    queryKey: projectKeys.tasks(filter),
    fetchPage: (cursor) => fetchLinkedTasks({ ...filter, cursor }),
    staleTime: 0,
  });
}

export function useCurrencies() {
  const { i18n } = useTranslation();
  return useQuery({ queryKey: projectKeys.currencies(i18n.language), queryFn: fetchCurrencies });
}

/** Values with `updatedAt` change an existing project. */
export function useSaveProject() {
  return useApiMutation(
    (values) => (values.updatedAt ? updateProject(values) : createProject(values)),
    [projectKeys.all],
  );
}

export function useDeleteProject() {
  return useApiMutation(deleteProject, [projectKeys.lists]);
}

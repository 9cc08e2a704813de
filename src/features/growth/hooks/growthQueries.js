import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from '../../../api';
import * as api from '../api/growthApi';
import { growthKeys } from '../api/queryKeys';

// Plans and assessments are private, so they never reach the phone's storage.
const PRIVATE_META = { isPersisted: false };

export function useDevelopmentPlan(memberId) {
  return useQuery({
    queryKey: growthKeys.plan(memberId),
    queryFn: () => api.fetchDevelopmentPlan(memberId),
    meta: PRIVATE_META,
  });
}

export const useCreateDevelopmentItem = () => useApiMutation(api.createDevelopmentItem, [growthKeys.plans]);
export const useDeleteDevelopmentItem = () => useApiMutation(api.deleteDevelopmentItem, [growthKeys.plans]);

/** Stays pending until the plan is fetched again, so that the next change has the new `updatedAt`. */
export function useUpdateDevelopmentItem() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.updateDevelopmentItem,
    onSettled: () => queryClient.invalidateQueries({ queryKey: growthKeys.plans }),
  });
}

export function useAssessments(memberId) {
  return usePagedQuery({
    queryKey: growthKeys.memberAssessments(memberId),
    fetchPage: (cursor) => api.fetchAssessments(memberId, cursor),
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), canCreate: pages[0].canCreate }),
    meta: PRIVATE_META,
  });
}

/** For the edit form, which must not open with an earlier version from the cache. */
export function useAssessment(assessmentId) {
  return useQuery({
    queryKey: growthKeys.assessment(assessmentId),
    queryFn: () => api.fetchAssessment(assessmentId),
    enabled: Boolean(assessmentId),
    gcTime: 0,
    meta: PRIVATE_META,
  });
}

export const useCreateAssessment = () => useApiMutation(api.createAssessment, [growthKeys.assessments]);
export const useUpdateAssessment = () => useApiMutation(api.updateAssessment, [growthKeys.assessments]);
export const useDeleteAssessment = () => useApiMutation(api.deleteAssessment, [growthKeys.assessments]);

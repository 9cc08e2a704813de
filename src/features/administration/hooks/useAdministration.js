import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../../api';
import { memberKeys } from '../../people';
import {
  createDepartment,
  createInvitation,
  deleteDepartment,
  fetchDepartments,
  fetchInvitations,
  fetchTimeZones,
  fetchWorkspace,
  reassignOpenTasks,
  resendInvitation,
  revokeInvitation,
  updateDepartment,
  updateInvitation,
  updateMember,
  updateWorkspace,
} from '../api/administrationApi';
import { administrationKeys } from '../api/queryKeys';

export function useInvitations() {
  return useQuery({ queryKey: administrationKeys.invitations, queryFn: fetchInvitations });
}

export function useCreateInvitation() {
  return useApiMutation(createInvitation, [administrationKeys.invitations]);
}

export function useUpdateInvitation() {
  return useApiMutation(updateInvitation, [administrationKeys.invitations]);
}

export function useResendInvitation() {
  return useApiMutation(resendInvitation, [administrationKeys.invitations]);
}

export function useRevokeInvitation() {
  return useApiMutation(revokeInvitation, [administrationKeys.invitations]);
}

export function useUpdateMember(memberId) {
  return useApiMutation(
    (changes) => updateMember(memberId, changes),
    [memberKeys.all, administrationKeys.all],
  );
}

export function useReassignOpenTasks(memberId) {
  return useApiMutation((performerId) => reassignOpenTasks(memberId, { performerId }), [memberKeys.all]);
}

export function useDepartments() {
  return useQuery({ queryKey: administrationKeys.departments, queryFn: fetchDepartments });
}

export function useCreateDepartment() {
  return useApiMutation(createDepartment, [administrationKeys.departments]);
}

export function useUpdateDepartment() {
  return useApiMutation(updateDepartment, [administrationKeys.departments]);
}

export function useDeleteDepartment() {
  return useApiMutation(deleteDepartment, [administrationKeys.all]);
}

/** Never cached, so that a form opens with the current `updatedAt`. */
export function useWorkspace() {
  return useQuery({
    queryKey: administrationKeys.workspace,
    queryFn: fetchWorkspace,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useUpdateWorkspace() {
  return useApiMutation(updateWorkspace, [administrationKeys.workspace]);
}

export function useTimeZones() {
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: administrationKeys.timeZones(i18n.language),
    queryFn: fetchTimeZones,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

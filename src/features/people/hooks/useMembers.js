import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApiMutation, usePagedQuery } from '../../../api';
import { fetchMember, fetchMembers, updateProfile } from '../api/membersApi';
import { memberKeys } from '../api/queryKeys';

/** `filter` is `{query, departmentId?, active?}`. */
export function useMembers(filter) {
  return usePagedQuery({
    queryKey: memberKeys.list(filter),
    fetchPage: (cursor) => fetchMembers(filter, cursor),
    placeholderData: keepPreviousData,
    meta: { isPersisted: filter.query === '' },
  });
}

export function useMember(memberId) {
  return useQuery({ queryKey: memberKeys.detail(memberId), queryFn: () => fetchMember(memberId) });
}

/** Never cached: a form that opened with an old `updatedAt` could only end in a conflict. */
export function useMemberForEditing(memberId) {
  return useQuery({
    queryKey: memberKeys.editing(memberId),
    queryFn: () => fetchMember(memberId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useUpdateProfile() {
  return useApiMutation(updateProfile, [memberKeys.all]);
}

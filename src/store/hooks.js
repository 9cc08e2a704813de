import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline, selectToday } from './deviceSlice';
import { memberValueChanged } from './preferencesSlice';
import { selectMembership } from './sessionSlice';

/** Returns the current workspace (`id`, `name`) with the signed-in member (`memberId`, `role`, ...). */
export function useMembership() {
  return useSelector(selectMembership);
}

/** For create buttons and sections. What may be done to a record comes from its `canEdit` and `canDelete`. */
export function useRole() {
  const role = useSelector((state) => selectMembership(state)?.role);
  return { isAdmin: role === 'admin', isManager: role === 'admin' || role === 'manager' };
}

export function useIsOnline() {
  return useSelector(selectIsOnline);
}

/** Returns the member's calendar date, which changes at midnight. */
export function useToday() {
  return useSelector(selectToday);
}

/** Like `useState`, but stored per member across restarts. Setting `undefined` removes the value. */
export function useMemberValue(key, defaultValue) {
  const dispatch = useDispatch();
  const memberId = useSelector((state) => selectMembership(state)?.memberId);
  const storedValue = useSelector((state) => state.memberValues[memberId]?.[key]);
  const setValue = useCallback(
    (value) => dispatch(memberValueChanged({ memberId, key, value })),
    [dispatch, key, memberId],
  );
  return [storedValue ?? defaultValue, setValue];
}

import { getCalendars } from 'expo-localization';

import { sendRequest } from '../api/client';
import { membershipsReceived, selectMembership } from '../store/sessionSlice';

/** Resolves to whether the account's workspaces, names and roles were refreshed. */
export const fetchMemberships = () => async (dispatch, getState) => {
  const { accountId, workspaceId, memberships } = getState().session;
  try {
    /** @type {import('../api/schema').components['schemas']['MembershipList']} */
    const { items } = await sendRequest({
      url: '/auth/workspaces',
      workspaceId: workspaceId ?? memberships[0]?.id ?? null,
    });
    const { session } = getState();
    if (session.accountId === accountId && JSON.stringify(session.memberships) !== JSON.stringify(items)) {
      dispatch(membershipsReceived(items));
    }
    return true;
  } catch {
    return false;
  }
};

/** The server needs the phone's time zone for "today", and the language for mail and push. */
export const reportDeviceSettings = () => async (_dispatch, getState) => {
  const membership = selectMembership(getState());
  /** @type {import('../api/schema').components['schemas']['ProfileUpdate']} */
  const settings = { timeZone: getCalendars()[0].timeZone, locale: getState().preferences.language };
  const changes = Object.entries(settings).filter(([name, value]) => value && value !== membership?.[name]);
  if (membership && changes.length > 0) {
    // The next catch-up reports again, so a failure needs no handling.
    await sendRequest({ method: 'PATCH', url: '/me', data: Object.fromEntries(changes) }).catch(() => {});
  }
};

import { createSlice } from '@reduxjs/toolkit';

const signedOutState = { accountId: null, memberships: [], workspaceId: null };

function keepWorkspaceIfAvailable(state) {
  if (!state.memberships.some((membership) => membership.id === state.workspaceId)) {
    state.workspaceId = state.memberships.length === 1 ? state.memberships[0].id : null;
  }
}

/** `serverUrl` and `email` outlive a sign-out, to fill the sign-in form. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { serverUrl: null, email: '', wasRejected: false, ...signedOutState },
  reducers: {
    serverUrlChanged(state, { payload: serverUrl }) {
      state.serverUrl = serverUrl;
    },
    /** `accountState` is what storage holds for the account; the other slices take their parts. */
    sessionOpened(state, { payload: { session } }) {
      Object.assign(state, session, { wasRejected: false });
      keepWorkspaceIfAvailable(state);
    },
    sessionClosed(state, { payload: { wasRejected } }) {
      Object.assign(state, signedOutState, { wasRejected });
    },
    membershipsReceived(state, { payload: memberships }) {
      state.memberships = memberships;
      keepWorkspaceIfAvailable(state);
    },
    membershipEnded(state, { payload: workspaceId }) {
      state.memberships = state.memberships.filter((membership) => membership.id !== workspaceId);
      keepWorkspaceIfAvailable(state);
    },
    workspaceSelected(state, { payload: workspaceId }) {
      state.workspaceId = workspaceId;
      keepWorkspaceIfAvailable(state);
    },
  },
});

export const {
  membershipEnded,
  membershipsReceived,
  serverUrlChanged,
  sessionClosed,
  sessionOpened,
  workspaceSelected,
} = sessionSlice.actions;

/** @returns {import('../api/schema').components['schemas']['MembershipRead'] | undefined} */
export const selectMembership = ({ session }) =>
  session.memberships.find((membership) => membership.id === session.workspaceId);

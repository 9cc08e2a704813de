import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from '../store/sessionSlice';

/** Snapshots by workspace id. */
export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {},
  reducers: {
    snapshotReplaced(state, { payload: { workspaceId, snapshot } }) {
      state[workspaceId] = snapshot;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, { payload }) => payload.accountState.snapshots)
      .addCase(sessionClosed, () => ({})),
});

export const { snapshotReplaced } = snapshotsSlice.actions;

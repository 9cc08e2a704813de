import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from '../store/sessionSlice';

const initialState = {
  /** Each is `{id, type, payload, recordKey, workspaceId, memberId, createdAt}`, oldest first. */
  mutations: [],
  /** Mutations that the server refused, each with an `errorCode`: the "Not saved" list. */
  rejections: [],
  /** The `updatedAt` that the member's own change gave a record, by the record and version it replaced. */
  nextVersions: {},
  /** Lets a fetch detect that a mutation was settled while it was in flight. */
  settledCount: 0,
  /** The error code of the last attempt at each snapshot fetch that is failing, by workspace and name. */
  fetchErrorCodes: {},
};

const getVersionKey = (mutation) => `${mutation.recordKey}@${mutation.payload.updatedAt ?? null}`;

/** Moves a mutation past the member's own saved changes, so that it conflicts only with other people's. */
function advanceVersion(mutation, nextVersions) {
  while ('updatedAt' in mutation.payload && nextVersions[getVersionKey(mutation)]) {
    mutation.payload.updatedAt = nextVersions[getVersionKey(mutation)];
  }
}

function settleMutation(state, mutationId) {
  state.mutations = state.mutations.filter((mutation) => mutation.id !== mutationId);
  state.settledCount += 1;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    mutationQueued(state, { payload }) {
      const mutation = { ...payload, payload: { ...payload.payload } };
      advanceVersion(mutation, state.nextVersions);
      state.mutations.push(mutation);
    },
    mutationSaved(state, { payload: { mutation, updatedAt } }) {
      settleMutation(state, mutation.id);
      if (updatedAt && updatedAt !== mutation.payload.updatedAt) {
        state.nextVersions[getVersionKey(mutation)] = updatedAt;
        state.mutations.forEach((laterMutation) => advanceVersion(laterMutation, state.nextVersions));
      }
    },
    mutationRejected(state, { payload: { mutation, errorCode } }) {
      settleMutation(state, mutation.id);
      const refusedStart = state.rejections.find(
        ({ type, recordKey }) => type === 'createEntry' && recordKey === mutation.recordKey,
      );
      if (refusedStart && mutation.type === 'stopEntry') {
        // Applied again without its stop, the start would be a timer that has run ever since.
        refusedStart.payload.stoppedAt = mutation.payload.stoppedAt;
      } else {
        state.rejections.push({ ...mutation, errorCode });
      }
    },
    rejectionRemoved(state, { payload: mutationId }) {
      state.rejections = state.rejections.filter((rejection) => rejection.id !== mutationId);
    },
    rejectionRestored(state, { payload: rejection }) {
      state.rejections.push(rejection);
    },
    fetchSettled(state, { payload: { fetchKey, errorCode } }) {
      state.fetchErrorCodes[fetchKey] = errorCode;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, { payload }) => ({ ...initialState, ...payload.accountState.queue }))
      .addCase(sessionClosed, () => initialState),
});

export const {
  fetchSettled,
  mutationQueued,
  mutationRejected,
  mutationSaved,
  rejectionRemoved,
  rejectionRestored,
} = queueSlice.actions;

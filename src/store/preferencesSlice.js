import { createSlice } from '@reduxjs/toolkit';

import { sessionClosed, sessionOpened } from './sessionSlice';

/** The phone's own choices. A null `language` follows the member's; a null `colorScheme` the system's. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, colorScheme: null },
  reducers: {
    preferencesChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

/** Small values that belong to one member, such as filters and drafts, by member id and key. */
export const memberValuesSlice = createSlice({
  name: 'memberValues',
  initialState: {},
  reducers: {
    memberValueChanged(state, { payload: { memberId, key, value } }) {
      state[memberId] ??= {};
      if (value === undefined) {
        delete state[memberId][key];
      } else {
        state[memberId][key] = value;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, { payload }) => payload.accountState.memberValues)
      .addCase(sessionClosed, () => ({})),
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { memberValueChanged } = memberValuesSlice.actions;

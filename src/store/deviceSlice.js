import { createSlice } from '@reduxjs/toolkit';

import { convertToCalendarDate } from '../domain/dates';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    today: convertToCalendarDate(Date.now()),
    isNetworkConnected: true,
    isServerReachable: true,
    isStorageFailing: false,
    isQueueStalled: false,
  }),
  reducers: {
    deviceChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { deviceChanged } = deviceSlice.actions;

export const selectToday = (state) => state.device.today;
export const selectIsOnline = ({ device }) => device.isNetworkConnected && device.isServerReachable;

import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { queueSlice } from '../sync/queueSlice';
import { snapshotsSlice } from '../sync/snapshotsSlice';
import { deviceSlice } from './deviceSlice';
import { memberValuesSlice, preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

export function createStore() {
  return configureStore({
    reducer: combineSlices(
      deviceSlice,
      memberValuesSlice,
      preferencesSlice,
      queueSlice,
      sessionSlice,
      snapshotsSlice,
    ),
    // Both development checks walk the whole state on every action, which holds thousands of tasks.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

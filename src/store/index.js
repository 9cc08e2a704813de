export * from './deviceSlice';
export * from './hooks';
export * from './preferencesSlice';
export * from './sessionSlice';

export * from './actions';
export * from './fetches';
export * from './hooks';
export { fetchMemberships } from './membershipSync';
export { MUTATION_DEFINITIONS } from './mutations';
export { rejectionRemoved } from './queueSlice';
export * from './selectors';
export * from './snapshot';

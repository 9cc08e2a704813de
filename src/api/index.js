export { ApiError, isTransientError } from './ApiError';
export { fetchAllPages, REQUEST_TIMEOUT_MS, sendPublicRequest, sendRequest } from './client';
export { useApiMutation } from './useApiMutation';
export { usePagedQuery } from './usePagedQuery';

export { emitWithAcknowledgement } from './acknowledgements';
export { ApiError, isTransientError } from './ApiError';
export { fetchAllPages, sendPublicRequest, sendRequest } from './client';
export { downloadFile, uploadFile } from './transfers';
export { useApiMutation } from './useApiMutation';
export { usePagedQuery } from './usePagedQuery';
export { useThumbnailUri } from './useThumbnailUri';

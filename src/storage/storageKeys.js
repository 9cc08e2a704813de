// Every key holds the server's address and the owner's id, so that no data crosses accounts or servers.

export const SESSION_KEY = 'session';
export const PREFERENCES_KEY = 'preferences';

export const CACHE_PREFIX = 'cache|';
export const BOARD_CACHE_NAME = 'board|';
const DAY_PREFIX = 'day|';
/** Values under these prefixes are copies of the server's data, and are removed when access to it ends. */
export const SERVER_DATA_PREFIXES = [CACHE_PREFIX, DAY_PREFIX];

export const getQueueKey = (serverUrl, accountId) => `queue|${serverUrl}|${accountId}`;
export const getMemberValuesKey = (serverUrl, memberId) => `values|${serverUrl}|${memberId}`;
export const getDayKey = (serverUrl, memberId) => `${DAY_PREFIX}${serverUrl}|${memberId}`;

/** Values under these keys are evicted when storage is full. */
export const getCacheKey = (serverUrl, memberId, name) => `${CACHE_PREFIX}${serverUrl}|${memberId}|${name}`;

import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { randomUUID } from 'expo-crypto';

import { ApiError, convertToApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
export const RETRY_COUNT = 2;

/**
 * The running app's side of each request: `getServerUrl()`, `getAccountId()`, `getWorkspaceId()`,
 * `isNetworkConnected()`, `onReachabilityChange(isReachable)`, `onSessionRejected()` and the `tokenManager`.
 */
let context = null;

export function configureApiClient(newContext) {
  context = newContext;
}

// The server reads an array parameter as a repeated key, without brackets.
const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

axiosRetry(httpClient, {
  retries: RETRY_COUNT,
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
  retryCondition: (error) =>
    context.isNetworkConnected() && !axios.isCancel(error) && (error.response?.status ?? 500) >= 500,
});

async function sendWithRetries(config) {
  const { onReachabilityChange } = context;
  let response;
  try {
    response = await httpClient.request(config);
  } catch (error) {
    if (!axios.isCancel(error)) {
      onReachabilityChange(Boolean(error.response));
    }
    throw convertToApiError(error);
  }
  onReachabilityChange(true);
  if (!config.responseType && typeof response.data === 'string' && response.data !== '') {
    throw new ApiError({ code: 'unexpected_response', message: `${config.url} did not return JSON` });
  }
  return response.data;
}

/** Sends an axios request `config` without a token, and returns the response body. */
export function sendPublicRequest(config) {
  return sendWithRetries({ baseURL: context.getServerUrl(), ...config });
}

/** Calls `send({baseURL, headers})` as the signed-in member. A 401 refreshes the token; a second signs out. */
export async function runWithAccessToken(send, workspaceId = context.getWorkspaceId()) {
  const { tokenManager, getServerUrl, getAccountId, onSessionRejected } = context;
  const baseURL = getServerUrl();
  const accountId = getAccountId();
  // A request can outlast its account's session, and must not be repeated in the next account's name.
  const isTokenRejected = (error) => error.code === 'unauthorized' && getAccountId() === accountId;
  const sendWithToken = (token) => send({ baseURL, headers: { Authorization: `Bearer ${token}` } });

  const accessToken = await tokenManager.getAccessToken(workspaceId);
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!isTokenRejected(error)) {
      throw error;
    }
  }

  tokenManager.discardAccessToken(workspaceId, accessToken);
  const newAccessToken = await tokenManager.getAccessToken(workspaceId);
  try {
    return await sendWithToken(newAccessToken);
  } catch (error) {
    // Without a workspace, a member's route answers 401 although the session is valid.
    if (isTokenRejected(error) && workspaceId !== null) {
      onSessionRejected();
    }
    throw error;
  }
}

/** Sends an axios request `config` as the signed-in member. Returns the body, or rejects with an `ApiError`. */
export function sendRequest({ workspaceId, idempotencyKey, ...config }) {
  const isWrite = Boolean(config.method) && config.method !== 'GET';
  const key = isWrite && idempotencyKey === undefined ? randomUUID() : idempotencyKey;
  const send = ({ baseURL, headers }) =>
    sendWithRetries({
      ...config,
      baseURL,
      headers: { ...config.headers, ...headers, ...(key && { 'Idempotency-Key': key }) },
    });
  return runWithAccessToken(send, workspaceId);
}

/** Follows `nextCursor` to the end of a list, and returns all items. */
export async function fetchAllPages(config) {
  const items = [];
  let cursor;
  do {
    const page = await sendRequest({ ...config, params: { ...config.params, limit: 200, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

import { ApiError } from './ApiError';
import { sendPublicRequest } from './client';

const REFRESH_TOKEN_KEY = 'refreshToken';

/**
 * Holds the account's refresh token in secure storage, and one access token per workspace in memory.
 * Refreshes run one at a time, because each one rotates the refresh token.
 */
export function createTokenManager({ secureStorage, onSessionRejected, onWorkspaceUnavailable }) {
  // Replaced at sign-in and sign-out, so that a late refresh cannot store the previous account's tokens.
  let accessTokenPromises = new Map();
  let resolvedAccessTokens = new Map();
  let lastRefresh = Promise.resolve();

  function resetAccessTokens() {
    accessTokenPromises = new Map();
    resolvedAccessTokens = new Map();
  }

  /** @returns {Promise<import('./schema').components['schemas']['TokenPair']>} */
  async function requestTokens(workspaceId) {
    const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
    if (!refreshToken) {
      throw new ApiError({ code: 'unauthorized', status: 401, message: 'No refresh token is stored' });
    }
    return sendPublicRequest({ method: 'POST', url: '/auth/refresh', data: { refreshToken, workspaceId } });
  }

  async function refreshAccessToken(workspaceId, promises) {
    const assertSameSession = () => {
      if (promises !== accessTokenPromises) {
        throw new ApiError({ code: 'cancelled', message: 'The session ended during a token refresh' });
      }
    };
    try {
      assertSameSession();
      const tokens = await requestTokens(workspaceId);
      assertSameSession();
      await secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken);
      resolvedAccessTokens.set(workspaceId, tokens.accessToken);
      return tokens.accessToken;
    } catch (error) {
      promises.delete(workspaceId);
      assertSameSession();
      if (error.code === 'unauthorized') {
        onSessionRejected();
      } else if (error.code === 'workspace_unavailable') {
        onWorkspaceUnavailable(workspaceId);
      }
      throw error;
    }
  }

  return {
    /** Simultaneous callers share one refresh. `workspaceId` is null for an account with no workspace. */
    getAccessToken(workspaceId) {
      const promises = accessTokenPromises;
      if (!promises.has(workspaceId)) {
        const refresh = lastRefresh.then(() => refreshAccessToken(workspaceId, promises));
        promises.set(workspaceId, refresh);
        lastRefresh = refresh.catch(() => {});
      }
      return promises.get(workspaceId);
    },

    /** Forgets `rejectedToken`, unless another caller has already replaced it. */
    discardAccessToken(workspaceId, rejectedToken) {
      if (resolvedAccessTokens.get(workspaceId) === rejectedToken) {
        resolvedAccessTokens.delete(workspaceId);
        accessTokenPromises.delete(workspaceId);
      }
    },

    async storeTokens({ accessToken, refreshToken }, workspaceId) {
      resetAccessTokens();
      accessTokenPromises.set(workspaceId, Promise.resolve(accessToken));
      resolvedAccessTokens.set(workspaceId, accessToken);
      await secureStorage.setItem(REFRESH_TOKEN_KEY, refreshToken);
    },

    /** Returns the refresh token that was stored, if any. */
    async clearTokens() {
      resetAccessTokens();
      const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
      await secureStorage.removeItem(REFRESH_TOKEN_KEY);
      return refreshToken;
    },
  };
}

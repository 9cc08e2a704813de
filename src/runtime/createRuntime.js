import { configureApiClient, sendPublicRequest } from '../api/client';
import { createTokenManager } from '../api/tokenManager';
import { followStoreLanguage } from '../i18n';
import { createPersistence } from '../storage/persistence';
import { readValue, removeValue, removeValues } from '../storage/storage';
import {
  getMemberValuesKey,
  getQueueKey,
  PREFERENCES_KEY,
  SERVER_DATA_PREFIXES,
  SESSION_KEY,
} from '../storage/storageKeys';
import { readAccountState } from '../storage/storedState';
import { deviceChanged, membershipEnded, preferencesChanged, sessionClosed, sessionOpened } from '../store';
import { createStore } from '../store/createStore';
import { createSyncEngine } from '../sync/syncEngine';

/** Wires the store, storage, API client and sync engine together, and opens and closes the session. */
export function createRuntime(services) {
  const store = createStore();
  const persistence = createPersistence(store);
  const syncEngine = createSyncEngine({ store, persistence });
  const getAccountId = () => store.getState().session.accountId;
  const onSessionRejected = () => getAccountId() && closeSession({ wasRejected: true });
  const tokenManager = createTokenManager({
    secureStorage: services.secureStorage,
    onSessionRejected,
    onWorkspaceUnavailable: (workspaceId) => store.dispatch(membershipEnded(workspaceId)),
  });
  const getServerUrl = () => store.getState().session.serverUrl ?? services.defaultServerUrl;
  let stopFunctions = [];
  let isStopped = false;

  async function openSession(session) {
    store.dispatch(sessionOpened({ session, accountState: await readAccountState(session) }));
  }

  /** The queue and drafts stay in storage for the account's next sign-in; cached data is removed. */
  async function closeSession({ wasRejected }) {
    const refreshToken = await tokenManager.clearTokens();
    await persistence.flush().catch(() => {});
    store.dispatch(sessionClosed({ wasRejected }));
    // A write that is still running would otherwise put cached data back.
    await persistence.flush().catch(() => {});
    await Promise.all(SERVER_DATA_PREFIXES.map(removeValues));
    // Not awaited: invalidating the push token needs a network, and sign-out must not wait for one.
    Promise.allSettled([services.fileSystem.clearDownloads(), services.pushGateway.unregister()]);
    return refreshToken;
  }

  return {
    services,
    store,
    tokenManager,
    getServerUrl,
    catchUp: syncEngine.catchUp,
    flushStorage: persistence.flush,

    async start() {
      isStopped = false;
      configureApiClient({
        tokenManager,
        getServerUrl,
        getAccountId,
        onSessionRejected,
        getWorkspaceId: () => store.getState().session.workspaceId,
        isNetworkConnected: () => store.getState().device.isNetworkConnected,
        onReachabilityChange: (isServerReachable) => store.dispatch(deviceChanged({ isServerReachable })),
      });
      const [preferences, session] = await Promise.all([readValue(PREFERENCES_KEY), readValue(SESSION_KEY)]);
      store.dispatch(preferencesChanged(preferences));
      if (session) {
        await openSession(session);
      }
      // `stop` may have been called while storage was read, and nothing would then clear the engine's timers.
      if (!isStopped) {
        stopFunctions = [followStoreLanguage(store), persistence.start(), syncEngine.start()];
      }
    },

    stop() {
      isStopped = true;
      stopFunctions.forEach((stop) => stop());
    },

    /** @param {import('../api/schema').components['schemas']['LoginRequest']} credentials */
    async signIn(credentials) {
      const serverUrl = getServerUrl();
      /** @type {import('../api/schema').components['schemas']['LoginResponse']} */
      const response = await sendPublicRequest({ method: 'POST', url: '/auth/login', data: credentials });
      const { accountId, workspaces: memberships } = response;
      await tokenManager.storeTokens(response, memberships.length === 1 ? memberships[0].id : null);
      await openSession({ serverUrl, email: credentials.email, accountId, memberships, workspaceId: null });
    },

    /** Closes `session` after its account was deleted, and removes the queue and drafts that it stored. */
    async forgetAccount({ serverUrl, accountId, memberships }) {
      await closeSession({ wasRejected: false });
      const valueKeys = memberships.map(({ memberId }) => getMemberValuesKey(serverUrl, memberId));
      await Promise.all([getQueueKey(serverUrl, accountId), ...valueKeys].map(removeValue));
    },

    async signOut() {
      const refreshToken = await closeSession({ wasRejected: false });
      // Offline, the token cannot be revoked; it is deleted from the phone and expires on the server.
      await sendPublicRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } }).catch(
        () => {},
      );
    },
  };
}

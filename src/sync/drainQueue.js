import { isTransientError } from '../api/ApiError';
import { sendRequest } from '../api/client';
import { updateSnapshot } from './fetches';
import { MUTATION_DEFINITIONS } from './mutations';
import { mutationRejected, mutationSaved } from './queueSlice';

/** Returns `{response}` if the change is saved, or `{error}`. */
async function sendMutation({ id, type, payload, workspaceId }) {
  const request = MUTATION_DEFINITIONS[type].buildRequest(payload);
  try {
    return { response: await sendRequest({ ...request, workspaceId, idempotencyKey: id }) };
  } catch (error) {
    const isAlreadyDeleted = request.method === 'DELETE' && error.code === 'not_found';
    return isAlreadyDeleted ? {} : { error };
  }
}

const saveMutation = (mutation, response) => (dispatch) => {
  const definition = MUTATION_DEFINITIONS[mutation.type];
  dispatch(
    updateSnapshot(mutation.workspaceId, (snapshot) => {
      definition.apply(snapshot, mutation.payload, mutation);
      if (response) {
        definition.storeResponse?.(snapshot, response, mutation);
      }
    }),
  );
  dispatch(mutationSaved({ mutation, updatedAt: response?.updatedAt }));
};

const rejectMutation = (mutation, error) => (dispatch) => {
  const definition = MUTATION_DEFINITIONS[mutation.type];
  // A 404 with `fields` is about a record that the change refers to, not the one that it writes.
  const isRecordMissing = error.code === 'not_found' && Object.keys(error.fields).length === 0;
  dispatch(
    updateSnapshot(mutation.workspaceId, (snapshot) => {
      if (error.serverRecord) {
        definition.storeResponse?.(snapshot, error.serverRecord, mutation);
      } else if (isRecordMissing) {
        definition.removeRecord?.(snapshot, mutation.payload);
      }
    }),
  );
  dispatch(
    definition.isAutomatic
      ? mutationSaved({ mutation })
      : mutationRejected({ mutation, errorCode: error.code }),
  );
};

function shouldStayQueued(error) {
  return !error.status || isTransientError(error) || error.code === 'workspace_unavailable';
}

/**
 * Sends the queued changes of all workspaces in order. A change that fails for now holds back only the
 * changes that depend on it. Resolves to true if nothing is left to retry.
 */
export async function drainQueue({ store, persistence, canConnect }) {
  const { accountId } = store.getState().session;
  const heldIds = new Set();
  const heldRecordKeys = new Set();

  function findNextMutation() {
    const { queue, session } = store.getState();
    const isSendable = ({ id, workspaceId }) =>
      !heldIds.has(id) && session.memberships.some((membership) => membership.id === workspaceId);
    return session.accountId === accountId ? queue.mutations.find(isSendable) : undefined;
  }

  function holdMutation(mutation) {
    heldIds.add(mutation.id);
    heldRecordKeys.add(mutation.recordKey);
  }

  for (let mutation = findNextMutation(); mutation; mutation = findNextMutation()) {
    const dependencyKeys = MUTATION_DEFINITIONS[mutation.type].getDependencyKeys?.(mutation.payload) ?? [];
    if ([mutation.recordKey, ...dependencyKeys].some((key) => heldRecordKeys.has(key))) {
      holdMutation(mutation);
      continue;
    }
    if (!canConnect()) {
      return false;
    }
    // If storage is failing, the server is the only place left that can keep the change.
    await persistence.flush().catch(() => {});
    if (findNextMutation() !== mutation) {
      continue;
    }
    const { response, error } = await sendMutation(mutation);

    if (store.getState().session.accountId !== accountId) {
      return true;
    } else if (!error) {
      store.dispatch(saveMutation(mutation, response));
    } else if (error.code === 'offline') {
      return false;
    } else if (shouldStayQueued(error)) {
      holdMutation(mutation);
    } else {
      store.dispatch(rejectMutation(mutation, error));
    }
  }
  return heldIds.size === 0;
}

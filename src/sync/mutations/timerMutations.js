import { calculateMinutes } from '../../domain/minutes';
import { storeRecord } from '../snapshot';
import { buildVersionedBody } from './buildVersionedBody';
import { getTaskKey } from './taskMutations';

const getEntryKey = ({ entryId }) => `entry:${entryId}`;

/** Sets an entry's ends, and moves its task's total by the difference in minutes. */
function setEntryInterval(snapshot, entry, startedAt, stoppedAt) {
  const minutes = stoppedAt ? calculateMinutes(Date.parse(startedAt), Date.parse(stoppedAt)) : 0;
  if (snapshot.tasks[entry.taskId]) {
    snapshot.tasks[entry.taskId].loggedMinutes += minutes - entry.minutes;
  }
  Object.assign(entry, { startedAt, stoppedAt, minutes });
}

function storeEntry(snapshot, { stoppedEntry, ...entry }) {
  storeRecord(snapshot.timeEntries, entry);
  if (stoppedEntry) {
    storeRecord(snapshot.timeEntries, stoppedEntry);
  }
}

function removeEntry(snapshot, { entryId }) {
  const entry = snapshot.timeEntries[entryId];
  if (entry) {
    setEntryInterval(snapshot, entry, entry.startedAt, null);
    delete snapshot.timeEntries[entryId];
  }
}

export const timerMutations = {
  /** Starts the timer, or logs past time if the payload has `stoppedAt`. */
  createEntry: {
    getRecordKey: getEntryKey,
    getDependencyKeys: (payload) => [getTaskKey(payload)],
    apply(
      snapshot,
      { entryId, taskId, taskTitle, startedAt, stoppedAt = null, billable = true },
      { memberId },
    ) {
      if (snapshot.timeEntries[entryId]) {
        return;
      }
      const entry = { id: entryId, taskId, taskTitle, memberId, minutes: 0, billable, billed: false };
      snapshot.timeEntries[entryId] = { ...entry, correctedById: null, updatedAt: null, canEdit: true };
      setEntryInterval(snapshot, snapshot.timeEntries[entryId], startedAt, stoppedAt);
    },
    /** The body is a {@link import('../../api/schema').components['schemas']['TimeEntryCreate']}. */
    buildRequest: ({ entryId, taskId, startedAt, stoppedAt, billable }) => ({
      method: 'POST',
      url: '/time-entries',
      data: { id: entryId, taskId, startedAt, stoppedAt, billable },
    }),
    storeResponse: storeEntry,
  },

  stopEntry: {
    getRecordKey: getEntryKey,
    apply(snapshot, { entryId, stoppedAt }) {
      const entry = snapshot.timeEntries[entryId];
      if (entry && (!entry.stoppedAt || Date.parse(stoppedAt) < Date.parse(entry.stoppedAt))) {
        setEntryInterval(snapshot, entry, entry.startedAt, stoppedAt);
      }
    },
    /** The body is a {@link import('../../api/schema').components['schemas']['TimeEntryStop']}. */
    buildRequest: ({ entryId, stoppedAt }) => ({
      method: 'POST',
      url: `/time-entries/${entryId}/stop`,
      data: { stoppedAt },
    }),
    storeResponse: storeEntry,
    removeRecord: removeEntry,
  },

  /** `fields` with `updatedAt` is a {@link import('../../api/schema').components['schemas']['TimeEntryUpdate']}. */
  updateEntry: {
    getRecordKey: getEntryKey,
    apply(snapshot, { entryId, fields }) {
      const entry = snapshot.timeEntries[entryId];
      if (entry) {
        const { startedAt, stoppedAt, billable } = { ...entry, ...fields };
        setEntryInterval(snapshot, entry, startedAt, stoppedAt);
        entry.billable = billable;
      }
    },
    buildRequest: (payload) => ({
      method: 'PATCH',
      url: `/time-entries/${payload.entryId}`,
      data: buildVersionedBody(payload),
    }),
    storeResponse: storeEntry,
    removeRecord: removeEntry,
    findRecord: (snapshot, { entryId }) => snapshot.timeEntries[entryId],
  },

  deleteEntry: {
    getRecordKey: getEntryKey,
    apply: removeEntry,
    buildRequest: ({ entryId }) => ({ method: 'DELETE', url: `/time-entries/${entryId}` }),
  },
};

import { shallowEqual } from 'react-redux';

import { serializeRuns } from '../lib/serializeRuns';
import { deviceChanged } from '../store/deviceSlice';
import { removeValue, writeEssentialValue, writeValue } from './storage';
import { CACHE_PREFIX } from './storageKeys';
import { listStoredValues } from './storedState';

/** Records are immutable, so comparing references two levels deep finds every change. */
function isSameValue(first, second) {
  const keys = Object.keys(second);
  return (
    Object.keys(first).length === keys.length && keys.every((key) => shallowEqual(first[key], second[key]))
  );
}

/** Writes the changed parts of `store` to storage. `flush` resolves once the current state is stored. */
export function createPersistence(store) {
  const writtenValues = new Map();

  async function writeChangedValues() {
    const storedValues = listStoredValues(store.getState());
    for (const { key, value, isEssential } of storedValues) {
      if (!writtenValues.has(key) || !isSameValue(writtenValues.get(key), value)) {
        // A cached value that does not fit is dropped, so that its outdated version is never shown.
        await (isEssential
          ? writeEssentialValue(key, value)
          : writeValue(key, value).catch(() => removeValue(key)));
      }
      // Also for an equal value, so that its next comparison is one of references.
      writtenValues.set(key, value);
    }

    const currentKeys = new Set(storedValues.map(({ key }) => key));
    for (const key of [...writtenValues.keys()].filter((writtenKey) => !currentKeys.has(writtenKey))) {
      writtenValues.delete(key);
      if (key.startsWith(CACHE_PREFIX)) {
        await removeValue(key);
      }
    }
  }

  const flush = serializeRuns(writeChangedValues);

  function flushInBackground() {
    const reportStatus = (isStorageFailing) => {
      if (store.getState().device.isStorageFailing !== isStorageFailing) {
        store.dispatch(deviceChanged({ isStorageFailing }));
      }
    };
    flush().then(
      () => reportStatus(false),
      () => reportStatus(true),
    );
  }

  return {
    flush,

    /** Call right after the state was read from storage. Returns the function that stops writing. */
    start() {
      listStoredValues(store.getState())
        .filter(({ isEssential }) => !isEssential)
        .forEach(({ key, value }) => writtenValues.set(key, value));
      return store.subscribe(flushInBackground);
    },
  };
}

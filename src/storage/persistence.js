import { shallowEqual } from 'react-redux';

import { serializeRuns } from '../lib/serializeRuns';
import { deviceChanged } from '../store/deviceSlice';
import { removeValue, writeEssentialValue, writeValue } from './storage';
import { SERVER_DATA_PREFIXES } from './storageKeys';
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

  async function writeIfChanged({ key, value, isEssential }) {
    if (!writtenValues.has(key) || !isSameValue(writtenValues.get(key), value)) {
      // A cached value that does not fit is dropped, so that its outdated version is never shown.
      await (isEssential
        ? writeEssentialValue(key, value)
        : writeValue(key, value).catch(() => removeValue(key)));
    }
    // Also for an equal value, so that its next comparison is one of references.
    writtenValues.set(key, value);
  }

  async function removeValuesExcept(currentKeys) {
    for (const key of [...writtenValues.keys()].filter((writtenKey) => !currentKeys.has(writtenKey))) {
      writtenValues.delete(key);
      if (SERVER_DATA_PREFIXES.some((prefix) => key.startsWith(prefix))) {
        await removeValue(key);
      }
    }
  }

  /** One value that fails does not keep the others, such as the queue, from being written. */
  async function writeChangedValues() {
    const storedValues = listStoredValues(store.getState());
    const errors = [];
    for (const storedValue of storedValues) {
      await writeIfChanged(storedValue).catch((error) => errors.push(error));
    }
    await removeValuesExcept(new Set(storedValues.map(({ key }) => key)));
    if (errors.length > 0) {
      throw errors[0];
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

import AsyncStorage from '@react-native-async-storage/async-storage';

import { BOARD_CACHE_NAME, CACHE_PREFIX } from './storageKeys';

/** Stored with every value. A change of format raises it and adds a migration to `readValue`. */
const FORMAT_VERSION = 1;
// Android accepts a larger value, but cannot read back more than 2 MB.
const MAX_VALUE_BYTES = 1_900_000;

function serializeValue(key, data) {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  // A UTF-16 code unit is at most three bytes of UTF-8.
  if (text.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new RangeError(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return text;
}

export async function readValue(key) {
  const text = await AsyncStorage.getItem(key);
  return text === null ? undefined : JSON.parse(text).data;
}

export async function listKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function removeValue(key) {
  return AsyncStorage.removeItem(key);
}

export async function removeValues(prefix) {
  await AsyncStorage.multiRemove(await listKeys(prefix));
}

/** Rejects if the value is too large or storage is full. */
export async function writeValue(key, data) {
  await AsyncStorage.setItem(key, serializeValue(key, data));
}

/** Writes a value that cannot be fetched again, evicting cached values one by one until it fits. */
export async function writeEssentialValue(key, data) {
  const text = serializeValue(key, data);
  try {
    await AsyncStorage.setItem(key, text);
  } catch (error) {
    const cacheKeys = await listKeys(CACHE_PREFIX);
    // Boards go first: they are large, and no screen works offline without the small directory.
    const evictedKey = cacheKeys.find((cacheKey) => cacheKey.includes(BOARD_CACHE_NAME)) ?? cacheKeys[0];
    if (!evictedKey) {
      throw error;
    }
    await removeValue(evictedKey);
    await writeEssentialValue(key, data);
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage';

/** The format of every stored value. Raising it needs a migration in `decodeValue`. */
const FORMAT_VERSION = 1;

/** `code` is `storage_unavailable` (a failed read or write) or `storage_corrupt`. */
class StorageError extends Error {
  constructor(code, cause) {
    super(`${code}: ${cause.message}`, { cause });
    this.code = code;
  }
}

function throwUnavailable(cause) {
  throw new StorageError('storage_unavailable', cause);
}

function decodeValue(text) {
  try {
    const { version, data } = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
      throw new Error(`format version is ${version}, expected ${FORMAT_VERSION}`);
    }
    return data;
  } catch (cause) {
    throw new StorageError('storage_corrupt', cause);
  }
}

/** Returns the key of a value that belongs to one account. */
export function getAccountKey(userId, name = '') {
  return `account:${userId}:${name}`;
}

/** Returns the values of keys in order, with undefined for an absent key. */
export async function readValues(keys) {
  const textsByKey = new Map(await AsyncStorage.multiGet(keys).catch(throwUnavailable));
  return keys.map((key) =>
    textsByKey.get(key) === null ? undefined : decodeValue(textsByKey.get(key)),
  );
}

export async function readValue(key) {
  const text = await AsyncStorage.getItem(key).catch(throwUnavailable);
  return text === null ? undefined : decodeValue(text);
}

/** @param {[string, unknown][]} entries */
export async function writeValues(entries) {
  if (entries.length > 0) {
    const pairs = entries.map(([key, data]) => [
      key,
      JSON.stringify({ version: FORMAT_VERSION, data }),
    ]);
    await AsyncStorage.multiSet(pairs).catch(throwUnavailable);
  }
}

export function writeValue(key, value) {
  return writeValues([[key, value]]);
}

export async function listKeys(prefix) {
  const keys = await AsyncStorage.getAllKeys().catch(throwUnavailable);
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeys(prefix) {
  const keys = await listKeys(prefix);
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys).catch(throwUnavailable);
  }
}

/** Moves a value's text, undecoded, to another key. */
export async function moveValue(sourceKey, targetKey) {
  try {
    await AsyncStorage.setItem(targetKey, await AsyncStorage.getItem(sourceKey));
    await AsyncStorage.removeItem(sourceKey);
  } catch (cause) {
    throwUnavailable(cause);
  }
}

/** Reads a value that the user can enter again, treating a corrupt one as absent. */
export function readReplaceableValue(key) {
  return readValue(key).catch((error) => {
    if (error.code !== 'storage_corrupt') {
      throw error;
    }
  });
}

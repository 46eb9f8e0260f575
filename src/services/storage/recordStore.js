import { StorageError } from './StorageError';

const FORMAT_VERSION = 1;

function encodeRecord(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function decodeRecord(key, json) {
  try {
    const { version, data } = JSON.parse(json);
    if (version !== FORMAT_VERSION) {
      throw new RangeError(`version=${version} is not FORMAT_VERSION=${FORMAT_VERSION}`);
    }
    return data;
  } catch (error) {
    throw new StorageError('decode', [key], error);
  }
}

async function runOperation(operation, keys, callStorage) {
  // AsyncStorage rejects an empty batch.
  if (keys.length === 0) {
    return [];
  }
  try {
    return await callStorage(keys);
  } catch (error) {
    throw new StorageError(operation, keys, error);
  }
}

/** Stores named, versioned JSON records in `storage` (AsyncStorage) under one key prefix. */
export function createRecordStore(storage, prefix) {
  const getKey = (name) => `${prefix}${name}`;
  let isErased = false;

  async function readRecords(names) {
    const pairs = await runOperation('read', names.map(getKey), (keys) => storage.multiGet(keys));
    return pairs.map(([key, json]) => (json ? decodeRecord(key, json) : null));
  }

  async function writeRecords(entries) {
    // A write that was queued before eraseRecords() must not restore data.
    if (isErased) {
      return;
    }
    const pairs = entries.map(([name, data]) => [getKey(name), encodeRecord(data)]);
    const keys = pairs.map(([key]) => key);
    await runOperation('write', keys, () => storage.multiSet(pairs));
  }

  async function removeRecords(names) {
    await runOperation('write', names.map(getKey), (keys) => storage.multiRemove(keys));
  }

  async function listNames(namePrefix = '') {
    const keyPrefix = getKey(namePrefix);
    const keys = await runOperation('read', [keyPrefix], () => storage.getAllKeys());
    return keys.filter((key) => key.startsWith(keyPrefix)).map((key) => key.slice(prefix.length));
  }

  async function eraseRecords() {
    isErased = true;
    try {
      await removeRecords(await listNames());
    } catch (error) {
      isErased = false;
      throw error;
    }
  }

  return { readRecords, writeRecords, removeRecords, listNames, eraseRecords };
}

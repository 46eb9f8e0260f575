import { StorageError } from './StorageError';

const FORMAT_VERSION = 1;
// Android writes a value above 2 MB but cannot read it. A UTF-16 code unit takes at most 3 bytes.
const MAX_JSON_LENGTH = 660_000;

function encodeRecord(data) {
  const json = JSON.stringify({ version: FORMAT_VERSION, data });
  if (json.length > MAX_JSON_LENGTH) {
    throw new RangeError(`length=${json.length} exceeds MAX_JSON_LENGTH=${MAX_JSON_LENGTH}`);
  }
  return json;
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
    const keys = entries.map(([name]) => getKey(name));
    await runOperation('write', keys, () =>
      storage.multiSet(entries.map(([name, data]) => [getKey(name), encodeRecord(data)])),
    );
  }

  /** Copies the stored string of `name`, without decoding it, to `backup:<name>`. */
  async function backUpRecord(name) {
    const json = await runOperation('read', [getKey(name)], ([key]) => storage.getItem(key));
    await runOperation('write', [getKey(`backup:${name}`)], ([key]) => storage.setItem(key, json));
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
    await removeRecords(await listNames());
  }

  return { readRecords, writeRecords, backUpRecord, removeRecords, listNames, eraseRecords };
}

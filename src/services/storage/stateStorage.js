import { StorageError } from './StorageError';

/**
 * Wraps `storage` for redux-persist, which neither retries a failed write nor reports it from
 * `flush()`. `onWriteFailure` receives the `StorageError`.
 */
export function createStateStorage(storage, onWriteFailure) {
  let lastWrite = null;

  function writeState(key, json) {
    const promise = storage.setItem(key, json).catch((cause) => {
      throw new StorageError('write', [key], cause);
    });
    lastWrite = { key, json, promise };
    return promise;
  }

  /** Resolves once the last state is stored. A failed write is retried once. */
  async function confirmLastWrite() {
    await lastWrite?.promise.catch(() => writeState(lastWrite.key, lastWrite.json));
  }

  return { setItem: (key, json) => writeState(key, json).catch(onWriteFailure), confirmLastWrite };
}

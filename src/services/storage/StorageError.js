export class StorageError extends Error {
  /** @param {'read' | 'decode' | 'write'} operation */
  constructor(operation, keys, cause) {
    super(`Storage operation=${operation} failed for keys=${keys.join(',')}`, { cause });
    this.name = 'StorageError';
    this.operation = operation;
  }
}

/** Returns whether `error` reports a stored value that no retry can read. */
export function isDecodeError(error) {
  return error instanceof StorageError && error.operation === 'decode';
}

/** Resolves to the result of `promise`, or to null when it meets an undecodable record. */
export async function catchDecodeError(promise) {
  try {
    return await promise;
  } catch (error) {
    if (isDecodeError(error)) {
      return null;
    }
    throw error;
  }
}

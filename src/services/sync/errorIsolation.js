import { StorageError } from '../storage/StorageError';

// One item can cause either of these on every attempt while all other items succeed.
function isItemError(error) {
  return error.status === 500 || (error instanceof StorageError && error.operation === 'read');
}

/**
 * Awaits `processItem` for each of `items` in order. A 500 or a failed read is thrown only after
 * the remaining items have been processed; any other error is thrown at once.
 */
export async function processIndependently(items, processItem) {
  let deferredError = null;
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      if (!isItemError(error)) {
        throw error;
      }
      deferredError ??= error;
    }
  }
  if (deferredError) {
    throw deferredError;
  }
}

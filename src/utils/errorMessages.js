import i18n from '../i18n';
import { ApiError } from '../services/api/ApiError';
import { StorageError } from '../services/storage/StorageError';

/** Returns the translation key that tells the player what happened and what to do. */
export function getErrorMessageKey(error) {
  if (error instanceof StorageError) {
    return error.operation === 'write' ? 'errors.storage_write' : 'errors.storage_read';
  }
  const key = `errors.${error.code}`;
  return error instanceof ApiError && i18n.exists(key) ? key : 'errors.unknown';
}

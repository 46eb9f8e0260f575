import { ApiError } from '../../../services/api/ApiError';
import { toastShown } from '../../slices/toastsSlice';
import { receiptSettled, selectPendingReceipts, unlocksReceived } from '../../slices/unlocksSlice';

const REFUSAL_CODES = ['receipt_invalid', 'validation_error'];

/** Sends every pending receipt. One that cannot be verified yet stays pending. */
export function uploadReceipts() {
  return async (dispatch, getState, { api }) => {
    for (const receipt of selectPendingReceipts(getState())) {
      try {
        dispatch(unlocksReceived(await api.verifyReceipt(receipt)));
        dispatch(receiptSettled(receipt));
      } catch (error) {
        if (REFUSAL_CODES.includes(error.code)) {
          dispatch(receiptSettled(receipt));
          dispatch(toastShown({ messageKey: 'unlock.refused', tone: 'danger' }));
        } else if (!(error instanceof ApiError) || error.status === null) {
          throw error;
        }
      }
    }
  };
}

export function downloadUnlocks() {
  return async (dispatch, getState, { api }) => {
    dispatch(unlocksReceived(await api.listUnlocks()));
  };
}

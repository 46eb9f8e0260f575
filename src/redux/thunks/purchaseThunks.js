import { receiptAdded, selectIsBoardUnlocked, selectPendingReceipts } from '../slices/unlocksSlice';
import { listProductBoards } from '../../game/boards';
import { requestFullSync } from './sync/syncThunks';

/** Stores `receipts`, has sync verify them, and resolves to 'verified', 'pending' or 'refused'. */
function redeemReceipts(receipts, source) {
  return async (dispatch, getState, { flushState }) => {
    receipts.forEach((receipt) => dispatch(receiptAdded({ ...receipt, source })));
    // After a failed write the receipts stay pending in memory, and the sync pass writes them again.
    await Promise.allSettled([flushState()]);
    await dispatch(requestFullSync());

    const boards = receipts.flatMap(({ productId }) => listProductBoards(productId));
    if (boards.every(({ id }) => selectIsBoardUnlocked(getState(), id))) {
      return 'verified';
    }
    return selectPendingReceipts(getState()).length > 0 ? 'pending' : 'refused';
  };
}

/** Resolves to 'purchased', 'cancelled', 'pending' or 'refused'. */
export function purchaseProduct(productId) {
  return async (dispatch, getState, { billing }) => {
    const { status, receipt } = await billing.purchase(productId);
    if (status === 'cancelled') {
      return 'cancelled';
    }
    const result = await dispatch(redeemReceipts([receipt], 'purchase'));
    return result === 'verified' ? 'purchased' : result;
  };
}

/** Resolves to 'restored', 'nothing_to_restore', 'pending' or 'refused'. */
export function restorePurchases() {
  return async (dispatch, getState, { billing }) => {
    const receipts = await billing.restore();
    if (receipts.length === 0) {
      return 'nothing_to_restore';
    }
    const result = await dispatch(redeemReceipts(receipts, 'restore'));
    return result === 'verified' ? 'restored' : result;
  };
}

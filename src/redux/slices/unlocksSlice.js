import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_BOARD_ID, getBoard } from '../../game/boards';
import { signedIn, signedOut, signInReverted } from './accountSlice';
import { selectSettings } from './settingsSlice';

const initialState = {
  boardIds: [],
  // `{ platform, productId, receipt, source }` that the server has neither accepted nor refused.
  pendingReceipts: [],
};

const omitReceipt = (receipts, { receipt }) => receipts.filter((item) => item.receipt !== receipt);

const unlocksSlice = createSlice({
  name: 'unlocks',
  initialState,
  reducers: {
    unlocksReceived(state, action) {
      state.boardIds = action.payload.unlocks.map(({ boardId }) => boardId);
    },
    receiptAdded(state, action) {
      state.pendingReceipts = [
        ...omitReceipt(state.pendingReceipts, action.payload),
        action.payload,
      ];
    },
    receiptSettled(state, action) {
      state.pendingReceipts = omitReceipt(state.pendingReceipts, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
    builder.addCase(signedIn, (state, action) =>
      action.payload.hasNewJournal ? initialState : state,
    );
    builder.addCase(signInReverted, (state, action) => action.payload.unlocks);
  },
  selectors: {
    selectPendingReceipts: (unlocks) => unlocks.pendingReceipts,
    selectIsBoardUnlocked: (unlocks, boardId) =>
      getBoard(boardId).isFree || unlocks.boardIds.includes(boardId),
  },
});

export const { unlocksReceived, receiptAdded, receiptSettled } = unlocksSlice.actions;
export const { selectPendingReceipts, selectIsBoardUnlocked } = unlocksSlice.selectors;

/** Selects the board on which new journeys start: the chosen one, unless it is locked. */
export function selectCurrentBoardId(state) {
  const { boardId } = selectSettings(state);
  return boardId && selectIsBoardUnlocked(state, boardId) ? boardId : DEFAULT_BOARD_ID;
}

export default unlocksSlice;

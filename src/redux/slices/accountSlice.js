import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // 'signed_out', 'signed_in', or 'expired' after the server rejected the token.
  status: 'signed_out',
  // Null for a guest whose account has not been created on the server yet.
  user: null,
  journalId: null,
  // `{ journalId, userId, pendingReceipts }` of expired accounts that another account has replaced.
  retainedJournals: [],
  unsyncedProfile: {},
  isDeletionPending: false,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn(state, action) {
      const { user, journalId, hasNewJournal, pendingReceipts } = action.payload;
      if (state.journalId && hasNewJournal) {
        state.retainedJournals.push({
          journalId: state.journalId,
          userId: state.user.id,
          pendingReceipts,
        });
        state.unsyncedProfile = {};
      }
      Object.assign(state, { status: 'signed_in', user, journalId });
    },
    signInReverted: (state, action) => action.payload.account,
    signedOut: ({ retainedJournals, isDeletionPending }) => ({
      ...initialState,
      retainedJournals,
      isDeletionPending,
    }),
    tokenRejected(state) {
      if (state.status === 'signed_in') {
        state.status = 'expired';
      }
    },
    retainedJournalErased(state, action) {
      state.retainedJournals = state.retainedJournals.filter(
        ({ journalId }) => journalId !== action.payload,
      );
    },
    profileEdited(state, action) {
      Object.assign(state.unsyncedProfile, action.payload);
    },
    profileReceived(state, action) {
      state.user = action.payload;
    },
    profileUploaded(state, action) {
      for (const [field, value] of Object.entries(action.payload)) {
        if (state.unsyncedProfile[field] === value) {
          delete state.unsyncedProfile[field];
        }
      }
    },
    deletionPendingChanged(state, action) {
      state.isDeletionPending = action.payload;
    },
  },
  selectors: {
    selectAccount: (account) => account,
    selectIsSignedIn: (account) => account.status === 'signed_in',
    selectUserId: (account) => account.user?.id,
    selectIsGuest: (account) => account.user?.isGuest ?? true,
    selectDisplayName: (account) =>
      account.unsyncedProfile.displayName ?? account.user?.displayName ?? '',
  },
});

export const {
  signedIn,
  signInReverted,
  signedOut,
  tokenRejected,
  retainedJournalErased,
  profileEdited,
  profileReceived,
  profileUploaded,
  deletionPendingChanged,
} = accountSlice.actions;
export const { selectAccount, selectIsSignedIn, selectUserId, selectIsGuest, selectDisplayName } =
  accountSlice.selectors;
export default accountSlice;

import { createSlice } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    // 'idle', 'syncing', or 'failed' while a retry is scheduled.
    status: 'idle',
    isDownloadDue: false,
  },
  reducers: {
    connectionChanged(state, action) {
      state.isOnline = action.payload;
    },
    downloadRequested(state) {
      state.isDownloadDue = true;
    },
    syncStarted(state) {
      state.status = state.status === 'failed' ? 'failed' : 'syncing';
      state.isDownloadDue = false;
    },
    syncSucceeded(state) {
      state.status = 'idle';
    },
    syncPaused(state) {
      state.status = 'idle';
    },
    syncFailed(state) {
      state.status = 'failed';
      state.isDownloadDue = true;
    },
  },
  selectors: {
    selectIsOnline: (sync) => sync.isOnline,
    selectSyncStatus: (sync) => sync.status,
    selectIsServerReachable: (sync) => sync.isOnline && sync.status !== 'failed',
  },
});

export const {
  connectionChanged,
  downloadRequested,
  syncStarted,
  syncSucceeded,
  syncPaused,
  syncFailed,
} = syncSlice.actions;
export const { selectIsOnline, selectSyncStatus, selectIsServerReachable } = syncSlice.selectors;
export default syncSlice;

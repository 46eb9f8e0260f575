import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './accountSlice';

const initialState = {
  language: null,
  hasConfirmedLanguage: false,
  // The layout direction for which the app has already reloaded, which prevents a reload loop.
  reloadedDirection: null,
  boardId: null,
  isVoiceEnabled: true,
  isStreakVisible: true,
  // Local time as 'HH:mm', or null when the reminder is off.
  reminderTime: null,
  // The code of an invitation link that arrived before onboarding was complete.
  invitationCode: null,
};

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, (state) => {
      state.boardId = null;
      state.reminderTime = null;
    });
  },
  selectors: {
    selectSettings: (settings) => settings,
    selectLanguage: (settings) => settings.language,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings, selectLanguage } = settingsSlice.selectors;
export default settingsSlice;

import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './accountSlice';

// Mirrors the dates of the active journal's daily records.
const initialState = { dates: [] };

const dailySlice = createSlice({
  name: 'daily',
  initialState,
  reducers: {
    dailyRecordsChanged(state, action) {
      const dates = Object.keys(action.payload).sort();
      // An unchanged array keeps the reminders from being scheduled again after every sync.
      if (dates.join() !== state.dates.join()) {
        state.dates = dates;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: { selectDailyDates: (daily) => daily.dates },
});

export const { dailyRecordsChanged } = dailySlice.actions;
export const { selectDailyDates } = dailySlice.selectors;
export default dailySlice;

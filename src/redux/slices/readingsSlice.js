import { createSlice } from '@reduxjs/toolkit';

const readingsSlice = createSlice({
  name: 'readings',
  initialState: { loadingMoveIds: [], areMeaningsExpanded: false },
  reducers: {
    readingRequested(state, action) {
      state.loadingMoveIds.push(action.payload);
    },
    readingSettled(state, action) {
      state.loadingMoveIds = state.loadingMoveIds.filter((moveId) => moveId !== action.payload);
    },
    meaningsExpanded(state) {
      state.areMeaningsExpanded = true;
    },
  },
  selectors: {
    selectAreMeaningsExpanded: (readings) => readings.areMeaningsExpanded,
    selectIsReadingLoading: (readings, moveId) => readings.loadingMoveIds.includes(moveId),
  },
});

export const { meaningsExpanded, readingRequested, readingSettled } = readingsSlice.actions;
export const { selectAreMeaningsExpanded, selectIsReadingLoading } = readingsSlice.selectors;
export default readingsSlice;

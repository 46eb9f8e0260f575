import { createSlice } from '@reduxjs/toolkit';

const readingsSlice = createSlice({
  name: 'readings',
  initialState: { loadingMoveIds: [] },
  reducers: {
    readingRequested(state, action) {
      state.loadingMoveIds.push(action.payload);
    },
    readingSettled(state, action) {
      state.loadingMoveIds = state.loadingMoveIds.filter((moveId) => moveId !== action.payload);
    },
  },
  selectors: {
    selectIsReadingLoading: (readings, moveId) => readings.loadingMoveIds.includes(moveId),
  },
});

export const { readingRequested, readingSettled } = readingsSlice.actions;
export const { selectIsReadingLoading } = readingsSlice.selectors;
export default readingsSlice;

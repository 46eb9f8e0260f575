import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { BOARDS } from '../../game/boards';
import { isJourneyEnded } from '../../game/journey';
import { signedOut } from './accountSlice';

// This slice mirrors the active journal on the device. It is never persisted itself.
const initialState = {
  journalId: null,
  summaries: [],
  // The journeys that a screen has asked for, by id. Null marks one that does not exist.
  journeys: {},
};

function replaceSummary(summaries, journeyId, summary) {
  const otherSummaries = summaries.filter(({ id }) => id !== journeyId);
  // Immer does not traverse a frozen array, which matters with thousands of summaries.
  return Object.freeze(summary ? [...otherSummaries, summary] : otherSummaries);
}

const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    journalOpened: (state, { payload: { journalId, summaries } }) => ({
      journalId,
      summaries: Object.freeze(summaries),
      journeys: {},
    }),
    journeyLoaded(state, action) {
      state.journeys[action.payload.journeyId] = action.payload.journey;
    },
    journeyChanged(state, action) {
      const { journeyId, journey, summary } = action.payload;
      state.summaries = replaceSummary(original(state).summaries, journeyId, summary);
      if (journeyId in state.journeys) {
        state.journeys[journeyId] = journey;
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectOpenJournalId: (journal) => journal.journalId,
    selectSummaries: (journal) => journal.summaries,
    selectJourney: (journal, journeyId) => journal.journeys[journeyId],
    selectUnsyncedJourneyCount: (journal) =>
      journal.summaries.filter(({ syncStatus }) => syncStatus !== 'synced').length,
  },
});

export const { journalOpened, journeyLoaded, journeyChanged } = journalSlice.actions;
export const { selectOpenJournalId, selectSummaries, selectJourney, selectUnsyncedJourneyCount } =
  journalSlice.selectors;

function sortNewestFirst(summaries, timestampField) {
  return [...summaries].sort((first, second) =>
    first[timestampField] < second[timestampField] ? 1 : -1,
  );
}

export const selectSummariesByDate = createSelector(selectSummaries, (summaries) =>
  sortNewestFirst(summaries, 'startedAt'),
);

/** Selects the ids of the boards that have a journey, in library order. */
export const selectJournalBoardIds = createSelector(selectSummaries, (summaries) => {
  const boardIds = new Set(summaries.map(({ boardId }) => boardId));
  return BOARDS.map(({ id }) => id).filter((id) => boardIds.has(id));
});

const selectOpenSummaries = createSelector(selectSummaries, (summaries) =>
  sortNewestFirst(
    summaries.filter((summary) => !isJourneyEnded(summary)),
    'lastPlayedAt',
  ),
);

export function selectOpenDailySummary(state) {
  return selectOpenSummaries(state).find(({ mode }) => mode === 'daily');
}

/** Selects the last played unfinished journey. Daily and multiplayer have their own cards. */
export function selectResumableSummary(state) {
  return selectOpenSummaries(state).find(({ mode }) => mode !== 'daily' && mode !== 'multiplayer');
}

export default journalSlice;

import { createJourney, setEndedStatus, setIntention } from '../../game/journey';
import { copyConflictingJourney } from '../../services/sync/conflicts';
import { journeyLoaded } from '../slices/journalSlice';
import { selectMembership } from '../slices/multiplayerSlice';
import { selectLanguage } from '../slices/settingsSlice';
import { selectIsBoardUnlocked } from '../slices/unlocksSlice';
import { requestFullSync, requestUpload } from './sync/syncThunks';

const READ_BATCH_SIZE = 25;

/** Reads a journey into the store, which then follows its changes. Resolves to it, or to null. */
export function loadJourney(journeyId) {
  return async (dispatch, getState, { journals }) => {
    const journey = await journals.getActive().journeys.readJourney(journeyId);
    dispatch(journeyLoaded({ journeyId, journey }));
    return journey;
  };
}

/**
 * Resolves to `convertJourney(journey)` for each of `summaries`, or null for an undecodable one.
 * Batches bound the memory in use and let the screen respond between them.
 */
export function mapJourneys(summaries, convertJourney, abortSignal) {
  return async (dispatch, getState, { journals }) => {
    const { journeys } = journals.getActive();
    const results = [];
    while (results.length < summaries.length && !abortSignal?.aborted) {
      const batch = summaries.slice(results.length, results.length + READ_BATCH_SIZE);
      const batchJourneys = await journeys.readJourneys(batch.map(({ id }) => id));
      results.push(...batchJourneys.map((journey) => journey && convertJourney(journey)));
    }
    return results;
  };
}

/** Stores `updater(journey, transaction)`, then starts its upload. Resolves to the result. */
export function editJourney(journeyId, updater) {
  return async (dispatch, getState, { journals }) => {
    const journey = await journals.getActive().journeys.updateJourney(journeyId, updater);
    dispatch(requestUpload());
    return journey;
  };
}

/** Creates a journey, passed through `initialize` before it is stored, and resolves to its id. */
export function startJourney({ boardId, mode, intention, topic }, initialize = (value) => value) {
  return async (dispatch, getState, { clock, journals, random }) => {
    if (!selectIsBoardUnlocked(getState(), boardId)) {
      throw new Error(`boardId=${boardId} is locked`);
    }
    const id = random.createId();
    const language = selectLanguage(getState());
    const now = clock.getTimestamp();
    const journey = createJourney({ id, boardId, mode, intention, topic, language, now });
    await journals.getActive().journeys.writeJourney(id, () => initialize(journey));
    await dispatch(loadJourney(id));
    dispatch(requestUpload());
    return id;
  };
}

export function rewordIntention(journeyId, { intention, topic }) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      editJourney(journeyId, (journey) =>
        setIntention(journey, { intention, topic }, clock.getTimestamp()),
      ),
    );
}

/** Ends a journey early with `status` 'completed' or 'abandoned'. */
export function endJourney(journeyId, status) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      editJourney(journeyId, (journey) => setEndedStatus(journey, status, clock.getTimestamp())),
    );
}

export function deleteJourney(journeyId) {
  return async (dispatch, getState, { journals }) => {
    await journals.getActive().journeys.deleteJourney(journeyId);
    // Deleting a live journey leaves its session, and only a full sync downloads the membership.
    dispatch(selectMembership(getState()) ? requestFullSync() : requestUpload());
  };
}

/** Replaces a journey that the server rejects by a copy with new ids, and resolves to the copy. */
export function keepJourneyAsCopy(journeyId) {
  return async (dispatch, getState, { clock, journals, random }) => {
    const context = { createId: random.createId, now: clock.getTimestamp() };
    const { journeys } = journals.getActive();
    const copy = await journeys.forkJourney(journeyId, (journey) => ({
      copy: copyConflictingJourney(journey, context),
    }));
    dispatch(requestUpload());
    return copy;
  };
}

import { applyReflectionDraft, removeReflection } from '../../game/reflections';
import { setDraft } from '../../services/storage/drafts';
import { catchDecodeError } from '../../services/storage/StorageError';
import { getDrafts, writeDraft } from './draftThunks';
import { editJourney } from './journeyThunks';

export function getReflectionDraftKey(reflectionId) {
  return `reflection:${reflectionId}`;
}

/** Edits the journey and removes the reflection's draft in one transaction. */
function settleReflectionDraft({ journeyId, reflectionId }, updater) {
  return async (dispatch, getState, { journals }) => {
    const { drafts } = journals.getActive();
    const draftKey = getReflectionDraftKey(reflectionId);
    const editedJourney = await dispatch(
      editJourney(journeyId, (journey, transaction) => {
        drafts.stageValue(transaction, (value) => setDraft(value, draftKey, null));
        return updater(journey);
      }),
    );
    if (!editedJourney) {
      await dispatch(writeDraft(draftKey, null));
    }
  };
}

/** Moves `draft` ({ journeyId, reflectionId, moveId, originalText, text }) into its journey. */
export function saveReflection(draft) {
  return (dispatch, getState, { clock, random }) => {
    const context = { createId: random.createId, now: clock.getTimestamp() };
    return dispatch(
      settleReflectionDraft(draft, (journey) => applyReflectionDraft(journey, draft, context)),
    );
  };
}

export function deleteReflection(journeyId, reflectionId) {
  return settleReflectionDraft({ journeyId, reflectionId }, (journey) =>
    removeReflection(journey, reflectionId),
  );
}

/** Saves the reflections that were being typed when the previous process ended. */
export function recoverReflectionDrafts() {
  return async (dispatch) => {
    const drafts = Object.values(dispatch(getDrafts()));
    for (const draft of drafts.filter(({ reflectionId }) => reflectionId)) {
      await catchDecodeError(dispatch(saveReflection(draft)));
    }
  };
}

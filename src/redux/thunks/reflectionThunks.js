import { applyReflectionDraft, removeReflection } from '../../game/reflections';
import { getDrafts, writeDraft } from './draftThunks';
import { editJourney } from './journeyThunks';

export function getReflectionDraftKey(reflectionId) {
  return `reflection:${reflectionId}`;
}

/** Moves `draft` ({ journeyId, reflectionId, moveId, originalText, text }) into its journey. */
export function saveReflection(draft) {
  return async (dispatch, getState, { clock, random }) => {
    const context = { createId: random.createId, now: clock.getTimestamp() };
    await dispatch(
      editJourney(draft.journeyId, (journey) => applyReflectionDraft(journey, draft, context)),
    );
    await dispatch(writeDraft(getReflectionDraftKey(draft.reflectionId), null));
  };
}

export function deleteReflection(journeyId, reflectionId) {
  return async (dispatch) => {
    await dispatch(writeDraft(getReflectionDraftKey(reflectionId), null));
    await dispatch(editJourney(journeyId, (journey) => removeReflection(journey, reflectionId)));
  };
}

/** Saves the reflections that were being typed when the previous process ended. */
export function recoverReflectionDrafts() {
  return async (dispatch) => {
    const drafts = Object.values(dispatch(getDrafts()));
    for (const draft of drafts.filter(({ reflectionId }) => reflectionId)) {
      await dispatch(saveReflection(draft));
    }
  };
}

/** Returns `drafts` with `draft` under `draftKey`, or without that key when `draft` is null. */
export function setDraft(drafts, draftKey, draft) {
  if (draft !== null) {
    return { ...drafts, [draftKey]: draft };
  }
  const { [draftKey]: removedDraft, ...otherDrafts } = drafts;
  return removedDraft ? otherDrafts : drafts;
}

/** Moves the drafts of `journeyId` to `newJourneyId`, or removes them when that is null. */
export function moveJourneyDrafts(drafts, journeyId, newJourneyId) {
  let result = drafts;
  for (const [draftKey, draft] of Object.entries(drafts)) {
    if (draft.journeyId === journeyId) {
      result = setDraft(result, draftKey, null);
      if (newJourneyId) {
        const newKey = draftKey.replace(journeyId, newJourneyId);
        result = setDraft(result, newKey, { ...draft, journeyId: newJourneyId });
      }
    }
  }
  return result;
}

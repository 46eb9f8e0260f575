import { splitText, TEXT_LIMITS } from './text';
import { getNextTimestamp } from './timestamps';

export function findReflection(journey, reflectionId) {
  return journey.reflections.find(({ id }) => id === reflectionId);
}

/** Returns the reflections on a move, or with `moveId` null those on the journey as a whole. */
export function getMoveReflections(journey, moveId) {
  return journey.reflections.filter((reflection) => reflection.moveId === moveId);
}

export function appendReflection(journey, { id, moveId, text, now }) {
  const hasMove = journey.moves.some((move) => move.id === moveId);
  const reflection = { id, moveId: hasMove ? moveId : null, text, updatedAt: now };
  return { ...journey, reflections: [...journey.reflections, reflection] };
}

export function updateReflection(journey, reflectionId, updater) {
  const reflections = journey.reflections.map((reflection) =>
    reflection.id === reflectionId ? updater(reflection) : reflection,
  );
  return { ...journey, reflections };
}

export function removeReflection(journey, reflectionId) {
  if (!findReflection(journey, reflectionId)) {
    return journey;
  }
  return {
    ...journey,
    reflections: journey.reflections.filter(({ id }) => id !== reflectionId),
    deletedReflectionIds: [...journey.deletedReflectionIds, reflectionId],
  };
}

function replaceText(reflection, text, now) {
  return {
    ...reflection,
    text,
    updatedAt: getNextTimestamp(reflection.updatedAt, now),
    // An upload of a replaced version may have been applied although its response was lost.
    replacedVersions: [...(reflection.replacedVersions ?? []), reflection.updatedAt],
    isSynced: false,
  };
}

/**
 * Saves the editor's `draft` ({ reflectionId, moveId, originalText, text }) without losing text.
 * Text over the limit continues in further reflections. If the stored text no longer equals
 * `originalText`, another device edited it meanwhile, and both texts are kept.
 */
export function applyReflectionDraft(journey, draft, { createId, now }) {
  const { reflectionId, moveId, originalText } = draft;
  const [text, ...overflowTexts] = splitText(draft.text, TEXT_LIMITS.reflection.max);
  const storedText = findReflection(journey, reflectionId)?.text;
  const appendText = (target, newText, id = createId()) =>
    appendReflection(target, { id, moveId, text: newText, now });

  function applyFirstChunk() {
    if (!text || text === originalText || text === storedText) {
      return journey;
    }
    if (storedText === originalText) {
      return updateReflection(journey, reflectionId, (stored) => replaceText(stored, text, now));
    }
    const isFirstSave = !storedText && !originalText;
    return isFirstSave ? appendText(journey, text, reflectionId) : appendText(journey, text);
  }

  return overflowTexts.reduce((target, chunk) => appendText(target, chunk), applyFirstChunk());
}

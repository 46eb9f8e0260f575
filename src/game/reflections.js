import { splitText, TEXT_LIMITS } from './text';
import { getNextTimestamp } from './timestamps';

export function findReflection(journey, reflectionId) {
  return journey.reflections.find(({ id }) => id === reflectionId);
}

/** Returns the reflections on a move, or with `moveId` null those on the journey as a whole. */
export function getMoveReflections(journey, moveId) {
  return journey.reflections.filter((reflection) => reflection.moveId === moveId);
}

function getExistingMoveId(journey, moveId) {
  return journey.moves.some((move) => move.id === moveId) ? moveId : null;
}

export function appendReflection(journey, { id, moveId, text, now }) {
  const reflection = { id, moveId: getExistingMoveId(journey, moveId), text, updatedAt: now };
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

function replaceText(reflection, text, { createId, now }) {
  // With a fixed increment, two devices whose clocks are behind `updatedAt` would derive the same
  // timestamp, and the server would discard the second text as a repeated request.
  const randomIncrementMs = 1 + parseInt(createId().slice(-4), 16);
  return {
    ...reflection,
    text,
    updatedAt: getNextTimestamp(reflection.updatedAt, now, randomIncrementMs),
    // An upload of a replaced version may have been applied although its response was lost.
    replacedVersions: [...(reflection.replacedVersions ?? []), reflection.updatedAt],
    isSynced: false,
  };
}

/**
 * Saves the editor's `draft` ({ reflectionId, moveId, originalText, text }) without losing text.
 * Text over the limit continues in further reflections. If the stored text no longer equals
 * `originalText`, another device edited it meanwhile, and both texts are kept. Idempotent.
 */
export function applyReflectionDraft(journey, draft, context) {
  const { reflectionId, moveId, originalText } = draft;
  const { createId, now } = context;
  const [text, ...overflowTexts] = splitText(draft.text, TEXT_LIMITS.reflection.max);
  const storedText = findReflection(journey, reflectionId)?.text;
  const siblingTexts = getMoveReflections(journey, getExistingMoveId(journey, moveId))
    .filter(({ id }) => id !== reflectionId)
    .map((reflection) => reflection.text);

  function appendSibling(target, siblingText) {
    return siblingTexts.includes(siblingText)
      ? target
      : appendReflection(target, { id: createId(), moveId, text: siblingText, now });
  }

  function applyFirstChunk() {
    if (!text || text === originalText || text === storedText) {
      return journey;
    }
    if (storedText === originalText) {
      return updateReflection(journey, reflectionId, (stored) =>
        replaceText(stored, text, context),
      );
    }
    const isFirstSave = !storedText && !originalText;
    return isFirstSave
      ? appendReflection(journey, { id: reflectionId, moveId, text, now })
      : appendSibling(journey, text);
  }

  return overflowTexts.reduce(appendSibling, applyFirstChunk());
}

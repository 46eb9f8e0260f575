import i18n from '../i18n';

/**
 * Returns the prompt of a move that ended off the board: its stored `readingText` if that is in the
 * current language, or else the prompt for its `seq`. Each journey starts the cycle at its own index.
 */
export function getEntryPrompt(journey, { seq, readingText }) {
  const prompts = i18n.t('play.entry_prompts', { returnObjects: true });
  const firstIndex = parseInt(journey.id.slice(-4), 16);
  return prompts.includes(readingText) ? readingText : prompts[(firstIndex + seq) % prompts.length];
}

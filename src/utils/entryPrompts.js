import i18n from '../i18n';

/** Returns the prompt of the failed entry at `seq`. Each journey starts the cycle at its own index. */
export function getEntryPrompt(journey, seq) {
  const prompts = i18n.t('play.entry_prompts', { returnObjects: true });
  const firstIndex = parseInt(journey.id.slice(-4), 16);
  return prompts[(firstIndex + seq) % prompts.length];
}

import { foldText } from './text';

const EXCERPT_CONTEXT_WORD_COUNT = 4;

export function parseQuery(query) {
  return foldText(query).split(' ').filter(Boolean);
}

/** Folds a journey's text once, so that each keystroke only compares strings. */
export function createSearchEntry({ intention, reflections = [] }) {
  const texts = reflections.map(({ text }) => ({ text, foldedText: foldText(text) }));
  const foldedText = [foldText(intention), ...texts.map((item) => item.foldedText)].join('\n');
  return { foldedText, reflections: texts };
}

export function matchesTerms({ foldedText }, terms) {
  return terms.every((term) => foldedText.includes(term));
}

/** Returns the first reflection that contains a term, from shortly before that term. */
export function findExcerpt(entry, terms) {
  const containsTerm = (foldedText) => terms.some((term) => foldedText.includes(term));
  const reflection = entry.reflections.find(({ foldedText }) => containsTerm(foldedText));
  if (!reflection) {
    return undefined;
  }
  const words = reflection.text.split(/\s+/);
  const matchIndex = words.findIndex((word) => containsTerm(foldText(word)));
  const startIndex = Math.max(matchIndex - EXCERPT_CONTEXT_WORD_COUNT, 0);
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join(' ')}`;
}

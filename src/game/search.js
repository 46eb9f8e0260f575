import { foldText } from './text';

const EXCERPT_CONTEXT_WORD_COUNT = 4;
const EXCERPT_CONTEXT_CHARACTER_COUNT = 8;
// Kana and Han characters, which are written without spaces between words.
const UNSPACED_SCRIPT = /[\u3040-\u30FF\u3400-\u9FFF]/;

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

function containsAnyTerm(foldedText, terms) {
  return terms.some((term) => foldedText.includes(term));
}

function joinExcerpt(parts, startIndex, separator) {
  return startIndex > 0 ? `…${parts.slice(startIndex).join(separator)}` : parts.join(separator);
}

/** Returns the first reflection that contains a term, from shortly before that term. */
export function findExcerpt(entry, terms) {
  const text = entry.reflections.find(({ foldedText }) => containsAnyTerm(foldedText, terms))?.text;
  if (!text) {
    return undefined;
  }
  const words = text.split(/\s+/);
  const line = words.join(' ');
  const unspacedTerm = terms.find((term) => UNSPACED_SCRIPT.test(term) && line.includes(term));
  if (unspacedTerm) {
    const characterIndex = Array.from(line.slice(0, line.indexOf(unspacedTerm))).length;
    return joinExcerpt(Array.from(line), characterIndex - EXCERPT_CONTEXT_CHARACTER_COUNT, '');
  }
  const wordIndex = words.findIndex((word) => containsAnyTerm(foldText(word), terms));
  return joinExcerpt(words, wordIndex - EXCERPT_CONTEXT_WORD_COUNT, ' ');
}

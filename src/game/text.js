/** Length limits in Unicode code points. The server enforces the same values. */
export const TEXT_LIMITS = {
  intention: { min: 3, max: 500 },
  reflection: { min: 1, max: 2000 },
  message: { min: 1, max: 2000 },
  playerName: { min: 1, max: 24 },
};

// With the `u` flag the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uD800-\uDFFF]/gu;
const LINE_BREAKS = /\r\n?|[\v\f\u0085]/g;

/** Trims `text`, converts line breaks to line feeds and removes other control characters but tab. */
export function normalizeText(text) {
  return text.replace(LINE_BREAKS, '\n').replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function countCodePoints(text) {
  return Array.from(normalizeText(text)).length;
}

/** Returns 'too_short', 'too_long', or null when `text` is within `limit`. */
export function findLengthError(text, limit) {
  const length = countCodePoints(text);
  if (length < limit.min) {
    return 'too_short';
  }
  return length > limit.max ? 'too_long' : null;
}

export function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}

/** Splits `text` into non-empty chunks of at most `maxLength` code points, at spaces if any. */
export function splitText(text, maxLength) {
  const chunks = [];
  let remainder = normalizeText(text);
  while (remainder) {
    const prefix = Array.from(remainder).slice(0, maxLength).join('');
    const spaceIndex = prefix === remainder ? -1 : prefix.lastIndexOf(' ');
    const chunk = spaceIndex > 0 ? prefix.slice(0, spaceIndex) : prefix;
    chunks.push(chunk.trim());
    remainder = remainder.slice(chunk.length).trim();
  }
  return chunks;
}

// Latin, Greek and Cyrillic accents, Arabic vowel marks and tatweel, and the Devanagari nukta.
// Other marks, such as Devanagari vowel signs and kana voicing, distinguish words and are kept.
const OPTIONAL_MARKS = /[\u0300-\u036F]|[\u064B-\u065F]|\u0640|\u0670|\u093C/g;
// The soft hyphen, and the zero-width spaces, joiners and direction marks.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F]/g;
// Teh marbuta, alef maksura and candrabindu are commonly typed as heh, yeh and anusvara.
const SPELLING_VARIANTS = { '\u0629': '\u0647', '\u0649': '\u064A', '\u0901': '\u0902' };
const SPELLING_VARIANT_PATTERN = new RegExp(Object.keys(SPELLING_VARIANTS).join('|'), 'g');

/** Returns the form of `text` in which case, accents, character width and spacing do not differ. */
export function foldText(text) {
  // Upper-casing maps ß to SS, ı to I and final ς to Σ, which lower-casing leaves distinct.
  return text
    .normalize('NFKD')
    .replace(OPTIONAL_MARKS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(SPELLING_VARIANT_PATTERN, (character) => SPELLING_VARIANTS[character])
    .normalize('NFC')
    .toUpperCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(__dirname, '..', relativePath), 'utf8'));
}

export const readInterfaceText = (language) =>
  readJson(`src/i18n/locales/${language}.json`).translation;
export const readBoardText = (language, boardId) =>
  readJson(`content/locales/${language}/${boardId}.json`);
export const readReadings = (language, boardId) =>
  readJson(`content/readings/${language}/${boardId}.json`);

/** Returns the strings of nested objects and arrays as `[dottedKey, text]` pairs. */
export function flattenTexts(value, keyPath = []) {
  return typeof value === 'string'
    ? [[keyPath.join('.'), value]]
    : Object.entries(value).flatMap(([key, child]) => flattenTexts(child, [...keyPath, key]));
}

const LATIN = /\p{Script=Latin}/gu;
const CYRILLIC = /\p{Script=Cyrillic}/gu;

/** The letters in which each translation is written. */
export const SCRIPTS = {
  es: LATIN,
  fr: LATIN,
  de: LATIN,
  pt: LATIN,
  ru: CYRILLIC,
  uk: CYRILLIC,
  tr: LATIN,
  ar: /\p{Script=Arabic}/gu,
  hi: /\p{Script=Devanagari}/gu,
  ja: /[\p{Script=Han}\p{scx=Hiragana}\p{scx=Katakana}]/gu,
  ko: /\p{Script=Hangul}/gu,
  zh: /\p{Script=Han}/gu,
  lt: LATIN,
};

export function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

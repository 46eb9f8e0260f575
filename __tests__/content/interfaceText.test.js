import { LANGUAGES } from '../../src/i18n/languages';
import { countMatches, flattenTexts, readInterfaceText, SCRIPTS } from '../../test/contentFiles';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{\w+}}/g;
const LETTER = /\p{Letter}/gu;

const readTexts = (language) => flattenTexts(readInterfaceText(language));
const englishTexts = Object.fromEntries(readTexts('en'));
const getEnglishText = (key) => englishTexts[key.replace(PLURAL_SUFFIX, '_other')];
const removePlaceholders = (text) => text.replace(PLACEHOLDER, '');

/** Returns whether the plural form of `key` covers one number only, so it need not show it. */
function coversOneNumber(language, key) {
  const rules = new Intl.PluralRules(language);
  const category = key.match(PLURAL_SUFFIX)?.[1];
  return (
    Array.from({ length: 30 }, (_, count) => rules.select(count)).filter(
      (item) => item === category,
    ).length === 1
  );
}

test('offers every translated language', () => {
  expect(LANGUAGES.map(({ code }) => code)).toEqual(['en', ...Object.keys(SCRIPTS)]);
});

describe.each(Object.keys(SCRIPTS))('%s', (language) => {
  test('has the English keys, with the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(
      readTexts(language)
        .map(([key]) => key)
        .sort(),
    ).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps every placeholder', () => {
    function formatPlaceholders(key, text) {
      const names = [...new Set(text.match(PLACEHOLDER))];
      return names
        .filter((name) => name !== '{{count}}' || !coversOneNumber(language, key))
        .sort()
        .join();
    }

    const changedTexts = readTexts(language).filter(
      ([key, text]) =>
        formatPlaceholders(key, text) !== formatPlaceholders(key, getEnglishText(key)),
    );

    expect(changedTexts).toEqual([]);
  });

  // A single word, such as "Journal", can be the same in two languages.
  test('has no phrase equal to the English', () => {
    const isPhrase = (text) => countMatches(removePlaceholders(text), /\p{Letter}+/gu) > 1;

    expect(
      readTexts(language).filter(([key, text]) => isPhrase(text) && text === getEnglishText(key)),
    ).toEqual([]);
  });

  test('is written in its script', () => {
    const isInScript = (text) =>
      countMatches(text, LETTER) === 0 || countMatches(text, SCRIPTS[language]) > 0;

    expect(readTexts(language).filter(([, text]) => !isInScript(removePlaceholders(text)))).toEqual(
      [],
    );
  });
});

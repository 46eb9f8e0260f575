import * as fc from 'fast-check';
import {
  countCodePoints,
  findLengthError,
  foldText,
  normalizeText,
  splitText,
  TEXT_LIMITS,
} from '../../src/game/text';

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a🙂b')).toBe(3);
});

test.each([
  ['  ab  ', 'too_short'],
  ['abc', null],
  ['🙂'.repeat(500), null],
  ['a'.repeat(501), 'too_long'],
])('applies the intention limits to case %#', (text, expectedError) => {
  expect(findLengthError(text, TEXT_LIMITS.intention)).toBe(expectedError);
});

test('removes NUL and unpaired surrogates but keeps line breaks and emoji', () => {
  expect(normalizeText('a\u0000\uD83D\n🙂')).toBe('a\n🙂');
});

test.each([
  ['Café', 'CAFE'],
  ['Straße', 'strasse'],
  ['İstanbul’da ışık', "istanbul'da isik"],
  ['ĄŽUOLAS', 'azuolas'],
  ['كَتَبَ أحمد', 'كتب احمد'],
  ['مدينة أخرى', 'مدينه اخري'],
  ['माँ', 'मां'],
  ['Ent\u00ADscheidung\u200F', 'Entscheidung'],
  ['ＡＢＣ  def ', 'abc def'],
])('folds %s and %s to the same text', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});

test.each([
  ['काम', 'कम'],
  ['がく', 'かく'],
])('keeps %s and %s distinct', (first, second) => {
  expect(foldText(first)).not.toBe(foldText(second));
});

describe('splitText', () => {
  const texts = fc.string({
    unit: fc.constantFrom('a', '語', '🙂', ' ', '\n'),
    maxLength: 60,
    size: 'max',
  });
  const removeSpaces = (text) => text.replace(/\s/g, '');

  test('loses nothing but white space', () => {
    fc.assert(
      fc.property(
        texts,
        (text) => removeSpaces(splitText(text, 7).join('')) === removeSpaces(text),
      ),
    );
  });

  test('returns only chunks within the limit', () => {
    const isValid = (chunk) => findLengthError(chunk, { min: 1, max: 7 }) === null;

    fc.assert(fc.property(texts, (text) => splitText(text, 7).every(isValid)));
  });
});

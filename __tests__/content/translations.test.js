import { BOARDS } from '../../src/game/boards';
import {
  countMatches,
  flattenTexts,
  readBoardText,
  readReadings,
  SCRIPTS,
} from '../../test/contentFiles';

const PROSE_KEY =
  /\.(introduction|sourceNote|meaning|question|decision|relationship|transition|general)$/;
const MIN_SCRIPT_SHARE = 0.8;
const MIN_SHARE_OF_MEDIAN_LENGTH = 0.55;
// A one-sentence question varies more in length than a paragraph does.
const MIN_QUESTION_SHARE_OF_MEDIAN_LENGTH = 0.4;

function readAllTexts(language) {
  return BOARDS.flatMap(({ id }) =>
    flattenTexts({ ...readBoardText(language, id), readings: readReadings(language, id) }, [id]),
  );
}

const readProse = (language) => readAllTexts(language).filter(([key]) => PROSE_KEY.test(key));
const englishTexts = Object.fromEntries(readAllTexts('en'));

function listDuplicates(texts) {
  return [...texts].sort().filter((text, index, sortedTexts) => text === sortedTexts[index - 1]);
}

describe.each(['en', ...Object.keys(SCRIPTS)])('%s', (language) => {
  test('has no empty text', () => {
    expect(readAllTexts(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has no duplicate prose', () => {
    expect(listDuplicates(readProse(language).map(([, text]) => text))).toEqual([]);
  });

  test('has no duplicate square name within a board', () => {
    const names = BOARDS.flatMap(({ id }) =>
      Object.values(readBoardText(language, id).squares).map(({ name }) => `${id}: ${name}`),
    );

    expect(listDuplicates(names)).toEqual([]);
  });
});

describe.each(Object.keys(SCRIPTS))('%s translation', (language) => {
  test('has exactly the English keys', () => {
    expect(
      readAllTexts(language)
        .map(([key]) => key)
        .sort(),
    ).toEqual(Object.keys(englishTexts).sort());
  });

  test('has no prose equal to the English', () => {
    expect(readProse(language).filter(([key, text]) => text === englishTexts[key])).toEqual([]);
  });

  test('is written in its script', () => {
    const isInScript = (text) =>
      countMatches(text, SCRIPTS[language]) >=
      MIN_SCRIPT_SHARE * countMatches(text, /\p{Letter}/gu);

    expect(readAllTexts(language).filter(([, text]) => !isInScript(text))).toEqual([]);
  });

  test('has no prose far shorter than is usual for the language', () => {
    const ratios = readProse(language).map(([key, text]) => ({
      key,
      ratio: text.length / englishTexts[key].length,
    }));
    ratios.sort((first, second) => first.ratio - second.ratio);
    const medianRatio = ratios[Math.floor(ratios.length / 2)].ratio;
    const getMinShare = (key) =>
      key.endsWith('question') ? MIN_QUESTION_SHARE_OF_MEDIAN_LENGTH : MIN_SHARE_OF_MEDIAN_LENGTH;

    expect(ratios.filter(({ key, ratio }) => ratio < getMinShare(key) * medianRatio)).toEqual([]);
  });
});

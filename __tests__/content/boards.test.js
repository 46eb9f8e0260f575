import { applyRoll } from '../../src/game/applyRoll';
import { BOARDS, getSquare } from '../../src/game/boards';
import { TOPICS } from '../../src/game/journey';
import { readBoardText, readReadings } from '../../test/contentFiles';
import { createGameState } from '../../test/factories';

const countWords = (text) => text.split(/\s+/).length;
const listOutOfRange = (texts, min, max) =>
  texts.filter((text) => countWords(text) < min || countWords(text) > max);

function listReachablePositions(board, start) {
  const positions = new Set([start]);
  for (const position of positions) {
    const rolls = position === board.goalSquare ? [] : [1, 2, 3, 4, 5, 6];
    rolls.forEach((roll) =>
      positions.add(applyRoll(board, createGameState({ position }), roll).state.position),
    );
  }
  return [...positions];
}

describe.each(BOARDS)('$id', (board) => {
  const numbers = Array.from({ length: board.squareCount }, (_, index) => index + 1);
  const boardText = readBoardText('en', board.id);
  const readings = readReadings('en', board.id);
  const squareTexts = numbers.map((number) => boardText.squares[number]);

  test('numbers its squares from 1', () => {
    expect(board.squares.map(({ number }) => number)).toEqual(numbers);
  });

  test('puts each square in exactly one stage', () => {
    expect(
      board.stages.flatMap((stage) => numbers.slice(stage.firstSquare - 1, stage.lastSquare)),
    ).toEqual(numbers);
  });

  test('names each stage', () => {
    expect(boardText.stages).toHaveLength(board.stages.length);
  });

  test('has no chained jump', () => {
    expect(board.squares.filter(({ jumpTo }) => jumpTo && getSquare(board, jumpTo).jumpTo)).toEqual(
      [],
    );
  });

  test('can reach the goal from every reachable square', () => {
    const deadEnds = listReachablePositions(board, 0).filter(
      (position) => !listReachablePositions(board, position).includes(board.goalSquare),
    );

    expect(deadEnds).toEqual([]);
  });

  test('has English meanings of the specified length', () => {
    const [min, max] = board.id === 'classic' ? [80, 120] : [50, 80];

    expect(
      listOutOfRange(
        squareTexts.map(({ meaning }) => meaning),
        min,
        max,
      ),
    ).toEqual([]);
  });

  test('has English questions of at most 22 words', () => {
    expect(
      listOutOfRange(
        squareTexts.map(({ question }) => question),
        3,
        22,
      ),
    ).toEqual([]);
  });

  test('has four English passages of 20 to 35 words for each square', () => {
    const passages = numbers.flatMap((number) => TOPICS.map((topic) => readings[number][topic]));

    expect(listOutOfRange(passages, 20, 35)).toEqual([]);
  });
});

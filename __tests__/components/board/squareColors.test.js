import { getSquareColors } from '../../../src/components/board/squareColors';
import { BOARDS, getBoard } from '../../../src/game/boards';
import { getBoardLayout } from '../../../src/game/layouts';

/** Relative luminance as defined by WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getMinContrast(squareColors) {
  const ratios = squareColors.map(
    ({ fill, number }) => (getLuminance(number) + 0.05) / (getLuminance(fill) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each(BOARDS)('$id numbers', (board) => {
  const layout = getBoardLayout(board);

  test('have a contrast of at least 4.5:1', () => {
    expect(getMinContrast(getSquareColors(layout))).toBeGreaterThanOrEqual(4.5);
  });

  test('have a contrast of at least 4.5:1 at every heat map level', () => {
    const heatMap = Object.fromEntries(board.squares.map(({ number }) => [number, number - 1]));

    expect(getMinContrast(getSquareColors(layout, heatMap))).toBeGreaterThanOrEqual(4.5);
  });
});

test('shades a square lighter the more often it was visited', () => {
  const squareColors = getSquareColors(getBoardLayout(getBoard('classic')), { 2: 1, 3: 5 });
  const [unvisited, visitedOnce, visitedMost] = squareColors.map(({ fill }) => getLuminance(fill));

  expect(visitedOnce).toBeGreaterThan(unvisited);
  expect(visitedMost).toBeGreaterThan(visitedOnce);
});

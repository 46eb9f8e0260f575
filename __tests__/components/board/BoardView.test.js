import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import BoardSquare from '../../../src/components/board/BoardSquare';
import BoardView from '../../../src/components/board/BoardView';
import { getBoard } from '../../../src/game/boards';

jest.mock('../../../src/components/board/BoardSquare', () =>
  jest.fn(jest.requireActual('../../../src/components/board/BoardSquare').default),
);

const ARROW_MOVE = { id: 'move-1', roll: 5, from: 5, landed: 10, jumpedTo: 23, outcome: 'moved' };

function createToken(position, overrides) {
  return { id: 'mara', color: '#E9B949', position, ...overrides };
}

function createBoardView(props) {
  return (
    <BoardView board={getBoard('classic')} width={360} accessibilityLabel="Leela" {...props} />
  );
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function getTokenStyle() {
  return getAnimatedStyle(screen.getByTestId('board-token-mara'));
}

/** Returns the offset of the token from the center of the board, in whole points. */
function getTokenOffset() {
  const [{ translateX }, { translateY }] = getTokenStyle().transform;
  return [translateX, translateY].map(Math.round);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is one labelled image whose height follows from its width', () => {
  render(createBoardView({ width: 288 }));

  expect(screen.getByRole('img', { name: 'Leela' })).toHaveStyle({ width: 288, height: 264 });
});

test('reports the square nearest to a tap at a reduced width', () => {
  const onSquarePress = jest.fn();
  render(createBoardView({ width: 288, onSquarePress }));
  const image = screen.getByRole('img');

  fireEvent(image, 'startShouldSetResponderCapture', {
    nativeEvent: { locationX: 144, locationY: 185 },
  });
  fireEvent.press(image);

  expect(onSquarePress.mock.calls).toEqual([[23]]);
});

test('labels a token with its square number unless it has a label', () => {
  render(
    createBoardView({ tokens: [createToken(23), createToken(23, { id: 'jonas', label: 'J' })] }),
  );

  expect(screen.getByTestId('board-token-mara')).toHaveTextContent('23');
  expect(screen.getByTestId('board-token-jonas')).toHaveTextContent('J');
});

test('does not show a token at position 0', () => {
  render(createBoardView({ tokens: [createToken(0)] }));

  expect(getTokenStyle().opacity).toBe(0);
});

test('does not replay the move that a token has at mount', () => {
  render(createBoardView({ tokens: [createToken(23, { move: ARROW_MOVE })] }));
  advanceTime(300);

  expect(getTokenOffset()).toEqual([0, 66]);
});

describe('after a roll onto an arrow', () => {
  const movedToken = createToken(23, { move: ARROW_MOVE });

  beforeEach(() => {
    BoardSquare.mockClear();
    render(createBoardView({ tokens: [createToken(5)] }));
    screen.rerender(createBoardView({ tokens: [movedToken], activeJump: 10 }));
    advanceTime(1100);
  });

  test('pauses the token on the source square', () => {
    expect(getTokenOffset()).toEqual([154, 103]);
  });

  test('leaves the token on the target square', () => {
    advanceTime(1100);

    expect(getTokenOffset()).toEqual([0, 66]);
  });

  test('continues the move when another token enters the target square', () => {
    screen.rerender(createBoardView({ tokens: [movedToken, createToken(23, { id: 'jonas' })] }));
    advanceTime(50);
    expect(getTokenOffset()).toEqual([154, 103]);

    advanceTime(1400);
    expect(getTokenOffset()).toEqual([-10, 66]);
  });

  test('highlights the arrow', () => {
    expect(screen.getByTestId('active-arrow-10')).toBeOnTheScreen();
  });

  test('has rendered each of the 72 squares only once', () => {
    advanceTime(1100);

    expect(BoardSquare).toHaveBeenCalledTimes(72);
  });
});

test('hides the jumps on a heat map', () => {
  render(createBoardView({ activeJump: 10, heatMap: { 10: 1 } }));

  expect(screen.queryByTestId('active-arrow-10')).toBeNull();
  expect(screen.queryByTestId('board-jumps')).toBeNull();
});

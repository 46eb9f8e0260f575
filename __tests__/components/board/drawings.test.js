import { render } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import BoardEmblem from '../../../src/components/board/BoardEmblem';
import BoardThumbnail from '../../../src/components/board/BoardThumbnail';
import BoardView from '../../../src/components/board/BoardView';
import { BOARDS } from '../../../src/game/boards';
import { getBoardTheme } from '../../../src/utils/boardThemes';

const ARGUMENT_COUNTS = { M: 2, L: 2, Q: 4, C: 6, Z: 0 };

function renderPaths(element) {
  return render(element)
    .UNSAFE_getAllByType(Path)
    .map((path) => path.props.d);
}

function getInvalidCommands(path) {
  return path.split(/(?=[A-Za-z])/).filter((command) => {
    const values = command.slice(1).split(' ').filter(Boolean).map(Number);
    return values.length !== ARGUMENT_COUNTS[command[0]] || !values.every(Number.isFinite);
  });
}

describe.each(BOARDS)('$id', (board) => {
  // The native path parsers throw on malformed data that browsers ignore.
  test('renders only well-formed path data', () => {
    const paths = renderPaths(
      <>
        <BoardView board={board} width={288} />
        <BoardEmblem boardId={board.id} size={200} />
        <BoardThumbnail board={board} size={40} />
      </>,
    );

    expect(paths.flatMap(getInvalidCommands)).toEqual([]);
  });

  test('has a thumbnail of four paths', () => {
    expect(renderPaths(<BoardThumbnail board={board} size={110} />)).toHaveLength(4);
  });
});

test('gives each board its own emblem', () => {
  const paths = BOARDS.flatMap(({ id }) => renderPaths(<BoardEmblem boardId={id} size={100} />));

  expect(new Set(paths).size).toBe(13);
});

test('gives each board its own accent', () => {
  expect(new Set(BOARDS.map(({ id }) => getBoardTheme(id).accent)).size).toBe(13);
});

test('leaves the middle 45% of the lotus empty with hasOpenCenter', () => {
  const [path] = renderPaths(<BoardEmblem boardId="classic" size={100} hasOpenCenter />);
  const radii = [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => Math.hypot(x, y));

  expect(Math.min(...radii)).toBeGreaterThan(22.5);
});

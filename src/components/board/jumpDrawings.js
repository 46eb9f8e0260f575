import { createArrowPaths, createSnakePaths } from '../../game/layouts/jumpPaths';
import { createPolylinePath } from '../../game/layouts/paths';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { mixColors, snakeColors } from '../../utils/boardThemes';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { colors } from '../../utils/theme';
import { fillPath, strokePath } from './layers';

function drawArrow(points, color, isActive) {
  const { shaft, head, fletching } = createArrowPaths(points);
  const shaftWidth = isActive ? 2 : 1.2;
  return [
    strokePath(shaft + head + fletching, colors.background, 0.5, shaftWidth + 1.2),
    strokePath(shaft, color, 1, shaftWidth),
    fillPath(head + fletching, color),
  ];
}

function drawSnake(points, color) {
  const { body, markings, head, tongue, eyes, pupils } = createSnakePaths(points);
  return [
    strokePath(body + head, colors.background, 0.6, 1.5),
    strokePath(tongue, colors.danger, 1, 0.7),
    fillPath(body, color),
    fillPath(markings, colors.text, 0.4),
    fillPath(head, color),
    fillPath(eyes, colors.text),
    fillPath(pupils, colors.background),
  ];
}

const JUMP_RENDERERS = { arrow: drawArrow, snake: drawSnake };

/** Arrows are thinner than snakes, so they are drawn last. */
export function drawInactiveJumps(jumps) {
  const filterJumps = (kind) => jumps.filter((jump) => jump.kind === kind);
  return [
    ...filterJumps('snake').flatMap(({ points }, index) =>
      drawSnake(points, mixColors(snakeColors[index % snakeColors.length], colors.card, 0.68)),
    ),
    ...filterJumps('arrow').flatMap(({ points }) => drawArrow(points, colors.gold, false)),
  ];
}

export function drawActiveJump({ kind, points, source, target }) {
  const color = JUMP_STYLES[kind].color;
  const centerLine = createPolylinePath(points);
  return [
    strokePath(createSquarePath(source) + createSquarePath(target), color, 1, 1.5),
    strokePath(centerLine, color, 0.1, 15),
    strokePath(centerLine, color, 0.14, 9),
    ...JUMP_RENDERERS[kind](points, color, true),
  ];
}

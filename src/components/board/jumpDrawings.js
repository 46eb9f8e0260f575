import { createArrowPaths, createSnakePaths } from '../../game/layouts/jumpPaths';
import { createPolylinePath } from '../../game/layouts/paths';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { mixColors } from '../../utils/boardThemes';
import { colors } from '../../utils/theme';
import { fillPath, strokePath } from './layers';

const JUMP_COLORS = { arrow: colors.gold, snake: colors.snake };
const INACTIVE_COLOR_RATIOS = { arrow: 0.95, snake: 0.68 };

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

export function drawInactiveJump({ type, points }) {
  const color = mixColors(JUMP_COLORS[type], colors.card, INACTIVE_COLOR_RATIOS[type]);
  return JUMP_RENDERERS[type](points, color, false);
}

export function drawActiveJump({ type, points, source, target }) {
  const color = JUMP_COLORS[type];
  const centerLine = createPolylinePath(points);
  return [
    strokePath(createSquarePath(source) + createSquarePath(target), color, 1, 1.5),
    strokePath(centerLine, color, 0.1, 15),
    strokePath(centerLine, color, 0.14, 9),
    ...JUMP_RENDERERS[type](points, color, true),
  ];
}

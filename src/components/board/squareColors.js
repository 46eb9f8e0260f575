import { getBoardTheme, mixColors } from '../../utils/boardThemes';
import { colors } from '../../utils/theme';

const JUMP_NUMBER_COLORS = {
  arrow: mixColors(colors.gold, colors.text, 0.85),
  snake: mixColors(colors.snake, colors.text, 0.8),
};

const GOAL_COLORS = {
  fill: mixColors(colors.gold, colors.textOnAccent, 0.4),
  border: colors.gold,
  number: colors.text,
};

function getStageColors(square, theme, isTiled) {
  const isEven = square.number % 2 === 0;
  const hue = (isEven && theme.checkerColor) || theme.stageColors[square.stageIndex];
  const baseColor = mixColors(theme.backdrop, colors.scrim, 0.35);
  return {
    fill: mixColors(hue, baseColor, isEven && isTiled ? 0.24 : 0.3),
    border: mixColors(hue, baseColor, isTiled ? 0.46 : 0.85),
    number: JUMP_NUMBER_COLORS[square.jumpKind] ?? mixColors(hue, colors.text, 0.14),
  };
}

function getHeatColors(visitRatio, { accent }) {
  if (visitRatio === 0) {
    return { fill: colors.card, border: colors.track, number: colors.textMuted };
  }
  // Mix ratios from 0.42 to 0.76 are skipped: not every number colour reaches 4.5:1 on them.
  const isLight = visitRatio > 0.5;
  const mixRatio = (isLight ? 0.52 : 0.18) + 0.48 * visitRatio;
  return {
    fill: mixColors(accent, colors.card, mixRatio),
    border: mixColors(accent, colors.card, 0.5 + mixRatio / 2),
    number: isLight ? colors.scrim : colors.text,
  };
}

/** Returns `{ fill, border, number }` for each square: by stage, or by visits given `heatMap`. */
export function getSquareColors(layout, heatMap) {
  const theme = getBoardTheme(layout.boardId);
  const maxVisitCount = Math.max(1, ...Object.values(heatMap ?? {}));
  return layout.squares.map((square) => {
    if (heatMap) {
      return getHeatColors((heatMap[square.number] ?? 0) / maxVisitCount, theme);
    }
    return square.isGoal ? GOAL_COLORS : getStageColors(square, theme, layout.isTiled);
  });
}

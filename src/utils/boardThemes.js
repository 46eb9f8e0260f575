import { colors } from './theme';

/** Returns the opaque mix of two six-digit hex colours; `ratio` (0 to 1) is the share of `color`. */
export function mixColors(color, baseColor, ratio) {
  const channels = [1, 3, 5].map((offset) => {
    const [value, baseValue] = [color, baseColor].map((hex) =>
      parseInt(hex.slice(offset, offset + 2), 16),
    );
    return Math.round(baseValue + (value - baseValue) * ratio);
  });
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Hues shared by the squares and the backdrop drawings. */
export const hues = {
  red: '#E0525A',
  coral: '#F08A76',
  orange: '#EE8A45',
  saffron: '#F4A95F',
  yellow: '#E2B93F',
  sand: '#E2CFA2',
  lime: '#B5CF6B',
  green: '#4DB780',
  jade: '#7FD1A4',
  turquoise: '#5CCFDB',
  azure: '#3F9FE0',
  sky: '#8DBBFA',
  indigo: '#6470E8',
  violet: '#A068E6',
  lavender: '#B9A3F7',
  magenta: '#D650B4',
  rose: '#F291B7',
  pearl: '#C5C0E6',
};

const { red, coral, orange, saffron, yellow, sand, lime, green, jade } = hues;
const { turquoise, azure, sky, indigo, violet, lavender, magenta, rose, pearl } = hues;

/** Consecutive snakes cycle through these, so that each can be followed through a crossing. */
export const snakeColors = [colors.snake, '#7FCB8E', '#62B4DA', '#86EBD0'];

const BOARD_THEMES = {
  classic: {
    accent: colors.gold,
    backdrop: '#1F1A4A',
    cardTint: '#2E2468',
    stageColors: [red, orange, yellow, green, azure, indigo, violet, pearl],
  },
  jain: {
    accent: saffron,
    backdrop: '#35200F',
    cardTint: '#4A2B16',
    stageColors: [red, red, red, coral, coral, orange, orange, saffron, saffron, red],
  },
  tibetan: {
    accent: coral,
    backdrop: '#38141F',
    cardTint: '#501C2A',
    stageColors: [red, red, coral, orange, saffron, red, orange, yellow],
  },
  taoist: {
    accent: jade,
    backdrop: '#0F2E2B',
    cardTint: '#143D37',
    stageColors: [green, jade, turquoise, sky],
  },
  sufi: {
    accent: turquoise,
    backdrop: '#0B2A3A',
    cardTint: '#0F394D',
    stageColors: [azure, yellow, red, lavender, green, indigo, turquoise],
  },
  christian: {
    accent: sand,
    backdrop: '#2A2433',
    cardTint: '#3A3142',
    stageColors: [coral, orange, orange, saffron, saffron, yellow, sand],
  },
  tree_of_life: {
    accent: sky,
    backdrop: '#11224F',
    cardTint: '#172E68',
    stageColors: [green, azure, indigo, violet, lavender],
  },
  moksha: {
    accent: '#E58BE0',
    backdrop: '#33123A',
    cardTint: '#481A52',
    stageColors: [red, red, red, magenta, magenta, magenta, magenta, violet, violet, violet],
    checkerColor: '#5A48C8',
  },
  jungian: {
    accent: lavender,
    backdrop: '#22153F',
    cardTint: '#33205C',
    stageColors: [azure, indigo, violet, magenta],
  },
  maslow: {
    accent: rose,
    backdrop: '#34162E',
    cardTint: '#4A1F40',
    stageColors: [indigo, violet, magenta, red, coral, orange, saffron, yellow],
  },
  erikson: {
    accent: lime,
    backdrop: '#1C2A16',
    cardTint: '#28391D',
    stageColors: [jade, green, green, lime, lime, yellow, saffron, orange],
  },
  parts: {
    accent: '#F5B99A',
    backdrop: '#2C1D2A',
    cardTint: '#432A35',
    stageColors: [saffron, coral, green, azure, violet, yellow],
  },
  quantum: {
    accent: '#8F9BFF',
    backdrop: '#10163F',
    cardTint: '#1A215E',
    stageColors: [red, orange, lime, turquoise, indigo, violet],
  },
};

/**
 * Returns `{ accent, backdrop, cardTint, stageColors }`. `backdrop` and `cardTint` are the top
 * colours of the screen and card gradients; `stageColors` has one hue per stage of the board, and
 * the optional `checkerColor` replaces that hue on even squares.
 */
export function getBoardTheme(boardId) {
  const theme = BOARD_THEMES[boardId];
  if (!theme) {
    throw new RangeError(`boardId=${boardId} has no theme`);
  }
  return theme;
}

/** Returns the six-digit hex `color` with `opacity` (0 to 1) appended as its alpha channel. */
export function applyOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

const IVORY = '#F1EADB';
const GOLD = '#E9B949';
const BACKGROUND = '#070B16';

export const colors = {
  background: BACKGROUND,
  card: '#0E1526',
  input: '#162038',
  track: '#212D4B',
  border: applyOpacity(IVORY, 0.09),
  borderStrong: applyOpacity(IVORY, 0.16),
  borderGold: applyOpacity(GOLD, 0.3),
  translucentSurface: applyOpacity(IVORY, 0.07),
  selection: applyOpacity(GOLD, 0.6),
  scrim: '#02040A',
  providerButton: '#FFFFFF',

  text: IVORY,
  textSecondary: '#AEB7CC',
  textMuted: '#939DB8',
  textOnAccent: '#1C1404',

  gold: GOLD,
  snake: '#5FC4B8',
  success: '#63CF9A',
  danger: '#F2777A',
  streak: '#F09550',
  violet: '#B79CF5',
  blue: '#7CC0F5',
  userBubble: '#3D3178',
};

/** Top colours of the screen gradient, for screens that do not take a board's colour. */
export const backdropColors = {
  brand: '#1F1A4A',
  neutral: '#16203C',
  daily: '#351A2C',
  conversation: '#251A4A',
};

/** Token colours in multiplayer, by player index. */
export const playerColors = [
  GOLD,
  '#F59AB8',
  '#7CC0F5',
  '#8FDCA4',
  '#B79CF5',
  '#F5A373',
  '#E4E9F2',
  '#CBDB6B',
];

/** Names under which the bundled fonts are registered. */
export const fonts = {
  title: 'CormorantGaramond_600SemiBold',
  reading: 'Lora_400Regular',
  readingItalic: 'Lora_400Regular_Italic',
  control: 'Manrope_500Medium',
  controlBold: 'Manrope_700Bold',
};

export const textVariants = {
  display: { fontFamily: fonts.title, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: fonts.title, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: fonts.title, fontSize: 22, lineHeight: 26 },
  headingSmall: { fontFamily: fonts.title, fontSize: 19, lineHeight: 21 },
  term: { fontFamily: fonts.title, fontSize: 18, lineHeight: 23 },
  reading: { fontFamily: fonts.reading, fontSize: 16, lineHeight: 24 },
  quote: { fontFamily: fonts.readingItalic, fontSize: 16, lineHeight: 24 },
  quoteSmall: { fontFamily: fonts.readingItalic, fontSize: 13, lineHeight: 18 },
  quoteInput: { fontFamily: fonts.readingItalic, fontSize: 19, lineHeight: 27 },
  quoteLarge: { fontFamily: fonts.readingItalic, fontSize: 21, lineHeight: 30 },
  button: { fontFamily: fonts.controlBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fonts.controlBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.control, fontSize: 15, lineHeight: 22 },
  chip: { fontFamily: fonts.controlBold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: fonts.control, fontSize: 13.5, lineHeight: 19 },
  caption: { fontFamily: fonts.control, fontSize: 12.5, lineHeight: 18 },
  captionBold: { fontFamily: fonts.controlBold, fontSize: 12.5, lineHeight: 18 },
  overline: {
    fontFamily: fonts.controlBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 12, button: 16, card: 18, sheet: 26, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  playButton: 60,
  maxContentWidth: 600,
  shortScreenHeight: 680,
};

export const shadows = {
  floating: `0 8px 24px ${applyOpacity(colors.scrim, 0.6)}`,
  goldGlow: `0 0 48px ${applyOpacity(GOLD, 0.16)}`,
};

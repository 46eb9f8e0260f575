import { Text } from 'react-native';
import useLanguage from '../../hooks/useLanguage';
import { colors, fonts, textVariants } from '../../utils/theme';

const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.3;
const SYSTEM_LINE_HEIGHT_RATIO = 1.65;
const SYSTEM_TITLE_LINE_HEIGHT_RATIO = 1.45;
// Cormorant's glyphs are small for their point size, so a system font needs fewer points.
const SYSTEM_TITLE_SIZE_RATIO = 0.8;

function getSystemFontStyle({ fontFamily, fontSize }) {
  const isTitle = fontFamily === fonts.title;
  const size = isTitle ? Math.round(fontSize * SYSTEM_TITLE_SIZE_RATIO) : Math.max(fontSize, 12.5);
  const lineHeightRatio = isTitle ? SYSTEM_TITLE_LINE_HEIGHT_RATIO : SYSTEM_LINE_HEIGHT_RATIO;
  return {
    fontSize: size,
    lineHeight: Math.round(size * lineHeightRatio),
    fontWeight: isTitle || fontFamily === fonts.controlBold ? '600' : '400',
  };
}

export function getTextStyle(variant, { usesSystemFont, direction }) {
  const style = textVariants[variant];
  // Terms are in Latin script in every language.
  const fontStyle = usesSystemFont && variant !== 'term' ? getSystemFontStyle(style) : style;
  return { ...fontStyle, fontVariant: ['lining-nums'], writingDirection: direction };
}

function AppText({ variant = 'body', color = colors.text, isCentered, style, children, ...props }) {
  const language = useLanguage();
  const isTitle = textVariants[variant].fontFamily === fonts.title;
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        getTextStyle(variant, language),
        { color },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    >
      {/* textTransform follows the device's locale, which breaks the Turkish dotted i. */}
      {variant === 'overline' ? children.toLocaleUpperCase(language.code) : children}
    </Text>
  );
}

export default AppText;

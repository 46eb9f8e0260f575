import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyOpacity, colors, fonts, radii } from '../../utils/theme';
import useTokenAnimation from './useTokenAnimation';

const FONT_SIZE_RATIOS_BY_LENGTH = { 1: 0.56, 2: 0.47 };
const MIN_FONT_SIZE_RATIO = 0.38;

/** Covers a corner number, which would otherwise be partly visible behind the token. */
function getNumberMaskStyle(layout, { label, number }, pointsPerUnit) {
  const fontSize = layout.fontSize * pointsPerUnit;
  return {
    position: 'absolute',
    width: fontSize * (0.62 * String(number).length + 0.1),
    height: fontSize * 0.9,
    transform: [
      { translateX: (label.x - layout.width / 2) * pointsPerUnit },
      { translateY: (label.y - layout.height / 2) * pointsPerUnit },
    ],
  };
}

function BoardToken({ layout, jumps, token, placement, squareFill, pointsPerUnit }) {
  const { tokenStyle, numberStyle } = useTokenAnimation({
    layout,
    jumps,
    token,
    placement,
    pointsPerUnit,
  });
  const diameter = 2 * layout.tokenRadius * pointsPerUnit;
  const label = String(token.label ?? token.position);
  const fontSizeRatio = FONT_SIZE_RATIOS_BY_LENGTH[label.length] ?? MIN_FONT_SIZE_RATIO;
  const square = layout.squares[token.position - 1];
  const hasNumberMask = placement?.scale === 1 && square.label.y !== square.y;
  const discStyle = {
    width: diameter,
    height: diameter,
    borderWidth: diameter * 0.07,
    backgroundColor: token.color,
    boxShadow: `0 0 10px 3px ${applyOpacity(token.color, 0.45)}`,
  };

  // Centering and transforms are the same in both layout directions, whereas `left` is mirrored.
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      {hasNumberMask && (
        <Animated.View
          style={[
            getNumberMaskStyle(layout, square, pointsPerUnit),
            { backgroundColor: squareFill },
            numberStyle,
          ]}
        />
      )}
      <Animated.View
        testID={`board-token-${token.id}`}
        style={[styles.centered, styles.disc, discStyle, tokenStyle]}
      >
        <Animated.View style={token.label ? null : numberStyle}>
          {placement && (
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, { fontSize: diameter * fontSizeRatio }]}
            >
              {label}
            </Text>
          )}
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.pill, borderColor: colors.text },
  label: { fontFamily: fonts.controlBold, color: colors.textOnAccent, includeFontPadding: false },
});

export default BoardToken;

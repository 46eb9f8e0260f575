import { StyleSheet, Text, View } from 'react-native';
import { CODE_LENGTH } from '../../game/codes';
import useLanguage from '../../hooks/useLanguage';
import { colors, fonts, radii, spacing } from '../../utils/theme';

/** Shows `code` in six cells, left to right in every language. */
function CodeCells({ code, activeIndex, isInvalid }) {
  const { direction } = useLanguage();
  return (
    <View aria-hidden style={[styles.row, direction === 'rtl' && styles.reversed]}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, index === activeIndex && styles.active, isInvalid && styles.invalid]}
        >
          <Text allowFontScaling={false} style={styles.character}>
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  reversed: { flexDirection: 'row-reverse' },
  cell: {
    flex: 1,
    maxWidth: 54,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  active: { borderColor: colors.gold },
  invalid: { borderColor: colors.danger },
  character: { fontFamily: fonts.controlBold, fontSize: 24, color: colors.text },
});

export default CodeCells;

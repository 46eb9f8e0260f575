import { StyleSheet, TextInput } from 'react-native';
import useLanguage from '../../hooks/useLanguage';
import { colors } from '../../utils/theme';
import { getTextStyle } from './AppText';

// Text over a field's limit is kept and reported. This bound only keeps the draft storable.
const MAX_DRAFT_LENGTH = 50_000;

function AppTextInput({ label, variant = 'body', style, ...props }) {
  const language = useLanguage();
  const { lineHeight, ...textStyle } = getTextStyle(variant, language);
  return (
    <TextInput
      aria-label={label}
      maxLength={MAX_DRAFT_LENGTH}
      maxFontSizeMultiplier={1.6}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.gold}
      selectionColor={colors.selection}
      // iOS misaligns the text of a single-line input that has a line height.
      style={[
        textStyle,
        props.multiline && { lineHeight },
        styles.input,
        styles[language.direction],
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  // Unlike Text, TextInput does not mirror its alignment.
  rtl: { textAlign: 'right' },
});

export default AppTextInput;

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countCodePoints, findLengthError } from '../../game/text';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import AppText from './AppText';
import AppTextInput from './AppTextInput';
import FieldError from './FieldError';

/** A react-hook-form text input. `limit` is an entry of TEXT_LIMITS. */
function TextField({ control, name, limit, inputStyle, onLayout, ...props }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function describeLengthError(text) {
    const lengthError = limit && findLengthError(text, limit);
    if (lengthError === 'too_long') {
      return t('fields.too_long', { count: countCodePoints(text) - limit.max });
    }
    if (lengthError === 'too_short') {
      return limit.min === 1 ? t('fields.empty') : t('fields.too_short', { count: limit.min });
    }
    return undefined;
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: describeLengthError } });
  const length = countCodePoints(value);
  const errorMessage = length > limit?.max ? describeLengthError(value) : fieldState.error?.message;

  return (
    <View onLayout={onLayout} style={styles.field}>
      <View style={[styles.frame, isFocused && styles.focused, errorMessage && styles.invalid]}>
        <AppTextInput
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {props.multiline && (
          <AppText
            variant="caption"
            color={length >= limit.max ? colors.streak : colors.textMuted}
            style={styles.counter}
          >
            {`${length}/${limit.max}`}
          </AppText>
        )}
      </View>
      <FieldError message={errorMessage} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.gold },
  invalid: { borderColor: colors.danger },
  input: { minHeight: sizes.button, paddingHorizontal: spacing.lg },
  multiline: { minHeight: 104, maxHeight: 200, paddingTop: spacing.lg, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  error: { paddingHorizontal: spacing.xs },
});

export default TextField;

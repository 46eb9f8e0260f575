import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_LENGTH } from '../../game/codes';
import CodeCells from './CodeCells';

/** One real input over the cells, so that paste and one-time-code autofill work. */
function CodeInput({ label, code, isInvalid, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View>
      <CodeCells code={code} activeIndex={activeIndex} isInvalid={isInvalid} />
      <TextInput
        aria-label={label}
        value={code}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCorrect={false}
        caretHidden
        keyboardAppearance="dark"
        style={[StyleSheet.absoluteFill, styles.input]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touch to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});

export default CodeInput;

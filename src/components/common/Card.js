import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../utils/theme';
import AppPressable from './AppPressable';

/** A raised surface. With `onPress` and `label` it is a button. */
function Card({ style, ...props }) {
  const Container = props.onPress ? AppPressable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

export default Card;

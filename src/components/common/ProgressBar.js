import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../utils/theme';

function ProgressBar({ fraction }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 4, minWidth: 4, borderRadius: radii.pill, backgroundColor: colors.gold },
});

export default ProgressBar;

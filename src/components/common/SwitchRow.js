import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../utils/theme';
import ListRow from './ListRow';

function SwitchRow({ isOn, onChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.gold },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.textOnAccent },
});

export default SwitchRow;

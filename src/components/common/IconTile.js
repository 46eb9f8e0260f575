import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii } from '../../utils/theme';
import Icon from './Icon';

function IconTile({ icon, color }) {
  return (
    <View style={[styles.tile, { backgroundColor: applyOpacity(color, 0.14) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radii.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;

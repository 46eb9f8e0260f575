import { StyleSheet, View } from 'react-native';
import { getPlayerToken } from '../../utils/playerTokens';
import { colors, radii } from '../../utils/theme';
import AppText from '../common/AppText';

function PlayerAvatar({ player, playerIndex, size = 36 }) {
  const { color, label } = getPlayerToken(player, playerIndex);
  const style = {
    width: size,
    height: size,
    backgroundColor: color,
    opacity: player.isConnected ? 1 : 0.5,
  };
  return (
    <View aria-hidden style={[styles.avatar, style]}>
      <AppText variant="chip" color={colors.textOnAccent} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

export default PlayerAvatar;

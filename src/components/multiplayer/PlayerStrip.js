import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCurrentPlayer } from '../../game/session';
import useIsNarrow from '../../hooks/useIsNarrow';
import { applyOpacity, colors, playerColors, radii, sizes, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import PlayerAvatar from './PlayerAvatar';

// With more players, only the one whose turn it is shows a name, so that all fit on screen.
const MAX_NAMED_PLAYER_COUNT = 3;

function getStatusKey({ hasLeft, isFinished, isConnected, position }) {
  if (isFinished) {
    return 'live.arrived';
  }
  if (!isConnected) {
    return hasLeft ? 'live.left' : 'multiplayer.away';
  }
  return position === 0 ? 'live.outside' : 'square.number';
}

function PlayerStrip({ session, userId }) {
  const { t } = useTranslation();
  const isCrowded = session.players.length > MAX_NAMED_PLAYER_COUNT;
  const hasRoomForStatus = !useIsNarrow() || session.players.length < MAX_NAMED_PLAYER_COUNT;

  function renderPlayer(player, playerIndex) {
    const isCurrent = player === getCurrentPlayer(session);
    const isNamed = isCurrent || !isCrowded;
    const name = player.userId === userId ? t('multiplayer.you') : player.name;
    const status = t(getStatusKey(player), { number: player.position });
    const color = playerColors[playerIndex];
    const currentStyle = { borderColor: color, backgroundColor: applyOpacity(color, 0.14) };
    return (
      <View
        key={player.userId}
        accessible
        role="listitem"
        aria-label={`${name}, ${status}`}
        style={[styles.player, isNamed ? styles.named : styles.unnamed, isCurrent && currentStyle]}
      >
        <PlayerAvatar player={player} playerIndex={playerIndex} size={26} />
        {isNamed && (
          <View style={styles.texts}>
            <AppText variant="captionBold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
            {hasRoomForStatus && (
              <AppText
                variant="caption"
                color={colors.textSecondary}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {status}
              </AppText>
            )}
          </View>
        )}
      </View>
    );
  }

  return (
    <View role="list" style={styles.strip}>
      {session.players.map(renderPlayer)}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  player: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  named: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  unnamed: { marginHorizontal: -2 },
  texts: { flexShrink: 1 },
});

export default PlayerStrip;

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import PlayerAvatar from './PlayerAvatar';

function LobbyPlayerRow({ player, playerIndex, isSelf, isHost, onRemove }) {
  const { t } = useTranslation();
  const roles = [
    isSelf && t('multiplayer.you'),
    isHost && t('lobby.host'),
    !player.isConnected && t('multiplayer.away'),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <PlayerAvatar player={player} playerIndex={playerIndex} />
      <View accessible style={styles.texts}>
        <AppText variant="label" style={styles.name}>
          {player.name}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          <AppText variant="captionBold" color={player.ready ? colors.success : colors.textMuted}>
            {t(player.ready ? 'lobby.ready' : 'lobby.not_ready')}
          </AppText>
          {roles.map((role) => ` · ${role}`).join('')}
        </AppText>
      </View>
      {onRemove && (
        <IconButton
          icon="person-remove-outline"
          color={colors.textSecondary}
          label={`${t('multiplayer.remove')}, ${player.name}`}
          onPress={() => onRemove(player)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
});

export default LobbyPlayerRow;

import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useBoard from '../../hooks/useBoard';
import { selectCurrentBoardId, selectIsBoardUnlocked } from '../../redux/slices/unlocksSlice';
import { applyOpacity, colors, spacing } from '../../utils/theme';
import BoardThumbnail from '../board/BoardThumbnail';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const BADGES = {
  selected: { name: 'checkmark-circle', color: colors.gold, size: 22 },
  unlocked: { name: 'lock-open-outline', color: colors.success, size: 18 },
  locked: { name: 'lock-closed', color: colors.textSecondary, size: 17 },
};

function selectTileState(state, boardId) {
  if (selectCurrentBoardId(state) === boardId) {
    return 'selected';
  }
  return selectIsBoardUnlocked(state, boardId) ? 'unlocked' : 'locked';
}

function BoardTile({ boardId, width, onSelect, onUnlock }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(boardId);
  const tileState = useSelector((state) => selectTileState(state, boardId));
  const squareCount = t('boards.square_count', { count: board.squareCount });
  return (
    <Card
      label={[boardText.title, boardText.tradition, squareCount, t(`boards.${tileState}`)].join(
        ', ',
      )}
      onPress={tileState === 'locked' ? onUnlock : onSelect}
      style={[styles.tile, { width }, tileState === 'selected' && styles.selected]}
    >
      <LinearGradient
        colors={[applyOpacity(boardTheme.accent, 0.16), applyOpacity(boardTheme.accent, 0)]}
        locations={[0, 0.75]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.thumbnail}>
        <BoardThumbnail board={board} size={Math.min(width * 0.58, 104)} />
      </View>
      <View style={styles.badge}>
        <Icon {...BADGES[tileState]} />
      </View>
      <AppText variant="headingSmall">{boardText.title}</AppText>
      <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
        {`${boardText.tradition} · ${board.squareCount}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, padding: spacing.md, overflow: 'hidden' },
  selected: { borderColor: colors.gold },
  thumbnail: { alignItems: 'center', marginTop: spacing.xs, marginBottom: 6 },
  badge: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});

export default BoardTile;

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useBoard from '../../hooks/useBoard';
import { describeStatus } from '../../utils/describeJourney';
import { formatDate } from '../../utils/formatDate';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import BoardThumbnail from '../board/BoardThumbnail';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

const SYNC_MARKS = {
  pending: { icon: 'cloud-upload-outline', color: colors.textMuted, labelKey: 'sync.pending' },
  rejected: { icon: 'alert-circle-outline', color: colors.danger, labelKey: 'sync.rejected' },
};

/** `excerpt` is the part of a reflection that matched a search. */
function JourneyRow({ summary, excerpt }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { board, boardText, boardTheme } = useBoard(summary.boardId);
  const status = describeStatus(summary);
  const syncMark = SYNC_MARKS[summary.syncStatus];
  const facts = `${formatDate(summary.startedAt, 'dayMonth', i18n.language)} · ${boardText.title}`;
  const labelParts = [
    summary.intention,
    facts,
    status.label,
    syncMark && t(syncMark.labelKey),
    excerpt,
  ];
  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('JourneySummary', { journeyId: summary.id })}
      style={styles.row}
    >
      <View style={[styles.thumbnail, { backgroundColor: applyOpacity(boardTheme.accent, 0.12) }]}>
        <BoardThumbnail board={board} size={40} />
      </View>
      <View style={styles.texts}>
        <AppText variant="quote" numberOfLines={2}>
          {summary.intention}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {`${facts} · `}
          <AppText variant="caption" color={status.color}>
            {status.label}
          </AppText>
        </AppText>
        {excerpt && (
          <AppText
            variant="quoteSmall"
            color={colors.textSecondary}
            numberOfLines={2}
            style={styles.excerpt}
          >
            {excerpt}
          </AppText>
        )}
      </View>
      <Icon
        name={syncMark?.icon ?? 'chevron-forward'}
        size={18}
        color={syncMark?.color ?? colors.textMuted}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { padding: 6, borderRadius: radii.small },
  texts: { flex: 1 },
  excerpt: {
    marginTop: 6,
    paddingStart: spacing.sm,
    borderStartWidth: 2,
    borderStartColor: colors.borderGold,
  },
});

export default memo(JourneyRow);

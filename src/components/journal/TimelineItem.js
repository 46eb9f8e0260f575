import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMoveJumpKind, isCancelledBySixes } from '../../game/journeyStatistics';
import { getMoveReflections } from '../../game/reflections';
import useBoard from '../../hooks/useBoard';
import useReflectionNavigation from '../../hooks/useReflectionNavigation';
import { describeMove, formatMoveCaption } from '../../utils/describeMove';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { colors, sizes, spacing } from '../../utils/theme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import DieFace from '../common/DieFace';
import FadeIn from '../common/FadeIn';
import Icon from '../common/Icon';
import TextLink from '../common/TextLink';
import MoveReading from '../reading/MoveReading';
import ReflectionList from '../reading/ReflectionList';

const MARKER_SIZE = 28;

/** One move with its reflections. Pressing it shows the move's reading. */
function TimelineItem({ journey, move, onSquarePress }) {
  const { t } = useTranslation();
  const { boardText } = useBoard(journey.boardId);
  const { addReflection } = useReflectionNavigation(journey);
  const [isExpanded, setIsExpanded] = useState(journey.mode === 'card');
  const { title } = describeMove(journey.boardId, move);
  const jumpStyle = JUMP_STYLES[getMoveJumpKind(move)];
  const isCancelled = isCancelledBySixes(journey, move);
  const caption = formatMoveCaption(journey, move);
  const label = move.roll
    ? t('play.announcement', { roll: move.roll, title, detail: caption })
    : `${title}, ${caption}`;

  return (
    <View style={styles.item}>
      <View style={styles.marker}>
        {move.roll ? (
          <DieFace
            value={move.roll}
            size={MARKER_SIZE}
            faceColor={colors.track}
            pipColor={colors.text}
          />
        ) : (
          <Icon name="sparkles-outline" color={colors.gold} />
        )}
        {move.seq < journey.moves.length && <View style={styles.connector} />}
      </View>
      <View style={styles.content}>
        <AppPressable
          label={label}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.header}
        >
          <View style={styles.titles}>
            <AppText variant="heading" color={isCancelled ? colors.textMuted : colors.text}>
              {title}
            </AppText>
            <AppText variant="caption" color={jumpStyle?.color ?? colors.textSecondary}>
              {caption}
            </AppText>
          </View>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={16}
            color={colors.textMuted}
          />
        </AppPressable>
        {isExpanded && (
          <FadeIn style={styles.reading}>
            <MoveReading journey={journey} move={move} />
            <View style={styles.links}>
              <TextLink
                icon="add"
                label={t('reflection.add')}
                onPress={() => addReflection(move.id)}
              />
              {jumpStyle && (
                <TextLink
                  {...jumpStyle}
                  label={t('square.read', { name: boardText.squares[move.landed].name })}
                  onPress={() => onSquarePress(move.landed)}
                />
              )}
            </View>
          </FadeIn>
        )}
        <ReflectionList journey={journey} reflections={getMoveReflections(journey, move.id)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  marker: { width: MARKER_SIZE, alignItems: 'center', paddingTop: spacing.xs },
  connector: { flex: 1, width: 1, marginBottom: -spacing.lg, backgroundColor: colors.track },
  content: { flex: 1, gap: 6 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
  reading: { gap: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginTop: -spacing.sm },
});

export default TimelineItem;

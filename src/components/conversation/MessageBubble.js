import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPositionAfterMove } from '../../game/applyRoll';
import { getMoveJumpKind } from '../../game/journeyStatistics';
import { getBoardText } from '../../i18n';
import { describeMove } from '../../utils/describeMove';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import DieFace from '../common/DieFace';
import Icon from '../common/Icon';

function MoveHeading({ boardId, move, color }) {
  const { title, detail } = describeMove(boardId, move);
  return (
    <View style={styles.heading}>
      <DieFace value={move.roll} size={36} />
      <View style={styles.shrinking}>
        <AppText variant="captionBold" color={color}>
          {detail}
        </AppText>
        <AppText variant="heading">{title}</AppText>
      </View>
    </View>
  );
}

/** A paragraph of the guide, in which the square's `question` is highlighted. */
function GuideParagraph({ text, question }) {
  const index = question ? text.indexOf(question) : -1;
  if (index < 0) {
    return <AppText variant="reading">{text}</AppText>;
  }
  return (
    <AppText variant="reading">
      {text.slice(0, index)}
      <AppText variant="quote" color={colors.gold}>
        {question}
      </AppText>
      {text.slice(index + question.length)}
    </AppText>
  );
}

/** A message of the player or the guide. With `move` it is that move's square card. */
function MessageBubble({ boardId, message, move }) {
  const { t } = useTranslation();
  const label = `${t(`conversation.${message.role}_label`)} ${message.text}`;
  if (message.role === 'user') {
    return (
      <View accessible aria-label={label} style={[styles.bubble, styles.user]}>
        {message.viaVoice && <Icon name="mic" size={14} color={colors.violet} />}
        <AppText style={styles.shrinking}>{message.text}</AppText>
      </View>
    );
  }
  const color = (move && JUMP_STYLES[getMoveJumpKind(move)]?.color) ?? colors.gold;
  const square = move && getBoardText(boardId).squares[getPositionAfterMove(move)];
  return (
    <View
      accessible
      aria-label={label}
      style={[guideBubbleStyle, move && { borderColor: applyOpacity(color, 0.4) }]}
    >
      {move && <MoveHeading boardId={boardId} move={move} color={color} />}
      {message.text.split('\n\n').map((paragraph, index) => (
        <GuideParagraph key={index} text={paragraph} question={square?.question} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  user: {
    maxWidth: '82%',
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.userBubble,
  },
  guide: {
    maxWidth: '92%',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    borderBottomStartRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: 2 },
  shrinking: { flexShrink: 1 },
});

export const guideBubbleStyle = [styles.bubble, styles.guide];
export default memo(MessageBubble);

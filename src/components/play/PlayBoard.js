import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPositionAfterMove } from '../../game/applyRoll';
import { hasReachedGoal } from '../../game/journey';
import useBoard from '../../hooks/useBoard';
import useContentWidth from '../../hooks/useContentWidth';
import { colors } from '../../utils/theme';
import BoardView from '../board/BoardView';
import GoalOverlay from './GoalOverlay';
import JumpBanner from './JumpBanner';

const SOLO_TOKEN = { id: 'solo', color: colors.gold };

/** The board of the player's journey. `sequence`, from `useRollSequence`, moves their token. */
function PlayBoard({
  journey,
  sequence,
  ownToken = SOLO_TOKEN,
  otherTokens = [],
  isGoalOverlayBrief = false,
  onSquarePress,
}) {
  const { t } = useTranslation();
  const { board, boardText } = useBoard(journey.boardId);
  const width = useContentWidth();
  const { tokenMove, landedMove, isRolling } = sequence;
  const position = tokenMove ? getPositionAfterMove(tokenMove) : 0;
  const isJumpShown = tokenMove?.jumpedTo && (landedMove || !isRolling);
  const isAtGoal = hasReachedGoal(journey) && !isRolling;
  return (
    <View style={styles.container}>
      <BoardView
        board={board}
        width={width}
        tokens={[...otherTokens, { ...ownToken, position, move: tokenMove }]}
        activeJump={isJumpShown ? tokenMove.landed : null}
        onSquarePress={onSquarePress}
        accessibilityLabel={t(position === 0 ? 'play.board_label_outside' : 'play.board_label', {
          title: boardText.title,
          number: position,
        })}
      />
      {landedMove?.jumpedTo && !isAtGoal && (
        <JumpBanner key={landedMove.id} boardId={board.id} move={landedMove} />
      )}
      {isAtGoal && (
        <GoalOverlay journey={journey} emblemSize={width / 2} isBrief={isGoalOverlayBrief} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The banner overlaps the reading panel that follows.
  container: { zIndex: 1 },
});

export default PlayBoard;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getMoveJumpKind } from '../../game/journeyStatistics';
import useBoard from '../../hooks/useBoard';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { sizes } from '../../utils/theme';
import AppPressable from '../common/AppPressable';
import Badge from '../common/Badge';

/** Names the square that a jump started from, and opens its text. */
function JumpSourceButton({ boardId, move, onSquarePress }) {
  const { t } = useTranslation();
  const { boardText } = useBoard(boardId);
  return (
    <AppPressable
      label={t('square.read', { name: boardText.squares[move.landed].name })}
      onPress={() => onSquarePress(move.landed)}
      style={styles.button}
    >
      <Badge
        {...JUMP_STYLES[getMoveJumpKind(move)]}
        label={t('play.jumped_from', { number: move.landed })}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making its row taller.
  button: { minHeight: sizes.touchTarget, marginVertical: -10, justifyContent: 'center' },
});

export default JumpSourceButton;

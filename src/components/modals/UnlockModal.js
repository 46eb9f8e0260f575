import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getBoardAspectRatio } from '../../game/layouts';
import useBoard from '../../hooks/useBoard';
import useContentWidth from '../../hooks/useContentWidth';
import { colors, spacing } from '../../utils/theme';
import BoardView from '../board/BoardView';
import AppText from '../common/AppText';
import Card from '../common/Card';
import UnlockActions from '../library/UnlockActions';
import SquareHeading from '../reading/SquareHeading';
import SquareText from '../reading/SquareText';
import SheetModal from './SheetModal';

// The start of the introduction stays visible below the board.
const PREVIEW_HEIGHT_RATIO = 0.44;

/** Previews a locked board and sells it. `onHidden` receives whether the player chose to play. */
function UnlockModal({ boardId, onHidden }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(boardId);
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  const previewWidth = Math.min(
    useContentWidth() - spacing.md,
    previewHeight * getBoardAspectRatio(board),
  );
  const [closeReason, setCloseReason] = useState(null);
  return (
    <SheetModal
      isVisible={closeReason === null}
      onClose={() => setCloseReason('dismiss')}
      onHidden={() => onHidden(closeReason === 'play')}
      heading={
        <>
          <AppText variant="overline" color={boardTheme.accent}>
            {`${boardText.tradition} · ${t('boards.square_count', { count: board.squareCount })}`}
          </AppText>
          <AppText role="heading" variant="title">
            {boardText.title}
          </AppText>
        </>
      }
      footer={<UnlockActions board={board} onPlay={() => setCloseReason('play')} />}
    >
      <View style={styles.preview}>
        <BoardView board={board} width={previewWidth} accessibilityLabel={boardText.title} />
      </View>
      <AppText variant="reading">{boardText.introduction}</AppText>
      <Card style={styles.sample}>
        <SquareHeading boardId={boardId} squareNumber={board.entrySquare} />
        <SquareText boardId={boardId} squareNumber={board.entrySquare} />
      </Card>
      <AppText variant="caption" color={colors.textMuted}>
        {boardText.sourceNote}
      </AppText>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  sample: { gap: spacing.md, backgroundColor: colors.background },
});

export default UnlockModal;

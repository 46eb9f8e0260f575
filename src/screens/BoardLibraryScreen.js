import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import BoardTile from '../components/library/BoardTile';
import UnlockModal from '../components/modals/UnlockModal';
import { BOARDS } from '../game/boards';
import useContentWidth from '../hooks/useContentWidth';
import useGoBack from '../hooks/useGoBack';
import { selectIsBoardUnlocked } from '../redux/slices/unlocksSlice';
import { changeBoard } from '../redux/thunks/settingsThunks';
import { spacing } from '../utils/theme';

const MIN_COLUMN_WIDTH = 144;

function BoardLibraryScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const [offeredBoardId, setOfferedBoardId] = useState(null);
  const unlockedCount = useSelector(
    (state) => BOARDS.filter(({ id }) => selectIsBoardUnlocked(state, id)).length,
  );
  const contentWidth = useContentWidth();
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)), 1);
  const tileWidth = Math.floor((contentWidth - (columnCount - 1) * spacing.md) / columnCount);

  function selectBoard(boardId) {
    dispatch(changeBoard(boardId));
    goBack();
  }

  function closeOffer(shouldPlay) {
    setOfferedBoardId(null);
    if (shouldPlay) {
      selectBoard(offeredBoardId);
    }
  }

  const subtitle = t('boards.open_count', { open: unlockedCount, total: BOARDS.length });
  return (
    <Screen header={<ScreenHeader title={t('boards.title')} subtitle={subtitle} />}>
      <View style={styles.grid}>
        {BOARDS.map(({ id }) => (
          <BoardTile
            key={id}
            boardId={id}
            width={tileWidth}
            onSelect={() => selectBoard(id)}
            onUnlock={() => setOfferedBoardId(id)}
          />
        ))}
      </View>
      {offeredBoardId && <UnlockModal boardId={offeredBoardId} onHidden={closeOffer} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default BoardLibraryScreen;

import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import BoardThumbnail from '../components/board/BoardThumbnail';
import AppText from '../components/common/AppText';
import InfoCard from '../components/common/InfoCard';
import Screen, { scrollContentStyle } from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import StageSquares from '../components/library/StageSquares';
import useBoard from '../hooks/useBoard';
import useSquareModal from '../hooks/useSquareModal';
import { spacing } from '../utils/theme';

/** A board as a list, which is also how a screen reader reaches every square. */
function BoardGuideScreen({ route }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(route.params.boardId);
  const [squareModal, openSquare] = useSquareModal(board.id);
  return (
    <Screen
      hasOwnScroll
      backdropColor={boardTheme.backdrop}
      header={<ScreenHeader title={boardText.title} subtitle={boardText.tradition} />}
    >
      <FlatList
        data={board.stages}
        keyExtractor={(stage) => String(stage.firstSquare)}
        initialNumToRender={2}
        renderItem={({ index }) => (
          <StageSquares boardId={board.id} stageIndex={index} onSquarePress={openSquare} />
        )}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <BoardThumbnail board={board} size={132} />
            <AppText variant="reading">{boardText.introduction}</AppText>
          </View>
        }
        ListFooterComponent={
          <InfoCard
            icon="library-outline"
            color={boardTheme.accent}
            title={t('boards.sources')}
            text={boardText.sourceNote}
          />
        }
        contentContainerStyle={scrollContentStyle}
      />
      {squareModal}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
});

export default BoardGuideScreen;

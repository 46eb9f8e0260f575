import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { calculateInsights, createInsightEntry, listSquareReflections } from '../../game/insights';
import useBoard from '../../hooks/useBoard';
import useContentWidth from '../../hooks/useContentWidth';
import useJourneyEntries from '../../hooks/useJourneyEntries';
import useSquareModal from '../../hooks/useSquareModal';
import { selectSummaries } from '../../redux/slices/journalSlice';
import { colors } from '../../utils/theme';
import BoardView from '../board/BoardView';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import Card from '../common/Card';
import StatisticRow from '../journal/StatisticRow';
import RankedSquares from './RankedSquares';
import SquareReflections from './SquareReflections';

function useInsights(boardId) {
  const allSummaries = useSelector(selectSummaries);
  const summaries = useMemo(
    () => allSummaries.filter((summary) => summary.boardId === boardId),
    [allSummaries, boardId],
  );
  const { entries, isLoading } = useJourneyEntries(summaries, createInsightEntry);
  const insights = useMemo(
    () => calculateInsights(summaries.map((summary) => entries.get(summary)).filter(Boolean)),
    [entries, summaries],
  );
  return { insights, isLoading: isLoading && entries.size === 0 };
}

function BoardInsights({ boardId }) {
  const { t } = useTranslation();
  const { board } = useBoard(boardId);
  const width = useContentWidth();
  const { insights, isLoading } = useInsights(boardId);
  const [squareModal, openSquare] = useSquareModal(boardId, (squareNumber) => (
    <SquareReflections reflections={listSquareReflections(insights, squareNumber)} />
  ));
  const { journeyCount, visitedSquareCount, reflections, recurringSquares, recurringJumps } =
    insights;
  const statistics = [
    { value: journeyCount, label: t('insights.journeys', { count: journeyCount }) },
    {
      value: `${visitedSquareCount}/${board.squareCount}`,
      label: t('insights.squares_visited'),
      color: colors.gold,
    },
    { value: reflections.length, label: t('summary.reflections', { count: reflections.length }) },
  ];
  const rankingProps = { boardId, onSquarePress: openSquare };
  return (
    <>
      <BoardView
        board={board}
        width={width}
        heatMap={insights.heatMap}
        onSquarePress={openSquare}
        accessibilityLabel={t('insights.map_label')}
      />
      <AppText variant="caption" color={colors.textSecondary} isCentered>
        {t('insights.map_hint')}
      </AppText>
      <Card>
        {isLoading ? (
          <ActivityIndicator color={colors.gold} />
        ) : (
          <StatisticRow statistics={statistics} />
        )}
      </Card>
      {!isLoading && recurringSquares.length === 0 && (
        <Banner icon="repeat" color={colors.violet} message={t('insights.nothing_recurs')} />
      )}
      <RankedSquares
        {...rankingProps}
        title={t('insights.recurring_squares')}
        tallies={recurringSquares}
      />
      <RankedSquares
        {...rankingProps}
        title={t('insights.recurring_jumps')}
        tallies={recurringJumps}
        showsJumps
      />
      {squareModal}
    </>
  );
}

export default BoardInsights;

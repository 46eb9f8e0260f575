import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateJourneyTotals, getRevisitedSquares } from '../../game/journeyStatistics';
import useBoard from '../../hooks/useBoard';
import useContentWidth from '../../hooks/useContentWidth';
import { describeStatus } from '../../utils/describeJourney';
import { colors, spacing } from '../../utils/theme';
import CardFace from '../card/CardFace';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Banner from '../common/Banner';
import Card from '../common/Card';
import PathChart from './PathChart';
import RejectedUploadBanner from './RejectedUploadBanner';
import StatisticRow from './StatisticRow';

const MAX_REVISITED_SQUARE_COUNT = 3;
const MAX_LARGE_INTENTION_LENGTH = 120;
const DRAWN_CARD_WIDTH = 168;
const CARD_INSET = spacing.lg + 1;

function JourneyOverview({ journey }) {
  const { t } = useTranslation();
  const { boardText } = useBoard(journey.boardId);
  const chartWidth = useContentWidth() - 2 * CARD_INSET;
  const { rollCount, arrowCount, snakeCount, reflectionCount } = calculateJourneyTotals(journey);
  const revisitedNames = getRevisitedSquares(journey)
    .slice(0, MAX_REVISITED_SQUARE_COUNT)
    .map((squareNumber) => boardText.squares[squareNumber].name);
  const statistics = [
    { value: rollCount, label: t('summary.rolls', { count: rollCount }) },
    { value: arrowCount, label: t('summary.arrows', { count: arrowCount }), color: colors.gold },
    { value: snakeCount, label: t('summary.snakes', { count: snakeCount }), color: colors.snake },
    { value: reflectionCount, label: t('summary.reflections', { count: reflectionCount }) },
  ];
  return (
    <View style={styles.overview}>
      <Badge {...describeStatus(journey)} style={styles.centered} />
      <AppText
        variant={journey.intention.length > MAX_LARGE_INTENTION_LENGTH ? 'quote' : 'quoteLarge'}
        isCentered
        selectable
      >
        {journey.intention}
      </AppText>
      {journey.syncErrorCode && <RejectedUploadBanner journey={journey} />}
      {journey.mode === 'card' && (
        <View aria-hidden style={styles.centered}>
          <CardFace
            boardId={journey.boardId}
            squareNumber={journey.position}
            width={DRAWN_CARD_WIDTH}
          />
        </View>
      )}
      {journey.mode !== 'card' && rollCount > 0 && (
        <Card style={styles.chart}>
          <PathChart journey={journey} width={chartWidth} />
          <StatisticRow statistics={statistics} />
        </Card>
      )}
      {revisitedNames.length > 0 && (
        <Banner
          icon="repeat"
          color={colors.violet}
          message={t('summary.revisited', {
            names: revisitedNames.join(t('common.list_separator')),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, marginBottom: spacing.xs },
  centered: { alignSelf: 'center' },
  chart: { gap: spacing.xs },
});

export default JourneyOverview;

import { useTranslation } from 'react-i18next';
import { getBoard } from '../../game/boards';
import { isJourneyEnded, isUncancelledSix } from '../../game/journey';
import { getEarlierVisits, isVisit } from '../../game/journeyStatistics';
import { colors } from '../../utils/theme';
import InlineNote from '../common/InlineNote';

/** Explains what the rules did with `move`, where that is not plain from the board. */
function MoveNotes({ journey, move }) {
  const { t } = useTranslation();
  const stepsToGoal = getBoard(journey.boardId).goalSquare - move.landed;
  const hasExtraRoll =
    isUncancelledSix(move) && journey.mode !== 'daily' && !isJourneyEnded(journey);
  const earlierVisitCount = isVisit(move) ? getEarlierVisits(journey, move).length : 0;
  return (
    <>
      {move.outcome === 'cancelled' && (
        <InlineNote
          icon="arrow-undo-outline"
          color={colors.streak}
          message={t('play.three_sixes')}
        />
      )}
      {move.outcome === 'overshoot' && (
        <InlineNote
          icon="flag-outline"
          color={colors.streak}
          message={t('play.overshoot', { roll: stepsToGoal })}
        />
      )}
      {hasExtraRoll && (
        <InlineNote icon="dice-outline" color={colors.gold} message={t('play.extra_roll')} />
      )}
      {earlierVisitCount > 0 && (
        <InlineNote
          icon="repeat"
          color={colors.violet}
          message={t('play.repeat_visit', { count: earlierVisitCount })}
        />
      )}
    </>
  );
}

export default MoveNotes;

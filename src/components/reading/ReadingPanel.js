import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPositionAfterMove } from '../../game/applyRoll';
import { getEarlierReflections } from '../../game/journeyStatistics';
import { getMoveReflections } from '../../game/reflections';
import useMissingReadings from '../../hooks/useMissingReadings';
import { spacing } from '../../utils/theme';
import Card from '../common/Card';
import FadeIn from '../common/FadeIn';
import EntryPrompt from './EntryPrompt';
import JumpSourceButton from './JumpSourceButton';
import MoveNotes from './MoveNotes';
import MoveReading from './MoveReading';
import ReflectionList from './ReflectionList';
import SquareHeading from './SquareHeading';

const EARLIER_REFLECTION_LINE_COUNT = 4;

function ArrivalHeading({ journey, move, onSquarePress }) {
  const { t } = useTranslation();
  const { boardId } = journey;
  return (
    <>
      <SquareHeading
        boardId={boardId}
        squareNumber={getPositionAfterMove(move)}
        trailing={
          move.jumpedTo && (
            <JumpSourceButton boardId={boardId} move={move} onSquarePress={onSquarePress} />
          )
        }
      />
      <MoveNotes journey={journey} move={move} />
      <ReflectionList
        journey={journey}
        title={t('reflection.written_before')}
        reflections={getEarlierReflections(journey, move)}
        maxLineCount={EARLIER_REFLECTION_LINE_COUNT}
      />
    </>
  );
}

/** The reading of the current move, shared by every mode. `sequence` is from `useRollSequence`. */
function ReadingPanel({ journey, sequence, onSquarePress, onLayout }) {
  const { t } = useTranslation();
  const { readingMove: move, isRolling } = sequence;
  const squareNumber = move ? getPositionAfterMove(move) : 0;
  useMissingReadings(journey);

  return (
    <Card onLayout={onLayout} style={[styles.panel, isRolling && styles.dimmed]}>
      <FadeIn key={squareNumber} style={styles.content}>
        {squareNumber === 0 ? (
          <EntryPrompt journey={journey} move={move} />
        ) : (
          <MoveReading
            journey={journey}
            move={move}
            heading={<ArrivalHeading journey={journey} move={move} onSquarePress={onSquarePress} />}
          />
        )}
        <ReflectionList
          journey={journey}
          title={t('reflection.yours')}
          reflections={getMoveReflections(journey, move?.id ?? null)}
        />
      </FadeIn>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  dimmed: { opacity: 0.45 },
  content: { gap: spacing.md },
});

export default ReadingPanel;

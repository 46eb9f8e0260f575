import PersonalReading from './PersonalReading';
import SquareText from './SquareText';
import SupportMessage from './SupportMessage';

/** A square's text with the personal reading, or headed by the support message. */
function SquareReading({
  boardId,
  squareNumber,
  text,
  requiresSupportMessage,
  isLoading,
  onRetry,
}) {
  return (
    <>
      {requiresSupportMessage && <SupportMessage text={text} />}
      <SquareText boardId={boardId} squareNumber={squareNumber}>
        {!requiresSupportMessage && (
          <PersonalReading text={text} isLoading={isLoading} onRetry={onRetry} />
        )}
      </SquareText>
    </>
  );
}

export default SquareReading;

import { useWindowDimensions } from 'react-native';
import PersonalReading from './PersonalReading';
import SquareText from './SquareText';
import SupportMessage from './SupportMessage';

const TABLET_MIN_WIDTH = 768;

/** A square's `heading` and text, with the personal reading or preceded by the support message. */
function SquareReading({
  boardId,
  squareNumber,
  text,
  requiresSupportMessage,
  isLoading,
  onRetry,
  heading,
}) {
  const isPhone = useWindowDimensions().width < TABLET_MIN_WIDTH;
  const hasPersonalReading = !requiresSupportMessage && (Boolean(text) || isLoading);
  return (
    <>
      {requiresSupportMessage && <SupportMessage text={text} />}
      {heading}
      <SquareText
        boardId={boardId}
        squareNumber={squareNumber}
        isCollapsible={isPhone && hasPersonalReading}
      >
        {!requiresSupportMessage && (
          <PersonalReading text={text} isLoading={isLoading} onRetry={onRetry} />
        )}
      </SquareText>
    </>
  );
}

export default SquareReading;

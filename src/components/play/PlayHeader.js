import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { canUndoLastMove } from '../../game/journey';
import useAsyncAction from '../../hooks/useAsyncAction';
import useBoard from '../../hooks/useBoard';
import { undoLastMove } from '../../redux/thunks/rollThunks';
import IconButton from '../common/IconButton';
import ScreenHeader from '../common/ScreenHeader';
import JourneyMenuButton from './JourneyMenuButton';

function PlayHeader({ journey, isRolling }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { boardText } = useBoard(journey.boardId);
  const [undoMove] = useAsyncAction(() => dispatch(undoLastMove(journey.id)));
  return (
    <ScreenHeader
      title={boardText.title}
      subtitle={journey.intention}
      subtitleVariant="quoteSmall"
      action={
        <>
          {journey.mode === 'companion' && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('companion.undo')}
              isDisabled={isRolling || !canUndoLastMove(journey)}
              onPress={undoMove}
            />
          )}
          <JourneyMenuButton journey={journey} />
        </>
      }
    />
  );
}

export default PlayHeader;

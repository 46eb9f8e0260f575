import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { EMPTY_INTENTION } from '../game/journey';
import { normalizeText } from '../game/text';
import { showErrorToast, toastShown } from '../redux/slices/toastsSlice';
import { requestUnsavedReading, saveCard, saveCardReading } from '../redux/thunks/cardThunks';
import { selectCanRequestReadings } from '../redux/thunks/readingThunks';
import { formatCardText } from '../utils/formatJourneyText';
import useAsyncAction from './useAsyncAction';
import useDraftForm from './useDraftForm';
import useServices from './useServices';

/** The state of Card Draw. `card` is null while the card is face down. */
export default function useCardDraw(board) {
  const dispatch = useDispatch();
  const { haptics, random, sharing } = useServices();
  const canRequest = useSelector(selectCanRequestReadings);
  const { form, removeDraft } = useDraftForm('card', EMPTY_INTENTION);
  const [card, setCard] = useState(null);

  // The id keeps a late result from reaching a card that was drawn afterwards.
  function updateCard(cardId, changes) {
    setCard((current) => (current?.id === cardId ? { ...current, ...changes } : current));
  }

  async function loadReading(drawnCard) {
    updateCard(drawnCard.id, { isReadingLoading: true });
    const reading = await dispatch(requestUnsavedReading(drawnCard));
    updateCard(drawnCard.id, { isReadingLoading: false, reading });
    return reading;
  }

  async function retryReading() {
    if (!(await loadReading(card))) {
      dispatch(toastShown({ messageKey: 'errors.network_error', tone: 'info' }));
    }
  }

  const loadMissingReading = useEffectEvent(() => {
    if (card && !card.reading && !card.isReadingLoading) {
      dispatch(requestUnsavedReading(card)).then(
        (reading) => reading && updateCard(card.id, { reading }),
      );
    }
  });
  useEffect(() => {
    if (canRequest) {
      loadMissingReading();
    }
  }, [canRequest]);

  // The card can be saved before its reading arrives.
  useEffect(() => {
    if (card?.journeyId && card.reading) {
      dispatch(saveCardReading(card.journeyId, card.reading)).catch((error) =>
        dispatch(showErrorToast(error)),
      );
    }
  }, [card, dispatch]);

  const drawCard = form.handleSubmit(({ intention, topic }) => {
    const drawnCard = {
      id: random.createId(),
      boardId: board.id,
      squareNumber: random.drawInteger(board.squareCount),
      intention: normalizeText(intention),
      topic,
    };
    Keyboard.dismiss();
    haptics.playImpact();
    setCard(drawnCard);
    loadReading(drawnCard);
  });

  const [saveToJournal, isSaving] = useAsyncAction(async () => {
    updateCard(card.id, { journeyId: await dispatch(saveCard(card)) });
    await removeDraft();
    dispatch(toastShown({ messageKey: 'card.saved', tone: 'success' }));
  });

  const [shareCard] = useAsyncAction(() => sharing.shareText(formatCardText(card)));

  return {
    control: form.control,
    card,
    drawCard,
    resetCard: () => setCard(null),
    retryReading,
    saveToJournal,
    isSaving,
    shareCard,
  };
}

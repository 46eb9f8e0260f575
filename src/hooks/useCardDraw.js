import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { EMPTY_INTENTION } from '../game/journey';
import { normalizeText } from '../game/text';
import { toastShown } from '../redux/slices/toastsSlice';
import { requestUnsavedReading, saveCard } from '../redux/thunks/cardThunks';
import { formatCardText } from '../utils/formatJourneyText';
import useAsyncAction from './useAsyncAction';
import useDraftForm from './useDraftForm';
import useServices from './useServices';

/** The state of Card Draw. `card` is null while the card is face down. */
export default function useCardDraw(board) {
  const dispatch = useDispatch();
  const { haptics, random, sharing } = useServices();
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
  }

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
    retryReading: () => loadReading(card),
    saveToJournal,
    isSaving,
    shareCard,
  };
}

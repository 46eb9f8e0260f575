import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CardDeck from '../components/card/CardDeck';
import FlippingCard, { FLIP_DURATION_MS } from '../components/card/FlippingCard';
import Button from '../components/common/Button';
import ButtonBar from '../components/common/ButtonBar';
import IconButton from '../components/common/IconButton';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import IntentionFields from '../components/intention/IntentionFields';
import SquareReading from '../components/reading/SquareReading';
import useAnnouncement from '../hooks/useAnnouncement';
import useBoard from '../hooks/useBoard';
import useCardDraw from '../hooks/useCardDraw';
import useHasElapsed from '../hooks/useHasElapsed';
import { selectCurrentBoardId } from '../redux/slices/unlocksSlice';

function RevealedCard({ draw }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { boardId, squareNumber, intention, reading, isReadingLoading, journeyId } = draw.card;
  const { boardText, boardTheme } = useBoard(boardId);
  // Save takes the position of Draw, so a double tap would save a card that is still face down.
  const isFaceUp = useHasElapsed(FLIP_DURATION_MS / 2);
  useAnnouncement(boardText.squares[squareNumber].name);

  const shareProps = {
    label: t('common.share'),
    icon: 'share-outline',
    isDisabled: !isFaceUp,
    onPress: draw.shareCard,
  };
  const mainButton = journeyId ? (
    <Button
      label={t('card.open')}
      onPress={() => navigation.replace('JourneySummary', { journeyId })}
    />
  ) : (
    <Button
      label={t('card.save')}
      isLoading={draw.isSaving}
      isDisabled={!isFaceUp}
      onPress={draw.saveToJournal}
    />
  );
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={
        <ScreenHeader
          title={t('card.title')}
          subtitle={intention}
          subtitleVariant="quoteSmall"
          action={
            <IconButton icon="refresh" label={t('card.draw_again')} onPress={draw.resetCard} />
          }
        />
      }
      footer={<ButtonBar secondary={shareProps}>{mainButton}</ButtonBar>}
    >
      <FlippingCard boardId={boardId} squareNumber={squareNumber} />
      <SquareReading
        boardId={boardId}
        squareNumber={squareNumber}
        text={reading?.text}
        requiresSupportMessage={reading?.requiresSupportMessage}
        isLoading={isReadingLoading}
        onRetry={draw.retryReading}
      />
    </Screen>
  );
}

function CardDrawScreen() {
  const { t } = useTranslation();
  const { board, boardTheme } = useBoard(useSelector(selectCurrentBoardId));
  const draw = useCardDraw(board);
  if (draw.card) {
    return <RevealedCard draw={draw} />;
  }
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={<ScreenHeader title={t('card.title')} subtitle={t('card.subtitle')} />}
      footer={<Button label={t('card.draw')} icon="sparkles-outline" onPress={draw.drawCard} />}
    >
      <IntentionFields control={draw.control} />
      <CardDeck boardId={board.id} />
    </Screen>
  );
}

export default CardDrawScreen;

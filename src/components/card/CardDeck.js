import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../utils/theme';
import CardFace from './CardFace';

const MAX_CARD_WIDTH = 190;

/** Three face-down cards, fanned out. */
function CardDeck({ boardId }) {
  const width = Math.min(useWindowDimensions().height / 4.6, MAX_CARD_WIDTH);
  const cardBack = <CardFace boardId={boardId} width={width} />;
  return (
    <View aria-hidden style={styles.deck}>
      <View style={[styles.lowerCard, styles.firstCard]}>{cardBack}</View>
      <View style={[styles.lowerCard, styles.secondCard]}>{cardBack}</View>
      {cardBack}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  lowerCard: { position: 'absolute', opacity: 0.45 },
  firstCard: { transform: [{ translateX: -48 }, { rotate: '-10deg' }, { scale: 0.92 }] },
  secondCard: { transform: [{ translateX: 48 }, { rotate: '10deg' }, { scale: 0.92 }] },
});

export default CardDeck;

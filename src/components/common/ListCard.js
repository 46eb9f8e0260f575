import { StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme';
import Card from './Card';

/** A card that holds `ListRow`s, which bring their own horizontal padding. */
function ListCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});

export default ListCard;

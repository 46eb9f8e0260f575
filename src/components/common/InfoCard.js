import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

function InfoCard({ icon, color, title, text }) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={icon} color={color} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="reading" color={colors.textSecondary}>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

export default InfoCard;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

const SINGLE_COLUMN_FONT_SCALE = 1.3;
const MODES = [
  { key: 'conversation', icon: 'chatbubbles-outline', color: colors.violet, route: 'Conversation' },
  { key: 'card', icon: 'sparkles-outline', color: colors.gold, route: 'CardDraw' },
  { key: 'multiplayer', icon: 'people-outline', color: colors.blue, route: 'Multiplayer' },
  {
    key: 'companion',
    icon: 'dice-outline',
    color: colors.success,
    route: 'Intention',
    params: { mode: 'companion' },
  },
];

function ModeGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '45%';
  return (
    <View style={styles.grid}>
      {MODES.map(({ key, icon, color, route, params }) => (
        <Card
          key={key}
          label={`${t(`${key}.title`)}, ${t(`home.${key}_hint`)}`}
          onPress={() => navigation.navigate(route, params)}
          style={[styles.card, { flexBasis }]}
        >
          <IconTile icon={icon} color={color} />
          <AppText variant="label" style={styles.title}>
            {t(`${key}.title`)}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(`home.${key}_hint`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, padding: 14 },
  title: { marginTop: spacing.sm },
});

export default ModeGrid;

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBoard } from '../../game/boards';
import { colors, spacing } from '../../utils/theme';
import BoardThumbnail from '../board/BoardThumbnail';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';

function DailyQuestionCard({ journey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      label={`${t('play.see_board')}, ${journey.intention}`}
      onPress={() => navigation.navigate('BoardPlay', { journeyId: journey.id })}
      style={styles.card}
    >
      <AppText variant="quote" numberOfLines={2} style={styles.intention}>
        {journey.intention}
      </AppText>
      <BoardThumbnail board={getBoard(journey.boardId)} size={30} />
      <Icon name="chevron-forward" size={18} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 10 },
  intention: { flex: 1 },
});

export default DailyQuestionCard;

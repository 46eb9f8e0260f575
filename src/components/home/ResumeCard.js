import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getBoard } from '../../game/boards';
import { getBoardText } from '../../i18n';
import { getPlayRoute } from '../../navigation/playRoutes';
import { selectResumableSummary } from '../../redux/slices/journalSlice';
import { describeStatus } from '../../utils/describeJourney';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ProgressBar from '../common/ProgressBar';

function ResumeCard({ currentBoardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSelector(selectResumableSummary);
  if (!summary) {
    return null;
  }
  const { position, intention, boardId } = summary;
  const facts = [
    boardId === currentBoardId ? describeStatus(summary).label : getBoardText(boardId).title,
    position > 0 && t('square.number', { number: position }),
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="caption" color={colors.textSecondary}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="quote" numberOfLines={2} style={styles.intention}>
          {intention}
        </AppText>
        <ProgressBar fraction={position / getBoard(boardId).goalSquare} />
      </View>
      <Button
        label={t('home.resume')}
        variant="accent"
        size="small"
        onPress={() => navigation.navigate(getPlayRoute(summary.mode), { journeyId: summary.id })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 14 },
  texts: { flex: 1 },
  intention: { marginBottom: 6 },
  button: { maxWidth: '50%' },
});

export default ResumeCard;

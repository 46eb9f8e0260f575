import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDailyStatus from '../../hooks/useDailyStatus';
import { colors } from '../../utils/theme';
import Badge from '../common/Badge';
import IconTile from '../common/IconTile';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';

function DailyCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { streak, isStreakVisible, isDoneToday } = useDailyStatus();
  const subtitle = t(isDoneToday ? 'home.daily_done' : 'home.daily_waiting');
  const streakText = isStreakVisible && streak > 0 && t('home.streak', { count: streak });
  return (
    <ListCard>
      <ListRow
        label={[t('daily.title'), subtitle, streakText].filter(Boolean).join(', ')}
        leading={<IconTile icon={isDoneToday ? 'checkmark' : 'flame'} color={colors.streak} />}
        title={t('daily.title')}
        subtitle={subtitle}
        trailing={streakText ? <Badge label={streakText} color={colors.streak} /> : undefined}
        onPress={() => navigation.navigate('DailyPractice')}
      />
    </ListCard>
  );
}

export default DailyCard;

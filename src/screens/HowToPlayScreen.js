import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import InfoCard from '../components/common/InfoCard';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import useBoard from '../hooks/useBoard';
import { colors } from '../utils/theme';

const STEPS = [
  { key: 'ask', icon: 'help', color: colors.violet },
  { key: 'roll', icon: 'dice-outline', color: colors.gold },
  { key: 'read', icon: 'book-outline', color: colors.blue },
  { key: 'jumps', icon: 'swap-vertical', color: colors.snake },
];

function getGoalTextKey({ exactFinish, goalSquare, squareCount }) {
  if (exactFinish) {
    return 'how_to_play.goal_exact';
  }
  return goalSquare < squareCount ? 'how_to_play.goal_passable' : 'how_to_play.goal_last';
}

function HowToPlayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(route.params.boardId);
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={<ScreenHeader title={t('how_to_play.title')} subtitle={boardText.title} />}
    >
      {STEPS.map(({ key, icon, color }) => (
        <InfoCard
          key={key}
          icon={icon}
          color={color}
          title={t(`how_to_play.${key}_title`)}
          text={t(`how_to_play.${key}_text`)}
        />
      ))}
      <InfoCard
        icon="flag-outline"
        color={colors.success}
        title={t('how_to_play.goal_title')}
        text={t(getGoalTextKey(board), { number: board.goalSquare })}
      />
      <Button
        label={t('play.all_squares')}
        icon="list-outline"
        variant="secondary"
        onPress={() => navigation.navigate('BoardGuide', { boardId: board.id })}
      />
    </Screen>
  );
}

export default HowToPlayScreen;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import IconTile from '../components/common/IconTile';
import ListCard from '../components/common/ListCard';
import ListRow from '../components/common/ListRow';
import Screen from '../components/common/Screen';
import BoardHero from '../components/home/BoardHero';
import DailyCard from '../components/home/DailyCard';
import HomeHeader from '../components/home/HomeHeader';
import ModeGrid from '../components/home/ModeGrid';
import ResumeCard from '../components/home/ResumeCard';
import MembershipCard from '../components/multiplayer/MembershipCard';
import { selectSummaries } from '../redux/slices/journalSlice';
import { selectCurrentBoardId } from '../redux/slices/unlocksSlice';
import { getBoardTheme } from '../utils/boardThemes';
import { colors } from '../utils/theme';

function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const boardId = useSelector(selectCurrentBoardId);
  const isFirstVisit = useSelector((state) => selectSummaries(state).length === 0);

  const howToPlayCard = (
    <ListCard>
      <ListRow
        leading={<IconTile icon="compass-outline" color={colors.snake} />}
        title={t('how_to_play.title')}
        subtitle={t('home.how_to_play_hint')}
        onPress={() => navigation.navigate('HowToPlay', { boardId })}
      />
    </ListCard>
  );
  return (
    <Screen backdropColor={getBoardTheme(boardId).backdrop} header={<HomeHeader />}>
      <BoardHero boardId={boardId}>
        <Button
          label={t('home.start_quest')}
          onPress={() => navigation.navigate('Intention')}
          style={styles.start}
        />
        <Button
          label={t('boards.title')}
          icon="grid-outline"
          variant="secondary"
          onPress={() => navigation.navigate('BoardLibrary')}
          style={styles.boards}
        />
      </BoardHero>
      <MembershipCard />
      {isFirstVisit ? howToPlayCard : <ResumeCard currentBoardId={boardId} />}
      <DailyCard />
      <ModeGrid />
      {!isFirstVisit && howToPlayCard}
    </Screen>
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 6 },
  boards: { flexGrow: 1 },
});

export default HomeScreen;

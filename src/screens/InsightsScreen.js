import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import BoardInsights from '../components/insights/BoardInsights';
import BoardChips from '../components/journal/BoardChips';
import { getBoardText } from '../i18n';
import { selectJournalBoardIds } from '../redux/slices/journalSlice';
import { selectCurrentBoardId } from '../redux/slices/unlocksSlice';

function InsightsScreen({ navigation }) {
  const { t } = useTranslation();
  const boardIds = useSelector(selectJournalBoardIds);
  const [chosenBoardId, setChosenBoardId] = useState(useSelector(selectCurrentBoardId));
  const boardId = boardIds.includes(chosenBoardId) ? chosenBoardId : boardIds[0];
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('insights.title')}
          subtitle={boardId && getBoardText(boardId).title}
        />
      }
    >
      {boardIds.length > 1 && (
        <BoardChips boardIds={boardIds} selectedId={boardId} onSelect={setChosenBoardId} />
      )}
      {boardId ? (
        <BoardInsights key={boardId} boardId={boardId} />
      ) : (
        <EmptyState icon="stats-chart-outline" message={t('insights.empty')}>
          <Button label={t('home.start_quest')} onPress={() => navigation.navigate('Intention')} />
        </EmptyState>
      )}
    </Screen>
  );
}

export default InsightsScreen;

import { isSameMonth } from 'date-fns/isSameMonth';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import Screen, { scrollContentStyle } from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import SectionLabel from '../components/common/SectionLabel';
import BoardChips from '../components/journal/BoardChips';
import JourneyRow from '../components/journal/JourneyRow';
import SearchField from '../components/journal/SearchField';
import SyncBanner from '../components/journal/SyncBanner';
import useJournalList from '../hooks/useJournalList';
import { requestFullSync } from '../redux/thunks/sync/syncThunks';
import { formatDate } from '../utils/formatDate';
import { spacing } from '../utils/theme';

function JournalScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const list = useJournalList();

  useEffect(() => {
    dispatch(requestFullSync());
  }, [dispatch]);

  function renderSummary({ item: summary, index }) {
    const startsMonth =
      index === 0 || !isSameMonth(summary.startedAt, list.summaries[index - 1].startedAt);
    return (
      <View style={styles.group}>
        {startsMonth && (
          <SectionLabel>{formatDate(summary.startedAt, 'monthYear', i18n.language)}</SectionLabel>
        )}
        <JourneyRow summary={summary} excerpt={list.getExcerpt(summary)} />
      </View>
    );
  }

  const controls = (
    <View style={styles.group}>
      <SyncBanner />
      {!list.isJournalEmpty && (
        <>
          <SearchField
            query={list.query}
            onChange={list.changeQuery}
            isSearching={list.isSearching}
          />
          <BoardChips
            boardIds={[null, ...list.boardIds]}
            selectedId={list.boardId}
            onSelect={list.setBoardId}
          />
        </>
      )}
    </View>
  );
  const emptyState = list.isJournalEmpty ? (
    <EmptyState icon="book-outline" message={t('journal.empty')}>
      <Button label={t('home.start_quest')} onPress={() => navigation.navigate('Intention')} />
    </EmptyState>
  ) : (
    <EmptyState icon="search" message={t('journal.no_match')}>
      <Button label={t('journal.show_all')} variant="secondary" onPress={list.clearFilters} />
    </EmptyState>
  );
  const insightsButton = (
    <IconButton
      icon="stats-chart-outline"
      label={t('insights.title')}
      onPress={() => navigation.navigate('Insights')}
    />
  );

  return (
    <Screen
      hasOwnScroll
      header={<ScreenHeader title={t('journal.title')} action={insightsButton} />}
    >
      <FlatList
        data={list.summaries}
        renderItem={renderSummary}
        ListHeaderComponent={controls}
        ListEmptyComponent={list.isSearching ? null : emptyState}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});

export default JournalScreen;

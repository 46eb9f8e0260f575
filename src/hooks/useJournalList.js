import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { createSearchEntry, findExcerpt, matchesTerms, parseQuery } from '../game/search';
import { selectJournalBoardIds, selectSummariesByDate } from '../redux/slices/journalSlice';
import useJourneyEntries from './useJourneyEntries';

const NO_SUMMARIES = [];

/** The Journal's summaries after the board filter and the search. */
export default function useJournalList() {
  const allSummaries = useSelector(selectSummariesByDate);
  const boardIds = useSelector(selectJournalBoardIds);
  const [chosenBoardId, setBoardId] = useState(null);
  const [query, setQuery] = useState('');
  const [hasSearched, setHasSearched] = useState(false);
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseQuery(deferredQuery), [deferredQuery]);
  const boardId = boardIds.includes(chosenBoardId) ? chosenBoardId : null;
  // The journeys themselves are read only once the player searches.
  const { entries, isLoading } = useJourneyEntries(
    hasSearched ? allSummaries : NO_SUMMARIES,
    createSearchEntry,
  );

  const summaries = useMemo(() => {
    const getEntry = (summary) => entries.get(summary) ?? createSearchEntry(summary);
    return allSummaries
      .filter((summary) => boardId === null || summary.boardId === boardId)
      .filter((summary) => terms.length === 0 || matchesTerms(getEntry(summary), terms));
  }, [allSummaries, boardId, entries, terms]);

  function changeQuery(text) {
    setQuery(text);
    setHasSearched(true);
  }

  function clearFilters() {
    setQuery('');
    setBoardId(null);
  }

  return {
    summaries,
    isJournalEmpty: allSummaries.length === 0,
    isSearching: isLoading && terms.length > 0,
    getExcerpt: (summary) =>
      entries.get(summary) ? findExcerpt(entries.get(summary), terms) : undefined,
    boardIds,
    boardId,
    setBoardId,
    query,
    changeQuery,
    clearFilters,
  };
}

import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../redux/slices/toastsSlice';
import { mapJourneys } from '../redux/thunks/journeyThunks';

/**
 * Reads the journeys of `summaries` and returns a Map from summary to `createEntry(journey)`, with
 * whether a read is still running. A summary is replaced whenever its journey changes, so only new
 * and changed journeys are read again. An undecodable journey maps to null.
 */
export default function useJourneyEntries(summaries, createEntry) {
  const dispatch = useDispatch();
  const [entries, setEntries] = useState(() => new Map());

  useEffect(() => {
    const missingSummaries = summaries.filter((summary) => !entries.has(summary));
    const abortController = new AbortController();

    function addEntries(newEntries) {
      if (!abortController.signal.aborted) {
        const pairs = missingSummaries.map((summary, index) => [
          summary,
          newEntries[index] ?? null,
        ]);
        setEntries(new Map([...entries, ...pairs]));
      }
    }

    if (missingSummaries.length > 0) {
      dispatch(mapJourneys(missingSummaries, createEntry, abortController.signal)).then(
        addEntries,
        (error) => {
          dispatch(showErrorToast(error));
          addEntries([]);
        },
      );
    }
    return () => abortController.abort();
  }, [createEntry, dispatch, entries, summaries]);

  return { entries, isLoading: summaries.some((summary) => !entries.has(summary)) };
}

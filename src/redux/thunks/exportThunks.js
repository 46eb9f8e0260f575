import { getLocalDate } from '../../game/streak';
import { EXPORT_FORMATS } from '../../utils/journalExport';
import { selectDailyDates } from '../slices/dailySlice';
import { selectSummariesByDate } from '../slices/journalSlice';
import { toastShown } from '../slices/toastsSlice';
import { mapJourneys } from './journeyThunks';

/** Offers the whole journal as one file in the share sheet. It makes no request. */
export function exportJournal(formatName) {
  return async (dispatch, getState, { clock, sharing }) => {
    const { extension, mimeType, convertJourney, formatFile } = EXPORT_FORMATS[formatName];
    const exportedAt = clock.getTimestamp();
    const results = await dispatch(mapJourneys(selectSummariesByDate(getState()), convertJourney));
    const journeys = results.filter(Boolean);
    if (journeys.length < results.length) {
      dispatch(toastShown({ messageKey: 'export.incomplete', tone: 'danger', isPersistent: true }));
    }
    await sharing.shareFile({
      fileName: `aroha-${getLocalDate(exportedAt)}.${extension}`,
      mimeType,
      text: formatFile({ exportedAt, dailyDates: selectDailyDates(getState()), journeys }),
    });
  };
}

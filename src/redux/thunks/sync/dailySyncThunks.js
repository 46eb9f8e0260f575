import { isRejection } from '../../../services/api/ApiError';
import { dailyRecordsChanged } from '../../slices/dailySlice';

/** Merges `records` ({ [date]: { journeyId, isSynced? } }) into the stored daily records. */
function writeDailyRecords(records) {
  return async (dispatch, getState, { journals }) => {
    const { dailyRecords } = journals.getActive();
    await dailyRecords.updateValue((storedRecords) => ({ ...storedRecords, ...records }));
    dispatch(dailyRecordsChanged(dailyRecords.getValue()));
  };
}

export function uploadDailyRecords() {
  return async (dispatch, getState, { api, journals }) => {
    const records = Object.entries(journals.getActive().dailyRecords.getValue());
    for (const [date, { journeyId }] of records.filter(([, record]) => !record.isSynced)) {
      try {
        await api.putDailyRecord(date, journeyId);
        await dispatch(writeDailyRecords({ [date]: { journeyId, isSynced: true } }));
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
      }
    }
  };
}

export function downloadDailyRecords() {
  return async (dispatch, getState, { api }) => {
    const { records } = await api.listDailyRecords();
    const entries = records.map(({ date, journeyId }) => [date, { journeyId, isSynced: true }]);
    await dispatch(writeDailyRecords(Object.fromEntries(entries)));
  };
}

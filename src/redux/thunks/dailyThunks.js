import { listReminderInstants } from '../../game/reminderSchedule';
import { getLocalDate } from '../../game/streak';
import i18n from '../../i18n';
import { dailyRecordsChanged, selectDailyDates } from '../slices/dailySlice';
import { selectSettings } from '../slices/settingsSlice';
import { toastShown } from '../slices/toastsSlice';
import { playRoll } from './rollThunks';

/** Plays today's roll. Resolves to the move, or to null when today already has one. */
export function playDailyRoll(journeyId) {
  return async (dispatch, getState, { clock, journals }) => {
    const { dailyRecords } = journals.getActive();
    const today = getLocalDate(clock.getTimestamp());
    const hasRolledToday = () => today in dailyRecords.getValue();

    function reserveToday(transaction) {
      if (hasRolledToday()) {
        return false;
      }
      dailyRecords.stageValue(transaction, (records) => ({ ...records, [today]: { journeyId } }));
      return true;
    }

    const move = await dispatch(playRoll(journeyId, null, reserveToday));
    dispatch(dailyRecordsChanged(dailyRecords.getValue()));
    if (!move && hasRolledToday()) {
      dispatch(toastShown({ messageKey: 'daily.come_back', tone: 'info' }));
    }
    return move;
  };
}

export function scheduleReminders() {
  return async (dispatch, getState, { clock, reminders }) => {
    const time = selectSettings(getState()).reminderTime;
    const recordedDates = selectDailyDates(getState());
    const instants = time
      ? listReminderInstants({ time, recordedDates, now: clock.getTimestamp() })
      : [];
    try {
      const content = { title: i18n.t('daily.title'), body: i18n.t('reminder.notification') };
      await reminders.replaceReminders(instants, content);
    } catch {
      dispatch(toastShown({ messageKey: 'reminder.failed', tone: 'danger' }));
    }
  };
}

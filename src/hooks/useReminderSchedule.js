import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectDailyDates } from '../redux/slices/dailySlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import { scheduleReminders } from '../redux/thunks/dailyThunks';
import useServices from './useServices';

/** Keeps the scheduled reminders in step with the settings, the rolls and the time zone. */
export default function useReminderSchedule() {
  const dispatch = useDispatch();
  const { lifecycle } = useServices();
  const { language, reminderTime } = useSelector(selectSettings);
  const dates = useSelector(selectDailyDates);

  useEffect(() => {
    dispatch(scheduleReminders());
    return lifecycle.subscribeToAppState((isActive) => isActive && dispatch(scheduleReminders()));
  }, [dates, dispatch, language, lifecycle, reminderTime]);
}

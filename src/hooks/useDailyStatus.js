import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { calculateStreak } from '../game/streak';
import { selectDailyDates } from '../redux/slices/dailySlice';
import { selectSettings } from '../redux/slices/settingsSlice';
import useToday from './useToday';

export default function useDailyStatus() {
  const today = useToday();
  const dates = useSelector(selectDailyDates);
  const { isStreakVisible } = useSelector(selectSettings);
  const streak = useMemo(() => calculateStreak(dates, today), [dates, today]);
  const isDoneToday = dates.includes(today);
  const hasStreakRestarted = streak === (isDoneToday ? 1 : 0) && dates.length > streak;
  return { today, dates, streak, isStreakVisible, isDoneToday, hasStreakRestarted };
}

import i18n from '../i18n';
import { formatDate } from './formatDate';
import { colors } from './theme';

const STATUS_STYLES = {
  awaiting_entry: { icon: 'hourglass-outline', color: colors.gold },
  in_progress: { icon: 'compass-outline', color: colors.gold },
  completed: { icon: 'checkmark', color: colors.success },
  abandoned: { icon: 'close', color: colors.textSecondary },
  card: { icon: 'sparkles-outline', color: colors.violet },
};

/** Returns the `label`, `icon` and `color` of a journey's or a summary's status. */
export function describeStatus({ mode, status }) {
  const key = mode === 'card' ? 'card' : status;
  return { label: i18n.t(`statuses.${key}`), ...STATUS_STYLES[key] };
}

export function formatJourneyDates({ startedAt, endedAt }) {
  const start = formatDate(startedAt, 'shortDate', i18n.language);
  const end = formatDate(endedAt ?? startedAt, 'shortDate', i18n.language);
  return start === end ? start : `${start} – ${end}`;
}

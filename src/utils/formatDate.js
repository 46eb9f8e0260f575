import { getLanguage } from '../i18n/languages';

const DATE_FORMATS = {
  dayMonth: { day: 'numeric', month: 'short' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
};

// Constructing a formatter costs far more than using it.
const formatters = new Map();

/** Formats `date` (a Date or an ISO 8601 timestamp) with the DATE_FORMATS entry `formatName`. */
export function formatDate(date, formatName, languageCode) {
  const localDate = new Date(date);
  // A formatter keeps the time zone of its construction, so travel needs a new one.
  const key = `${languageCode}:${formatName}:${localDate.getTimezoneOffset()}`;
  if (!formatters.has(key)) {
    const { formatTag } = getLanguage(languageCode);
    formatters.set(key, new Intl.DateTimeFormat(formatTag, DATE_FORMATS[formatName]));
  }
  return formatters.get(key).format(localDate);
}

/** Returns a Date at local `time` ('HH:mm') on a fixed day that has no daylight-saving change. */
export function parseTimeOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2025, 0, 15, hours, minutes);
}

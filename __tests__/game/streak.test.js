import { listReminderInstants } from '../../src/game/reminderSchedule';
import { calculateStreak, getLocalDate, listWeekDates } from '../../src/game/streak';

// jest.config.js sets the time zone to America/New_York.
const THREE_DATES = ['2027-01-06', '2027-01-07', '2027-01-08'];

test('counts consecutive dates up to today', () => {
  expect(calculateStreak(THREE_DATES, '2027-01-08')).toBe(3);
});

test('keeps the streak before the roll of the next date, as after travel east', () => {
  expect(calculateStreak(THREE_DATES, '2027-01-09')).toBe(3);
});

test('keeps the whole streak when travel west returns to the previous date', () => {
  expect(calculateStreak(THREE_DATES, '2027-01-07')).toBe(3);
});

test('is zero after a missed day', () => {
  expect(calculateStreak(THREE_DATES, '2027-01-10')).toBe(0);
});

test('restarts at one with the first roll after a missed day', () => {
  expect(calculateStreak([...THREE_DATES, '2027-01-10'], '2027-01-10')).toBe(1);
});

test('ignores a date recorded while the clock was set back by a year', () => {
  expect(calculateStreak(['2026-01-08', ...THREE_DATES], '2027-01-08')).toBe(3);
});

test.each([
  ['start', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['end', ['2027-11-06', '2027-11-07', '2027-11-08']],
])('continues across the %s of daylight-saving time', (_, dates) => {
  expect(calculateStreak(dates, dates[2])).toBe(3);
});

test('takes the date from the device time zone, not from UTC', () => {
  expect(getLocalDate('2027-01-09T03:00:00.000Z')).toBe('2027-01-08');
});

test('starts the week strip six days before today', () => {
  expect(listWeekDates('2027-01-03')[0]).toBe('2026-12-28');
});

describe('listReminderInstants', () => {
  function listFirstTwo(options) {
    const instants = listReminderInstants({ time: '08:00', recordedDates: [], ...options });
    return instants.slice(0, 2).map((instant) => instant.toISOString());
  }

  test('keeps the local time across a daylight-saving change', () => {
    expect(listFirstTwo({ now: '2027-03-13T10:00:00.000Z' })).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  test('skips a date that has its roll', () => {
    const [first] = listFirstTwo({
      now: '2027-01-08T10:00:00.000Z',
      recordedDates: ['2027-01-08'],
    });

    expect(first).toBe('2027-01-09T13:00:00.000Z');
  });

  test('skips a time that has passed', () => {
    expect(listFirstTwo({ now: '2027-01-08T14:00:00.000Z' })[0]).toBe('2027-01-09T13:00:00.000Z');
  });
});

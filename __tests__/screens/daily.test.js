import { screen } from '@testing-library/react-native';
import { createPlayedJourney } from '../../test/factories';
import {
  advanceTime,
  pressControl,
  readStoredJourneys,
  renderWithJourneys,
  rollDie,
  runAndSettle,
} from '../../test/renderApp';

async function openDailyPractice(rolls = []) {
  const services = await renderWithJourneys([createPlayedJourney({ mode: 'daily', rolls })]);
  await pressControl(/^Daily Practice/);
  return services;
}

async function foregroundAt({ lifecycle }, localTime) {
  jest.setSystemTime(new Date(localTime));
  await runAndSettle(() => lifecycle.setActive(true));
}

async function countStoredMoves(services) {
  const [{ moves }] = await readStoredJourneys(services);
  return moves.length;
}

function getHomeCardLabel() {
  return screen.getByRole('button', { name: /^Daily Practice/ }).props.accessibilityLabel;
}

test('grants no second roll after a 6', async () => {
  const services = await openDailyPractice();

  await rollDie(services, 6);
  await rollDie(services, 2);

  expect(await countStoredMoves(services)).toBe(1);
});

test('grants no roll when the clock is set back to a date that has one', async () => {
  const services = await openDailyPractice();
  await rollDie(services, 2);
  await foregroundAt(services, '2027-01-09T09:00');
  await rollDie(services, 2);

  await foregroundAt(services, '2027-01-08T22:00');
  await rollDie(services, 2);

  expect(await countStoredMoves(services)).toBe(2);
});

test('counts a failed entry for the streak', async () => {
  const services = await openDailyPractice();

  await rollDie(services, 2);
  await pressControl('Back');

  expect(getHomeCardLabel()).toBe('Daily Practice, Done for today, 1 day');
});

test('notices midnight while open', async () => {
  const services = await openDailyPractice();
  await rollDie(services, 2);
  await foregroundAt(services, '2027-01-08T23:59:58');

  await advanceTime(2000);

  expect(screen.getByText('Saturday 9 January')).toBeOnTheScreen();
});

test('shows the goal overlay after the roll that reaches the goal', async () => {
  const services = await openDailyPractice([6, 4, 5]);

  await rollDie(services, 4);

  expect(screen.getByText('4 rolls from your question to here')).toBeOnTheScreen();
});

test('dates the moves in the summary of a journey that spans days', async () => {
  const services = await openDailyPractice([6]);
  await foregroundAt(services, '2027-01-11T09:00');
  await rollDie(services, 1);

  for (const name of ['Back', 'Journal', /^Should I move/]) {
    await pressControl(name);
  }

  expect(screen.getByText('11 Jan · Square 7')).toBeOnTheScreen();
});

test('keeps the streak after the journey is finished', async () => {
  const services = await openDailyPractice();
  await rollDie(services, 6);

  for (const name of [
    /^See the board/,
    'Journey options',
    'Finish journey',
    'Finish journey',
    'Back',
    'Back',
  ]) {
    await pressControl(name);
  }

  expect(getHomeCardLabel()).toBe('Daily Practice, Done for today, 1 day');
});

test('keeps the streak after the journey is deleted', async () => {
  const services = await openDailyPractice();
  await rollDie(services, 6);

  for (const name of ['Back', 'Journal', /^Should I move/, 'Delete journey', 'Delete', 'Back']) {
    await pressControl(name);
  }

  expect(getHomeCardLabel()).toBe('Daily Practice, Done for today, 1 day');
});

test('hides the streak when Settings says so', async () => {
  const services = await openDailyPractice();
  await rollDie(services, 6);
  await pressControl('Back');

  await pressControl('Settings');
  await pressControl('Show my streak', 'switch');
  await pressControl('Back');

  expect(getHomeCardLabel()).toBe('Daily Practice, Done for today');
});

describe('reminder', () => {
  async function enableEveningReminder() {
    await pressControl('Daily reminder');
    await pressControl('Remind me', 'switch');
    await pressControl('19:00', 'radio');
    await pressControl('Close');
  }

  test('is skipped once today has its roll', async () => {
    const services = await openDailyPractice();
    await enableEveningReminder();

    await rollDie(services, 2);

    expect(services.reminders.instants[0]).toEqual(new Date('2027-01-09T19:00'));
  });

  test('never shows the question', async () => {
    const { reminders } = await openDailyPractice();

    await enableEveningReminder();

    expect(reminders.content).toEqual({
      title: 'Daily Practice',
      body: 'Today’s square is waiting, whenever you have a minute.',
    });
  });

  test('stays off when notifications are denied', async () => {
    const { reminders } = await openDailyPractice();
    reminders.isPermitted = false;

    await pressControl('Daily reminder');
    await pressControl('Remind me', 'switch');

    expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
  });
});

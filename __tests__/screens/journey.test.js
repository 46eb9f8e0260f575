import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/services/api/ApiError';
import { createPlayedJourney } from '../../test/factories';
import {
  getLastAnnouncement,
  pressControl,
  readStoredJourneys,
  renderAsGuest,
  renderWithJourneys,
  restartApp,
  rollDie,
  typeText,
} from '../../test/renderApp';

async function resumeJourney(fields) {
  const services = await renderWithJourneys([createPlayedJourney(fields)]);
  await pressControl('Resume');
  return services;
}

test('names on Home the board of an unfinished journey that is not on the current board', async () => {
  await renderWithJourneys([createPlayedJourney({ boardId: 'taoist', rolls: [6] })]);

  expect(screen.getByText('The Mountain Way · Square 1')).toBeOnTheScreen();
});

describe('Intention', () => {
  test('refuses a question of two characters', async () => {
    await renderAsGuest();
    await pressControl('Start Quest');

    await typeText('Your question', ' hm ');
    await pressControl('Begin');

    expect(screen.getByText('Write at least 3 characters.')).toBeOnTheScreen();
  });

  test('says by how much a pasted question is too long', async () => {
    await renderAsGuest();
    await pressControl('Start Quest');

    await typeText('Your question', '🙂'.repeat(502));

    expect(screen.getByText('That is 2 characters too many.')).toBeOnTheScreen();
  });

  test('restores the draft after a restart', async () => {
    const services = await renderAsGuest();
    await pressControl('Start Quest');
    await typeText('Your question', 'Should I');

    await restartApp(services);
    await pressControl('Start Quest');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Should I');
  });
});

describe('Board Play', () => {
  test('shows a different prompt after each failed entry', async () => {
    const services = await resumeJourney();

    await rollDie(services, 3);
    await rollDie(services, 3);

    const [{ moves }] = await readStoredJourneys(services);
    expect(moves[1].readingText).not.toBe(moves[0].readingText);
  });

  test('shows the square without waiting for its reading', async () => {
    const services = await resumeJourney();
    services.api.createReading.mockReturnValue(new Promise(() => {}));

    await rollDie(services, 6);

    expect(screen.getByText('Delusion')).toBeOnTheScreen();
  });

  test('shows the whole meaning after "Show more"', async () => {
    await resumeJourney({ rolls: [6] });

    await pressControl('Show more');

    expect(screen.getByText(/^Every game enters the board here/)).not.toHaveProp(
      'numberOfLines',
      4,
    );
  });

  test('keeps later meanings expanded after "Show more"', async () => {
    const services = await resumeJourney({ rolls: [6] });
    await pressControl('Show more');

    await rollDie(services, 1);

    expect(screen.getByText(/^Mada means/)).not.toHaveProp('numberOfLines', 4);
  });

  test('shows the whole meaning when the reading is unavailable', async () => {
    const services = await resumeJourney({ rolls: [6] });
    services.api.createReading.mockRejectedValue(new ApiError({ code: 'network_error' }));

    await rollDie(services, 1);

    expect(screen.getByText(/^Mada means/)).not.toHaveProp('numberOfLines', 4);
  });

  test('replaces an entry prompt that was stored in another language', async () => {
    const journey = createPlayedJourney({ id: '00000000-0000-4000-8000-000000000000', rolls: [3] });
    journey.moves[0].readingText = 'Warum fragst du heute?';
    await renderWithJourneys([journey]);

    await pressControl('Resume');

    expect(screen.getByText(/^Why are you asking today/)).toBeOnTheScreen();
  });

  test('fetches a failed reading on retry', async () => {
    const services = await resumeJourney();
    services.api.createReading.mockRejectedValue(new ApiError({ code: 'network_error' }));
    await rollDie(services, 6);
    services.api.createReading.mockResolvedValue({ text: 'A late reading.' });

    await pressControl('Try again');

    expect(screen.getByText('A late reading.')).toBeOnTheScreen();
  });

  test('shows the support message under its own heading', async () => {
    const services = await resumeJourney();
    services.api.createReading.mockResolvedValue({
      text: 'Please call.',
      requiresSupportMessage: true,
    });

    await rollDie(services, 6);

    expect(screen.getByText('You matter more than this game')).toBeOnTheScreen();
  });

  test('repeats a failed support check after the next failed entry', async () => {
    const services = await renderWithJourneys([createPlayedJourney({ rolls: [3] })]);
    services.api.createReading
      .mockRejectedValueOnce(new ApiError({ code: 'network_error' }))
      .mockResolvedValue({ text: 'Please call.', requiresSupportMessage: true });
    await pressControl('Resume');

    await rollDie(services, 3);

    expect(screen.getByText('Please call.')).toBeOnTheScreen();
  });

  test('shows what the player wrote on an earlier visit', async () => {
    const services = await resumeJourney({ rolls: [6, 4], reflectionsBySeq: { 1: 'I was lost.' } });

    await rollDie(services, 6);

    expect(screen.getByText('I was lost.')).toBeOnTheScreen();
  });

  test('plays one haptic impact for a roll', async () => {
    const services = await resumeJourney();

    await rollDie(services, 6);

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test('announces a move to screen readers', async () => {
    const services = await resumeJourney({ rolls: [6, 3] });

    await rollDie(services, 1);

    expect(getLastAnnouncement()).toBe(
      'Rolled 1. The Celestial Plane. Arrow from Purification, 10 to 23.',
    );
  });

  test('reports a roll that could not be stored', async () => {
    const services = await resumeJourney();
    services.storage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    services.random.nextIntegers.push(6);

    await pressControl('Roll');

    expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();
  });

  test.each([
    ['Finish journey', 'completed'],
    ['Abandon journey', 'abandoned'],
  ])('"%s" ends the journey as %s after a confirmation', async (label, status) => {
    const services = await resumeJourney({ rolls: [6] });

    await pressControl('Journey options');
    await pressControl(label);
    await pressControl(label);

    expect(await readStoredJourneys(services)).toMatchObject([{ status }]);
  });

  test('rewords the question before entry', async () => {
    const services = await resumeJourney({ rolls: [2] });

    await pressControl('Reword your question');
    await typeText('Your question', 'What would moving change?');
    await pressControl('Save');

    expect(await readStoredJourneys(services)).toMatchObject([
      { intention: 'What would moving change?' },
    ]);
  });
});

describe('reflection editor', () => {
  test('saves the text when the player goes back', async () => {
    const services = await resumeJourney({ rolls: [6] });

    await pressControl('Reflect');
    await typeText('Your reflection', 'Half a thought');
    await pressControl('Back');

    expect(await readStoredJourneys(services)).toMatchObject([
      { reflections: [{ text: 'Half a thought' }] },
    ]);
  });

  test('continues text over the limit in a second reflection', async () => {
    const services = await resumeJourney({ rolls: [6] });

    await pressControl('Reflect');
    await typeText('Your reflection', `${'a'.repeat(1999)} and more`);
    await pressControl('Back');

    const [{ reflections }] = await readStoredJourneys(services);
    expect(reflections.map(({ text }) => text)).toEqual(['a'.repeat(1999), 'and more']);
  });

  test('closes without a confirmation when an empty new reflection is deleted', async () => {
    await resumeJourney({ rolls: [6] });
    await pressControl('Reflect');

    await pressControl('Delete reflection');

    expect(screen.getByRole('button', { name: 'Roll' })).toBeOnTheScreen();
  });

  test('deletes a reflection after a confirmation', async () => {
    const services = await resumeJourney({ rolls: [6], reflectionsBySeq: { 1: 'Not true.' } });

    await pressControl('Not true.');
    await pressControl('Delete reflection');
    await pressControl('Delete');

    expect(await readStoredJourneys(services)).toMatchObject([{ reflections: [] }]);
  });
});

import { screen } from '@testing-library/react-native';
import { createPlayedJourney } from '../../test/factories';
import { pressControl, renderWithJourneys, runAndSettle, typeText } from '../../test/renderApp';

const JOURNEYS = [
  createPlayedJourney({ rolls: [6, 4, 6], reflectionsBySeq: { 1: 'I would miss the café.' } }),
  createPlayedJourney({
    boardId: 'taoist',
    intention: 'Why force it?',
    now: '2026-12-20T12:00:00.000Z',
  }),
];

async function openJournal(journeys = JOURNEYS) {
  const services = await renderWithJourneys(journeys);
  await pressControl('Journal');
  return services;
}

function listShownQuestions() {
  return screen.queryAllByText(/\?$/).map((element) => element.props.children);
}

test('offers a first quest when the journal is empty', async () => {
  await openJournal([]);

  expect(screen.getByRole('button', { name: 'Start Quest' })).toBeOnTheScreen();
});

test('groups journeys by month, newest first', async () => {
  await openJournal();

  const months = screen.getAllByText(/ 202\d$/).map((element) => element.props.children);
  expect(months).toEqual(['JANUARY 2027', 'DECEMBER 2026']);
});

test('filters by board', async () => {
  await openJournal();

  await pressControl('The Mountain Way', 'radio');

  expect(listShownQuestions()).toEqual(['Why force it?']);
});

test('searches reflections without regard to case or accents', async () => {
  await openJournal();

  await typeText('Search your words', 'CAFE');

  expect(listShownQuestions()).toEqual(['Should I move city?']);
});

test('says that the journal is on the phone while offline', async () => {
  const { network } = await openJournal();

  await runAndSettle(() => network.setOnline(false));

  expect(screen.getByText('Offline. Your journeys are saved on this phone.')).toBeOnTheScreen();
});

test('shares a summary with the reflections', async () => {
  const { sharing } = await openJournal();

  await pressControl(/^Should I move city/);
  await pressControl('Share');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('My reflection: I would miss the café.'),
  );
});

test('shows in Insights what the player wrote on a recurring square', async () => {
  await openJournal();

  await pressControl('Insights');
  await pressControl('Delusion, Square 6 · in 1 journey, 2 times');

  expect(screen.getByText('I would miss the café.')).toBeOnTheScreen();
});

test('exports every journey while offline', async () => {
  const { network, sharing } = await renderWithJourneys(JOURNEYS);
  await runAndSettle(() => network.setOnline(false));

  await pressControl('Settings');
  await pressControl('Export journal');
  await pressControl('For other apps (JSON)');

  const { journeys } = JSON.parse(sharing.shareFile.mock.calls[0][0].text);
  expect(journeys.map(({ intention }) => intention)).toEqual([
    'Should I move city?',
    'Why force it?',
  ]);
});

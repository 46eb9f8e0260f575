import { activateLanguage } from '../../src/i18n';
import { EXPORT_FORMATS } from '../../src/utils/journalExport';
import { readInterfaceText } from '../../test/contentFiles';
import { createPlayedJourney } from '../../test/factories';

const { markdown, json } = EXPORT_FORMATS;

beforeAll(() => activateLanguage('en'));

test('escapes Markdown and HTML in a question', () => {
  const journey = createPlayedJourney({ intention: '# <b>Go</b> [now](x)?' });

  expect(markdown.convertJourney(journey)).toContain('## \\# \\<b\\>Go\\</b\\> \\[now\\](x)?');
});

test('keeps every line of a reflection inside its quotation', () => {
  const journey = createPlayedJourney({
    rolls: [6],
    reflectionsBySeq: { 1: 'First\n- second\n3. third' },
  });

  expect(markdown.convertJourney(journey)).toContain('> First  \n> \\- second  \n> 3\\. third');
});

test('includes the messages of a conversation in Markdown', () => {
  const journey = { ...createPlayedJourney(), messages: [{ role: 'user', text: 'I am unsure' }] };

  expect(markdown.convertJourney(journey)).toContain('### Conversation\n\n> I am unsure');
});

test('dates the moves of a journey that spans days', () => {
  const journey = { ...createPlayedJourney({ rolls: [6] }), startedAt: '2027-01-01T12:00:00.000Z' };

  expect(markdown.convertJourney(journey)).toContain(
    '### 1. Delusion · 8 Jan · Entered on square 6',
  );
});

test('marks a move that three sixes cancelled', () => {
  const journey = createPlayedJourney({ rolls: [6, 6, 6] });

  expect(markdown.convertJourney(journey)).toContain('Entered on square 6 · Cancelled');
});

test('gives the meaning of a square that has no personal reading', () => {
  const journey = createPlayedJourney({ rolls: [6] });

  expect(markdown.convertJourney(journey)).toContain('Every game enters the board here');
});

test('gives the prompt of a failed entry that the server rolled', () => {
  const journey = createPlayedJourney({
    id: '00000000-0000-4000-8000-000000000000',
    mode: 'multiplayer',
    rolls: [3],
  });

  expect(markdown.convertJourney(journey)).toContain(readInterfaceText('en').play.entry_prompts[1]);
});

test('keeps text unchanged in JSON', () => {
  const text = 'هل أنتقل؟ 🙂 {{x}} "quoted"';
  const journeys = [
    json.convertJourney(createPlayedJourney({ rolls: [6], reflectionsBySeq: { 1: text } })),
  ];

  expect(JSON.parse(json.formatFile({ journeys })).journeys[0].reflections[0].text).toBe(text);
});

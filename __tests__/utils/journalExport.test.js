import { activateLanguage } from '../../src/i18n';
import { EXPORT_FORMATS } from '../../src/utils/journalExport';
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

test('keeps text unchanged in JSON', () => {
  const text = 'هل أنتقل؟ 🙂 {{x}} "quoted"';
  const journeys = [
    json.convertJourney(createPlayedJourney({ rolls: [6], reflectionsBySeq: { 1: text } })),
  ];

  expect(JSON.parse(json.formatFile({ journeys })).journeys[0].reflections[0].text).toBe(text);
});

import i18n from '../i18n';
import { omitSyncFlag } from '../services/sync/syncStatus';
import { listJourneyBlocks } from './formatJourneyText';

const EXPORT_FORMAT_VERSION = 1;
const BLOCK_PREFIXES = { title: '## ', heading: '### ', paragraph: '', quote: '> ' };

/** Escapes what Markdown or embedded HTML would interpret in one line of text. */
function escapeMarkdown(line) {
  return line
    .trim()
    .replace(/[\\`*_[\]<>#|~&]/g, '\\$&')
    .replace(/^[-+=]/, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

function formatBlock({ type, text }) {
  const prefix = BLOCK_PREFIXES[type];
  if (type === 'heading') {
    return `${prefix}${text}`;
  }
  const lines = text.split('\n').map(escapeMarkdown);
  // Two trailing spaces keep the player's line breaks.
  return prefix + lines.join(type === 'quote' ? `  \n${prefix}` : ' ');
}

function listMessageBlocks({ messages }) {
  const blocks = messages.map(({ role, text }) => ({
    type: role === 'user' ? 'quote' : 'paragraph',
    text,
  }));
  return blocks.length > 0
    ? [{ type: 'heading', text: i18n.t('conversation.title') }, ...blocks]
    : [];
}

function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));
}

function convertToJson(journey) {
  return {
    ...pickFields(journey, ['id', 'boardId', 'mode', 'language', 'intention', 'topic']),
    ...pickFields(journey, ['status', 'position', 'startedAt', 'endedAt']),
    moves: journey.moves.map(omitSyncFlag),
    reflections: journey.reflections.map((item) =>
      pickFields(item, ['id', 'moveId', 'text', 'updatedAt']),
    ),
    messages: journey.messages.map(omitSyncFlag),
  };
}

/** Each format converts one journey at a time, then joins the results into the file's text. */
export const EXPORT_FORMATS = {
  markdown: {
    extension: 'md',
    mimeType: 'text/markdown',
    convertJourney: (journey) =>
      [...listJourneyBlocks(journey), ...listMessageBlocks(journey)].map(formatBlock).join('\n\n'),
    formatFile: ({ journeys }) =>
      `${[`# ${i18n.t('export.heading')}`, ...journeys].join('\n\n')}\n`,
  },
  json: {
    extension: 'json',
    mimeType: 'application/json',
    convertJourney: convertToJson,
    formatFile: (content) =>
      JSON.stringify({ formatVersion: EXPORT_FORMAT_VERSION, ...content }, null, 2),
  },
};

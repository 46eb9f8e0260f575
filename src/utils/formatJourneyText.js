import { getPositionAfterMove } from '../game/applyRoll';
import { isVisit } from '../game/journeyStatistics';
import { getMoveReflections } from '../game/reflections';
import i18n, { getBoardText } from '../i18n';
import { describeStatus, formatJourneyDates } from './describeJourney';
import { describeMove, formatMoveCaption } from './describeMove';
import { getEntryPrompt } from './entryPrompts';

function listReflectionBlocks(journey, moveId) {
  return getMoveReflections(journey, moveId).map(({ text }) => ({ type: 'quote', text }));
}

function listMoveBlocks(journey, move) {
  const { title } = describeMove(journey.boardId, move);
  const square = getBoardText(journey.boardId).squares[getPositionAfterMove(move)];
  const paragraphs = [
    isVisit(move) && (journey.mode === 'card' || !move.readingText) && square.meaning,
    square ? move.readingText : getEntryPrompt(journey, move),
    isVisit(move) && square.question,
  ];
  return [
    { type: 'heading', text: `${move.seq}. ${title} · ${formatMoveCaption(journey, move)}` },
    ...paragraphs.filter(Boolean).map((text) => ({ type: 'paragraph', text })),
    ...listReflectionBlocks(journey, move.id),
  ];
}

/** Returns a journey as `{ type: 'title' | 'heading' | 'paragraph' | 'quote', text }` blocks. */
export function listJourneyBlocks(journey) {
  const { title } = getBoardText(journey.boardId);
  const facts = [title, formatJourneyDates(journey), describeStatus(journey).label];
  const closingBlocks = listReflectionBlocks(journey, null);
  return [
    { type: 'title', text: journey.intention },
    { type: 'paragraph', text: facts.join(' · ') },
    ...journey.moves.flatMap((move) => listMoveBlocks(journey, move)),
    ...(closingBlocks.length > 0
      ? [{ type: 'heading', text: i18n.t('reflection.on_journey') }]
      : []),
    ...closingBlocks,
  ];
}

/** Returns a journey as plain text for the share sheet. */
export function formatJourneyText(journey) {
  const paragraphs = listJourneyBlocks(journey).map(({ type, text }) =>
    type === 'quote' ? `${i18n.t('summary.share_reflection')} ${text}` : text,
  );
  return [...paragraphs, i18n.t('summary.share_footer')].join('\n\n');
}

export function formatCardText({ boardId, squareNumber, intention, reading }) {
  const { title, squares } = getBoardText(boardId);
  const { name, meaning, question } = squares[squareNumber];
  const heading = [name, title, i18n.t('square.number', { number: squareNumber })].join(' · ');
  return [intention, heading, meaning, reading?.text, question, i18n.t('summary.share_footer')]
    .filter(Boolean)
    .join('\n\n');
}

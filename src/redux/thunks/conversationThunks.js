import { Mutex } from 'async-mutex';
import { appendMessages, findUnansweredMessage, findUnnarratedMove } from '../../game/conversation';
import { hasReachedGoal, isJourneyEnded, setEndedStatus } from '../../game/journey';
import { getEarlierVisits } from '../../game/journeyStatistics';
import { appendReflection } from '../../game/reflections';
import { setDraft } from '../../services/storage/drafts';
import { selectLanguage } from '../slices/settingsSlice';
import { getDrafts } from './draftThunks';
import { editJourney, loadJourney } from './journeyThunks';
import { playRoll } from './rollThunks';
import { waitForServerAccount } from './sync/syncThunks';

const RECENT_MESSAGE_COUNT = 20;
const MAX_PATH_LENGTH = 500;
const OPENING_DRAFT_KEY = 'conversation';

// A request outlives its screen. A retry from the reopened screen must not roll a second time.
const answerMutex = new Mutex();

/** Returns the messages that were exchanged before there is a journey. */
export function getOpeningMessages() {
  return (dispatch) => dispatch(getDrafts())[OPENING_DRAFT_KEY]?.messages ?? [];
}

/** Stores `messages`, or removes them when null. Unlike `writeDraft`, it rejects on failure. */
export function storeOpeningMessages(messages) {
  return (dispatch, getState, { journals }) => {
    const { drafts } = journals.getActive();
    return drafts.updateValue((value) =>
      setDraft(value, OPENING_DRAFT_KEY, messages && { messages }),
    );
  };
}

const getPendingIntentKey = (journeyId) => `pendingIntent:${journeyId}`;

/** Returns the intent that the guide's last message asks the player to confirm, or null. */
export function getPendingIntent({ id: journeyId, messages }) {
  return (dispatch) => {
    const draft = dispatch(getDrafts())[getPendingIntentKey(journeyId)];
    const guideMessage = messages.findLast(({ role }) => role === 'guide');
    return draft && draft.messageId === guideMessage?.id ? draft.intent : null;
  };
}

export function createMessage(role, text, { viaVoice = false, moveId = null } = {}) {
  return (dispatch, getState, { clock, random }) => ({
    id: random.createId(),
    role,
    text,
    viaVoice,
    moveId,
    createdAt: clock.getTimestamp(),
  });
}

function requestReply(fields, earlierMessages) {
  return async (dispatch, getState, { api }) => {
    await dispatch(waitForServerAccount());
    return api.createReply({
      ...fields,
      language: selectLanguage(getState()),
      recentMessages: earlierMessages
        .slice(-RECENT_MESSAGE_COUNT)
        .map(({ role, text }) => ({ role, text })),
    });
  };
}

function getJourneyFields({ boardId, position, intention, topic, moves }, includesPath) {
  const path = includesPath
    ? moves
        .slice(-MAX_PATH_LENGTH)
        .map(({ landed, jumpedTo, outcome }) => ({ landed, jumpedTo, outcome }))
    : undefined;
  return { boardId, position, intention, topic, path };
}

/** Resolves to the guide's reply to the last of `messages`, before there is a journey. */
export function requestOpeningReply(boardId, messages) {
  return requestReply({ boardId, position: 0, text: messages.at(-1).text }, messages.slice(0, -1));
}

function narrateMove(journey, move) {
  return async (dispatch) => {
    const { seq, roll, from, landed, jumpedTo, outcome } = move;
    const fields = {
      ...getJourneyFields(journey, hasReachedGoal(journey)),
      move: { seq, roll, from, landed, jumpedTo, outcome },
      visitCount: getEarlierVisits(journey, move).length + 1,
    };
    const reply = await dispatch(requestReply(fields, journey.messages));
    const message = dispatch(createMessage('guide', reply.text, { moveId: move.id }));
    await dispatch(editJourney(journey.id, (stored) => appendMessages(stored, [message])));
    return { ...reply, endsJourney: isJourneyEnded(journey) };
  };
}

/** Stores the reply together with its effect, so a retry cannot repeat the effect. */
function storeReply(journeyId, userMessage, reply) {
  return (dispatch, getState, { journals, random }) => {
    const { drafts } = journals.getActive();
    const message = dispatch(createMessage('guide', reply.text));
    const now = message.createdAt;
    const pendingIntentDraft =
      reply.intent === 'finish' ? { journeyId, messageId: message.id, intent: reply.intent } : null;

    function applyIntent(journey) {
      if (reply.intent === 'reflect') {
        const moveId = journey.moves.at(-1)?.id;
        return appendReflection(journey, {
          id: random.createId(),
          moveId,
          text: userMessage.text,
          now,
        });
      }
      return reply.intent === 'confirm' ? setEndedStatus(journey, 'completed', now) : journey;
    }

    return dispatch(
      editJourney(journeyId, (journey, transaction) => {
        drafts.stageValue(transaction, (value) =>
          setDraft(value, getPendingIntentKey(journeyId), pendingIntentDraft),
        );
        return appendMessages(applyIntent(journey), [message]);
      }),
    );
  };
}

function answerStoredJourney(journeyId) {
  return async (dispatch) => {
    const journey = await dispatch(loadJourney(journeyId));
    const move = findUnnarratedMove(journey);
    if (move) {
      return dispatch(narrateMove(journey, move));
    }
    const userMessage = findUnansweredMessage(journey.messages);
    if (!userMessage) {
      return null;
    }
    const pendingIntent = dispatch(getPendingIntent(journey));
    const fields = {
      ...getJourneyFields(journey, Boolean(pendingIntent)),
      text: userMessage.text,
      pendingIntent,
    };
    const reply = await dispatch(requestReply(fields, journey.messages.slice(0, -1)));
    if (reply.intent === 'roll' && (await dispatch(playRoll(journeyId)))) {
      return dispatch(answerStoredJourney(journeyId));
    }
    await dispatch(storeReply(journeyId, userMessage, reply));
    return { ...reply, endsJourney: reply.intent === 'confirm' };
  };
}

/**
 * Answers what the stored conversation leaves open, and resolves to the reply, or to null. After a
 * failure between a roll and its narration, another call narrates without rolling again.
 */
export function answerConversation(journeyId) {
  return (dispatch) => answerMutex.runExclusive(() => dispatch(answerStoredJourney(journeyId)));
}

import { foldText } from './text';

export function appendMessages(journey, messages) {
  return { ...journey, messages: [...journey.messages, ...messages] };
}

/** Returns the last move if no guide message narrates it yet. */
export function findUnnarratedMove({ moves, messages }) {
  const lastMove = moves.at(-1);
  return messages.findLast(({ moveId }) => moveId === lastMove?.id) ? undefined : lastMove;
}

/** Returns the player's last message if the guide has not answered it. */
export function findUnansweredMessage(messages) {
  const lastMessage = messages.at(-1);
  return lastMessage?.role === 'user' ? lastMessage : undefined;
}

/** Returns whether `text` repeats the unanswered message, and so asks for its retry. */
export function repeatsUnansweredMessage(messages, text) {
  const message = findUnansweredMessage(messages);
  return message !== undefined && foldText(message.text) === foldText(text);
}

// The actions of the property test. Each resolves once its change is stored, and then records in
// `history` what the player expects. An action that does not apply to its target changes nothing.

import { canUndoLastMove } from '../../../src/game/journey';
import { deleteJourney, endJourney } from '../../../src/redux/thunks/journeyThunks';
import { deleteReflection } from '../../../src/redux/thunks/reflectionThunks';
import { playRoll, undoLastMove } from '../../../src/redux/thunks/rollThunks';

/** Texts are unique, and so is each move's `createdAt`. Both identify content across copies. */
export function createHistory() {
  return {
    textCount: 0,
    // `{ value, journeyId }` for each intention and for each move's `createdAt`.
    playedValues: [],
    reflectionTexts: [],
    journeysRolledDuringSync: [],
    // The journeys, reflections and moves as the player saw them when removing them.
    deletedJourneys: [],
    deletedReflections: [],
    replacedReflections: [],
    undoneMoves: [],
    keptJourneys: [],
  };
}

const JOURNEY_ACTIONS = {
  async playRoll({ device, history, journey, roll }) {
    const move = await device.dispatch(playRoll(journey.id, roll));
    if (move) {
      history.playedValues.push({ value: move.createdAt, journeyId: journey.id });
    }
    if (move && device.isOnline) {
      history.journeysRolledDuringSync.push(journey);
    }
  },
  async undoMove({ device, history, journey }) {
    await device.dispatch(undoLastMove(journey.id));
    if (canUndoLastMove(journey)) {
      history.undoneMoves.push({ ...journey.moves.at(-1), journeyId: journey.id });
    }
  },
  async addReflection({ device, history, journey, text }) {
    await device.addReflection(journey.id, text);
    history.reflectionTexts.push(text);
  },
  async editReflection({ device, history, journey, reflection, text }) {
    if (reflection) {
      await device.editReflection(journey.id, reflection.text, text);
      history.reflectionTexts.push(text);
      history.replacedReflections.push(reflection);
    }
  },
  async deleteReflection({ device, history, journey, reflection }) {
    if (reflection) {
      await device.dispatch(deleteReflection(journey.id, reflection.id));
      history.deletedReflections.push(reflection);
    }
  },
  endJourney: ({ device, journey }) => device.dispatch(endJourney(journey.id, 'completed')),
  async deleteJourney({ device, history, journey }) {
    await device.dispatch(deleteJourney(journey.id));
    history.deletedJourneys.push(journey);
  },
};

export async function performAction(device, history, { name, targetIndex, roll }) {
  history.textCount += 1;
  const text = `Text ${history.textCount}`;
  const journeys = (await device.readJournal()).sort(
    (first, second) =>
      first.startedAt.localeCompare(second.startedAt) || first.moves.length - second.moves.length,
  );
  const journey = journeys[targetIndex % journeys.length];
  if (journey && name !== 'startJourney') {
    const reflection = journey.reflections[roll % journey.reflections.length];
    await JOURNEY_ACTIONS[name]({ device, history, journey, reflection, roll, text });
  } else {
    const journeyId = await device.startJourney({ intention: text });
    history.playedValues.push({ value: text, journeyId });
  }
}

// Each function takes the server's final `journeys`, the players' `history` and the `exchanges`
// that the proxies recorded, and returns the violations of one invariant.

const listIds = (items) => items.map(({ id }) => id);
const listTexts = (reflections) => reflections.map(({ text }) => text);

function listValues({ intention, moves, reflections }) {
  return [intention, ...moves.map(({ createdAt }) => createdAt), ...listTexts(reflections)];
}

function listBodies(exchanges, routePrefix, expectedStatus) {
  return exchanges
    .filter(({ route, status }) => route.startsWith(routePrefix) && status === expectedStatus)
    .map(({ body }) => body);
}

/** A deletion also covers what reached the server under the deleted id from the other device. */
export function findLostValues({ journeys, history, exchanges }) {
  const deletedIds = listIds([...history.deletedJourneys, ...history.deletedReflections]);
  const hasDeletedId = ({ id, journeyId }) =>
    deletedIds.includes(id) || deletedIds.includes(journeyId);
  const accountedValues = [
    ...[...journeys, ...history.deletedJourneys].flatMap(listValues),
    ...listTexts([...history.deletedReflections, ...history.replacedReflections]),
    ...listTexts(listBodies(exchanges, 'POST /reflections', 204).filter(hasDeletedId)),
    ...history.undoneMoves.map(({ createdAt }) => createdAt),
  ];
  const playedValues = history.playedValues
    .filter((item) => !hasDeletedId(item))
    .map(({ value }) => value);
  return [...playedValues, ...history.reflectionTexts].filter(
    (value) => !accountedValues.includes(value),
  );
}

/** One copy is allowed per refused sequence of new moves, and per "Keep as a copy". */
function countAllowedCopies(intention, { history, exchanges }) {
  const acceptedMoveIds = listBodies(exchanges, 'PUT /journeys', 200).flatMap(({ moves }) =>
    listIds(moves),
  );
  const hasIntention = (item) => item.intention === intention;
  const firstRefusedMoveIds = new Set(
    listBodies(exchanges, 'PUT /journeys', 409)
      .filter(hasIntention)
      .map(({ moves }) => listIds(moves).find((id) => !acceptedMoveIds.includes(id))),
  );
  // A refused undo carries no new move. It needs a copy only after a roll during its resolution.
  const hasRefusedUndo = firstRefusedMoveIds.delete(undefined);
  const copiedJourneys = [
    ...history.keptJourneys,
    ...(hasRefusedUndo ? history.journeysRolledDuringSync : []),
  ];
  return firstRefusedMoveIds.size + copiedJourneys.filter(hasIntention).length;
}

export function findDuplicatedValues(result) {
  const repeatedValues = result.journeys
    .map(listValues)
    .flatMap((values) => values.filter((value, index) => values.indexOf(value) !== index));
  const intentions = result.journeys.map(({ intention }) => intention);
  const hasExcessCopies = (intention) =>
    intentions.filter((other) => other === intention).length >
    1 + countAllowedCopies(intention, result);
  return [...repeatedValues, ...intentions.filter(hasExcessCopies)];
}

/** A removed text may remain in a copy, and an undone move when another device continued it. */
export function findResurrectedValues(result) {
  const { journeys, history, exchanges } = result;
  const refusedUndoIds = listBodies(exchanges, 'PUT /journeys', 409).flatMap(
    (body) => body.deletedMoveIds,
  );
  const refusedMoves = history.undoneMoves.filter(({ id }) => refusedUndoIds.includes(id));
  const isContinued = (move) =>
    refusedMoves.some(({ journeyId, seq }) => journeyId === move.journeyId && seq >= move.seq);
  const removedValues = [
    ...listIds([...history.deletedJourneys, ...history.deletedReflections]),
    ...listIds(history.undoneMoves.filter((move) => !isContinued(move))),
    ...listTexts([...history.deletedReflections, ...history.replacedReflections]),
    ...history.deletedJourneys.flatMap(listValues),
  ];
  return journeys
    .flatMap((journey) => [
      ...listIds([journey, ...journey.moves, ...journey.reflections]),
      ...(countAllowedCopies(journey.intention, result) === 0 ? listValues(journey) : []),
    ])
    .filter((value) => removedValues.includes(value));
}

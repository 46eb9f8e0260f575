import { loadStoredValue } from './storedValue';

function findOperation(items, journeyId) {
  return items.findLast((item) => item.journeyId === journeyId)?.operation ?? null;
}

/**
 * Loads the persisted queue of `{ journeyId, operation: 'upload' | 'delete' }`, oldest first. The
 * uploads of a missing or undecodable queue are rebuilt from `summaries`.
 */
export async function loadSyncQueue(database, summaries) {
  const rebuiltItems = summaries
    .filter(({ syncStatus }) => syncStatus !== 'synced')
    .map(({ id }) => ({ journeyId: id, operation: 'upload' }));
  const storedItems = await loadStoredValue(database, 'syncQueue', rebuiltItems);

  /** Makes `operation` the journey's only item, or removes its item when `operation` is null. */
  function stageOperation(transaction, journeyId, operation) {
    storedItems.stageValue(transaction, (items) => {
      if (findOperation(items, journeyId) === operation) {
        return items;
      }
      const otherItems = items.filter((item) => item.journeyId !== journeyId);
      return operation ? [...otherItems, { journeyId, operation }] : otherItems;
    });
  }

  return {
    listItems: storedItems.getValue,
    getOperation: (journeyId) => findOperation(storedItems.getValue(), journeyId),
    stageOperation,
    dequeueItem: (journeyId) =>
      database.runTransaction((transaction) => stageOperation(transaction, journeyId, null)),
  };
}

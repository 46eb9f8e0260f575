import { loadStoredValue } from './storedValue';

/** Loads the persisted queue of `{ journeyId, operation: 'upload' | 'delete' }`, oldest first. */
export async function loadSyncQueue(recordStore) {
  const storedItems = await loadStoredValue(recordStore, 'syncQueue', []);
  const omitJourney = (items, journeyId) => items.filter((item) => item.journeyId !== journeyId);

  /** Makes `operation` the journey's only item, and the last item of the queue. */
  function enqueueItem(journeyId, operation) {
    return storedItems.updateValue((items) => {
      const lastItem = items.at(-1);
      return lastItem?.journeyId === journeyId && lastItem.operation === operation
        ? items
        : [...omitJourney(items, journeyId), { journeyId, operation }];
    });
  }

  function getOperation(journeyId) {
    return storedItems.getValue().findLast((item) => item.journeyId === journeyId)?.operation;
  }

  function dequeueItem(journeyId, operation) {
    return storedItems.updateValue((items) =>
      getOperation(journeyId) === operation ? omitJourney(items, journeyId) : items,
    );
  }

  return { listItems: storedItems.getValue, getOperation, enqueueItem, dequeueItem };
}

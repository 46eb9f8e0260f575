// A journey is one head record, which holds its fields and the newest items of each list, and one
// record per full page of older items. Paging keeps every value far below Android's 2 MB limit
// and makes the cost of a roll independent of the journey's length.

const PAGE_SIZE = 20;
const PAGED_LISTS = ['moves', 'reflections', 'messages'];
const HEAD_PREFIX = 'journey:';

const getHeadName = (journeyId) => `${HEAD_PREFIX}${journeyId}`;
const getPagePrefix = (journeyId) => `page:${journeyId}:`;
const countFullPages = (items) => Math.floor(items.length / PAGE_SIZE);

function getPageNames(journeyId, listName, pageCount) {
  const prefix = getPagePrefix(journeyId);
  return Array.from({ length: pageCount }, (_, pageIndex) => `${prefix}${listName}:${pageIndex}`);
}

/** Returns a Map from record name to the items of that page. */
function getFullPages(journey) {
  const pages = new Map();
  for (const listName of PAGED_LISTS) {
    const items = journey[listName];
    getPageNames(journey.id, listName, countFullPages(items)).forEach((name, pageIndex) => {
      pages.set(name, items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE));
    });
  }
  return pages;
}

function createHead(journey) {
  const head = { ...journey, pageCounts: {} };
  for (const listName of PAGED_LISTS) {
    head.pageCounts[listName] = countFullPages(journey[listName]);
    head[listName] = journey[listName].slice(head.pageCounts[listName] * PAGE_SIZE);
  }
  return head;
}

// A removal shifts an item from the head to a page. If the process dies between the two writes,
// that item is stored twice.
function removeDuplicateItems(items) {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

export async function readJourneyRecords(recordStore, journeyId) {
  const [head] = await recordStore.readRecords([getHeadName(journeyId)]);
  if (!head) {
    return null;
  }
  const { pageCounts, ...journey } = head;
  for (const listName of PAGED_LISTS.filter((name) => pageCounts[name] > 0)) {
    const pageNames = getPageNames(journeyId, listName, pageCounts[listName]);
    const pages = await recordStore.readRecords(pageNames);
    journey[listName] = removeDuplicateItems([...pages.flat(), ...head[listName]]);
  }
  return journey;
}

/** Writes `journey`, skipping the pages that are unchanged from `storedJourney`. */
export async function writeJourneyRecords(recordStore, journey, storedJourney) {
  const pages = getFullPages(journey);
  const storedPages = storedJourney ? getFullPages(storedJourney) : new Map();
  const changedPages = [...pages].filter(([name, items]) => {
    const storedItems = storedPages.get(name) ?? [];
    return items.some((item, index) => item !== storedItems[index]);
  });

  // The head is written last, so it never refers to a page that does not exist.
  await recordStore.writeRecords(changedPages);
  await recordStore.writeRecords([[getHeadName(journey.id), createHead(journey)]]);
  await recordStore.removeRecords([...storedPages.keys()].filter((name) => !pages.has(name)));
}

export async function removeJourneyRecords(recordStore, journeyId) {
  await recordStore.removeRecords([getHeadName(journeyId)]);
  await recordStore.removeRecords(await recordStore.listNames(getPagePrefix(journeyId)));
}

export async function listStoredJourneyIds(recordStore) {
  const names = await recordStore.listNames(HEAD_PREFIX);
  return names.map((name) => name.slice(HEAD_PREFIX.length));
}

// A journey is one head record, which holds its fields and the newest items of each list, and one
// record per full page of older items. Paging keeps every value far below Android's 2 MB limit
// and makes the cost of a roll independent of the journey's length.

import { StorageError } from './StorageError';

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

export async function readJourneyRecords(database, journeyId) {
  const [head] = await database.readRecords([getHeadName(journeyId)]);
  if (!head) {
    return null;
  }
  const { pageCounts, ...journey } = head;
  for (const listName of PAGED_LISTS.filter((name) => pageCounts[name] > 0)) {
    const pageNames = getPageNames(journeyId, listName, pageCounts[listName]);
    const pages = await database.readRecords(pageNames);
    const missingNames = pageNames.filter((_, pageIndex) => !pages[pageIndex]);
    if (missingNames.length > 0) {
      throw new StorageError('decode', missingNames);
    }
    journey[listName] = [...pages.flat(), ...head[listName]];
  }
  return journey;
}

/** Stages `journey`, skipping the pages that are unchanged from `storedJourney`. */
export function stageJourneyRecords(transaction, journey, storedJourney) {
  const pages = getFullPages(journey);
  const storedPages = storedJourney ? getFullPages(storedJourney) : new Map();
  for (const name of new Set([...pages.keys(), ...storedPages.keys()])) {
    const items = pages.get(name) ?? null;
    const storedItems = storedPages.get(name) ?? [];
    if (!items || items.some((item, index) => item !== storedItems[index])) {
      transaction.stageRecord(name, items);
    }
  }
  transaction.stageRecord(getHeadName(journey.id), createHead(journey));
}

/** Lists the records of a journey without reading them, so it works for an undecodable one. */
export async function listJourneyRecordNames(database, journeyId) {
  return [getHeadName(journeyId), ...(await database.listNames(getPagePrefix(journeyId)))];
}

export async function listStoredJourneyIds(database) {
  const names = await database.listNames(HEAD_PREFIX);
  return names.map((name) => name.slice(HEAD_PREFIX.length));
}

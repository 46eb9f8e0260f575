import { truncateText } from '../../game/text';
import { getSyncStatus } from '../sync/syncStatus';
import { listStoredJourneyIds, readJourneyRecords } from './journeyRecords';
import { catchDecodeError } from './StorageError';
import { createStoredValue } from './storedValue';

// A roll rewrites one shard, which is a small fraction of a large journal.
const SHARD_COUNT = 64;
const SHARD_NAMES = Array.from({ length: SHARD_COUNT }, (_, shardIndex) => `index:${shardIndex}`);
const EXCERPT_LENGTH = 120;

function getShardIndex(journeyId) {
  return parseInt(journeyId.slice(-2), 16) % SHARD_COUNT;
}

export function createSummary(journey) {
  const { id, boardId, mode, status, position, startedAt } = journey;
  return {
    id,
    boardId,
    mode,
    status,
    position,
    startedAt,
    intention: truncateText(journey.intention, EXCERPT_LENGTH),
    lastPlayedAt: journey.moves.at(-1)?.createdAt ?? startedAt,
    syncStatus: getSyncStatus(journey),
  };
}

async function rebuildShards(database) {
  const shards = SHARD_NAMES.map(() => []);
  const journeyIds = await listStoredJourneyIds(database);
  for (const journeyId of journeyIds) {
    const journey = await catchDecodeError(readJourneyRecords(database, journeyId));
    if (journey) {
      shards[getShardIndex(journeyId)].push(createSummary(journey));
    }
  }
  if (journeyIds.length > 0) {
    await database.runTransaction((transaction) =>
      SHARD_NAMES.forEach((name, index) => transaction.stageRecord(name, shards[index])),
    );
  }
  return shards;
}

/** Loads the journey summaries. A missing or undecodable index is rebuilt from the journeys. */
export async function loadJournalIndex(database) {
  const storedRecords = await catchDecodeError(database.readRecords(SHARD_NAMES));
  const records = storedRecords?.some(Boolean) ? storedRecords : await rebuildShards(database);
  const shards = SHARD_NAMES.map((name, index) =>
    createStoredValue(database, name, records[index] ?? []),
  );

  /** Stages `summary` for `journeyId`, or the entry's removal when `summary` is null. */
  function stageSummary(transaction, journeyId, summary) {
    shards[getShardIndex(journeyId)].stageValue(transaction, (summaries) => {
      const otherSummaries = summaries.filter(({ id }) => id !== journeyId);
      return summary ? [...otherSummaries, summary] : otherSummaries;
    });
  }

  return { listSummaries: () => shards.flatMap((shard) => shard.getValue()), stageSummary };
}

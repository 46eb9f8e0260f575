import { truncateText } from '../../game/text';
import { getSyncStatus } from '../sync/syncStatus';
import { listStoredJourneyIds, readJourneyRecords } from './journeyRecords';
import { catchDecodeError } from './StorageError';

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

async function rebuildShards(recordStore) {
  const shards = SHARD_NAMES.map(() => []);
  const journeyIds = await listStoredJourneyIds(recordStore);
  for (const journeyId of journeyIds) {
    const journey = await catchDecodeError(readJourneyRecords(recordStore, journeyId));
    if (journey) {
      shards[getShardIndex(journeyId)].push(createSummary(journey));
    }
  }
  if (journeyIds.length > 0) {
    await recordStore.writeRecords(SHARD_NAMES.map((name, index) => [name, shards[index]]));
  }
  return shards;
}

/** Loads the journey summaries. A missing or undecodable index is rebuilt from the journeys. */
export async function loadJournalIndex(recordStore) {
  const storedShards = await catchDecodeError(recordStore.readRecords(SHARD_NAMES));
  const shards = storedShards?.some(Boolean)
    ? storedShards.map((shard) => shard ?? [])
    : await rebuildShards(recordStore);

  /** Stores `summary` for `journeyId`, or removes the entry when `summary` is null. */
  async function writeSummary(journeyId, summary) {
    const shardIndex = getShardIndex(journeyId);
    const otherSummaries = shards[shardIndex].filter(({ id }) => id !== journeyId);
    const shard = summary ? [...otherSummaries, summary] : otherSummaries;
    await recordStore.writeRecords([[SHARD_NAMES[shardIndex], shard]]);
    shards[shardIndex] = shard;
  }

  return { listSummaries: () => shards.flat(), writeSummary };
}

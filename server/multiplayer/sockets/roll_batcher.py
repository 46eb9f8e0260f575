"""Group commit for rolls: those that arrive during one transaction share the next one.

A query costs the ORM far more than a row does. No roll waits for a batch to fill.
"""

import asyncio
import logging
from dataclasses import dataclass
from itertools import islice
from uuid import UUID

from multiplayer.effects import Effect
from multiplayer.services.turns import play_roll, play_roll_batch
from multiplayer.sockets.executor import run_in_thread

logger = logging.getLogger(__name__)

MAX_BATCH_SIZE = 64


@dataclass(frozen=True)
class PendingRoll:
    expected_seq: int
    # Resolves to None if the batch omits the roll.
    future: asyncio.Future[list[Effect] | None]


class RollBatcher:
    def __init__(self) -> None:
        self.pending_rolls: dict[UUID, PendingRoll] = {}
        self.flush_task: asyncio.Task[None] | None = None

    async def submit_roll(self, user_id: UUID, expected_seq: int) -> list[Effect]:
        """Return the broadcasts of the roll once it is committed, or raise like `play_roll`."""
        if user_id not in self.pending_rolls:
            roll = self.pending_rolls[user_id] = PendingRoll(expected_seq, asyncio.Future())
            if self.flush_task is None or self.flush_task.done():
                self.flush_task = asyncio.create_task(self.flush_rolls())
            if effects := await roll.future:
                return effects
        return await run_in_thread(play_roll, user_id, expected_seq)

    async def flush_rolls(self) -> None:
        while self.pending_rolls:
            user_ids = list(islice(self.pending_rolls, MAX_BATCH_SIZE))
            rolls = {user_id: self.pending_rolls.pop(user_id) for user_id in user_ids}
            expected_seqs = {user_id: roll.expected_seq for user_id, roll in rolls.items()}
            try:
                results = await run_in_thread(play_roll_batch, expected_seqs)
            except Exception:
                logger.exception("A batch of %s rolls failed; each is retried alone.", len(rolls))
                results = {}
            for user_id, roll in rolls.items():
                if not roll.future.cancelled():
                    roll.future.set_result(results.get(user_id))

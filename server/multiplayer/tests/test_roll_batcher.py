import asyncio
from unittest.mock import Mock

import pytest
from django.db import OperationalError

from multiplayer.sockets import roll_batcher


@pytest.fixture
def mock_roll_batch(monkeypatch):
    """Replaces both services. The batch omits each roll whose expected_seq is not 0."""
    play_roll_batch = Mock(
        side_effect=lambda seqs: {user_id: ["batch"] for user_id in seqs if seqs[user_id] == 0}
    )
    monkeypatch.setattr(roll_batcher, "play_roll_batch", play_roll_batch)
    monkeypatch.setattr(roll_batcher, "play_roll", lambda user_id, expected_seq: ["single"])
    return play_roll_batch


async def submit_rolls(rolls):
    batcher = roll_batcher.RollBatcher()
    return await asyncio.gather(*(batcher.submit_roll(*roll) for roll in rolls))


async def test_concurrent_rolls_share_batches_of_at_most_64(mock_roll_batch):
    results = await submit_rolls((user_id, 0) for user_id in range(70))

    assert results == [["batch"]] * 70
    assert [len(call.args[0]) for call in mock_roll_batch.call_args_list] == [64, 6]


async def test_an_omitted_roll_is_played_alone(mock_roll_batch):
    assert await submit_rolls([("ann", 0), ("ben", 1)]) == [["batch"], ["single"]]


async def test_a_second_roll_of_one_user_is_played_alone(mock_roll_batch):
    assert await submit_rolls([("ann", 0), ("ann", 0)]) == [["batch"], ["single"]]


async def test_each_roll_of_a_failed_batch_is_played_alone(mock_roll_batch):
    mock_roll_batch.side_effect = OperationalError

    assert await submit_rolls([("ann", 0), ("ben", 0)]) == [["single"], ["single"]]

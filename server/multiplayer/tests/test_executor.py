import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import OperationalError, connection

from multiplayer.sockets import executor
from multiplayer.sockets.executor import run_in_thread


@pytest.fixture
def single_thread_executor(transactional_db, monkeypatch):
    with ThreadPoolExecutor(1, initializer=executor.enable_persistent_connection) as pool:
        monkeypatch.setattr(executor, "_executor", pool)
        yield
        pool.submit(lambda: connection.close())


def fetch_row(statement):
    with connection.cursor() as cursor:
        cursor.execute(statement)
        return cursor.fetchone()


async def test_a_blocked_handler_does_not_block_another():
    barrier = Barrier(2, timeout=10)

    results = await asyncio.gather(run_in_thread(barrier.wait), run_in_thread(barrier.wait))

    assert sorted(results) == [0, 1]


async def test_only_handler_threads_keep_their_connection(single_thread_executor):
    connection_ids = {await run_in_thread(fetch_row, "SELECT CONNECTION_ID()") for _ in range(2)}

    assert len(connection_ids) == 1
    assert connection.settings_dict["CONN_MAX_AGE"] == 0


async def test_replaces_a_connection_that_mysql_has_closed(single_thread_executor):
    with pytest.raises(OperationalError):
        await run_in_thread(fetch_row, "KILL CONNECTION_ID()")

    assert await run_in_thread(fetch_row, "SELECT 1") == (1,)

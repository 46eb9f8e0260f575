import gc
from threading import Semaphore

import pytest
from django.db import OperationalError, connection

from common.mysql import base

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def connection_semaphore(monkeypatch):
    monkeypatch.setattr(base, "connection_semaphore", Semaphore(1))
    monkeypatch.setattr(base, "ACQUIRE_TIMEOUT_SECONDS", 0)
    return base.connection_semaphore


def open_connection(**overrides):
    new_connection = connection.copy()
    new_connection.settings_dict.update(overrides)
    new_connection.ensure_connection()
    return new_connection


def test_a_connection_above_the_limit_times_out():
    first_connection = open_connection()

    with pytest.raises(OperationalError, match="DATABASE_CONNECTION_LIMIT"):
        open_connection()

    first_connection.close()


def test_closing_a_connection_releases_the_semaphore(connection_semaphore):
    open_connection().close()

    assert connection_semaphore.acquire(blocking=False)


def test_a_garbage_collected_connection_releases_the_semaphore(connection_semaphore):
    open_connection()

    gc.collect()

    assert connection_semaphore.acquire(blocking=False)


def test_a_refused_connection_releases_the_semaphore(connection_semaphore, closed_port):
    with pytest.raises(OperationalError):
        open_connection(HOST="127.0.0.1", PORT=closed_port)

    assert connection_semaphore.acquire(blocking=False)

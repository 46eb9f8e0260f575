"""Django's MySQL backend with a limit on the open connections of a process.

Under ASGI every concurrent request opens a connection. Without the limit, a burst exceeds
MySQL's max_connections and most of its requests fail; with it, they wait on a semaphore.
"""

import weakref
from threading import Semaphore
from typing import Any

from django.conf import settings
from django.db import OperationalError
from django.db.backends.mysql import base

ACQUIRE_TIMEOUT_SECONDS = 8

connection_semaphore = Semaphore(settings.DATABASE_CONNECTION_LIMIT)


class DatabaseWrapper(base.DatabaseWrapper):
    def get_new_connection(self, conn_params: dict[str, Any]) -> Any:
        if not connection_semaphore.acquire(timeout=ACQUIRE_TIMEOUT_SECONDS):
            limit = settings.DATABASE_CONNECTION_LIMIT
            raise OperationalError(f"All DATABASE_CONNECTION_LIMIT={limit} connections are in use.")
        try:
            connection = super().get_new_connection(conn_params)
        except BaseException:
            connection_semaphore.release()
            raise
        # Runs once: in _close(), or when a thread ends without closing its connection.
        self.release_semaphore = weakref.finalize(connection, connection_semaphore.release)
        return connection

    def _close(self) -> None:
        try:
            super()._close()  # type: ignore[misc]  # Missing from django-stubs.
        finally:
            self.release_semaphore()

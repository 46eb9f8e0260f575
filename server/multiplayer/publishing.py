"""Reaches the sockets of every worker from synchronous code: HTTP views and Celery tasks."""

from functools import cache

import socketio
from django.conf import settings
from django.db import transaction

from common.redis_client import get_redis
from multiplayer.effects import Effect

# Each concurrent publish uses a connection, and a full pool (100 by default) drops the message.
MAX_REDIS_CONNECTION_COUNT = 1000


def get_channel_name() -> str:
    # Redis pub/sub ignores the database number, so the name includes it.
    database_number = get_redis().get_connection_kwargs().get("db", 0)
    return f"{settings.REDIS_KEY_PREFIX}socketio:{database_number}"


def get_redis_options() -> dict[str, float]:
    timeout = settings.REDIS_TIMEOUT_SECONDS
    return {
        "max_connections": MAX_REDIS_CONNECTION_COUNT,
        "socket_connect_timeout": timeout,
        "socket_timeout": timeout,
    }


def publish_on_commit(effects: list[Effect]) -> None:
    def apply_effects() -> None:
        server = _create_write_only_server(settings.REDIS_URL, get_channel_name())
        for effect in effects:
            effect.call_server(server)

    if effects:
        transaction.on_commit(apply_effects, robust=True)


@cache
def _create_write_only_server(redis_url: str, channel: str) -> socketio.Server:
    manager = socketio.RedisManager(
        redis_url, channel=channel, write_only=True, redis_options=get_redis_options()
    )
    return socketio.Server(client_manager=manager, async_mode="threading")

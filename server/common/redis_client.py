from functools import cache

from django.conf import settings
from redis import Redis


def get_redis() -> Redis:
    """Return the process-wide client.

    Django's cache backend is not used: under ASGI it opens a connection for every request.
    """
    return _create_client(settings.REDIS_URL)


@cache
def _create_client(url: str) -> Redis:
    timeout = settings.REDIS_TIMEOUT_SECONDS
    return Redis.from_url(url, socket_connect_timeout=timeout, socket_timeout=timeout)

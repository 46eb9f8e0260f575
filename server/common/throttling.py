"""Fixed-window rate limits in Redis. `settings.RATE_LIMITS` maps each scope to its rate."""

import ipaddress
import logging
from typing import Any

from django.conf import settings
from django.utils.crypto import salted_hmac
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from common.redis_client import get_redis

logger = logging.getLogger(__name__)

PERIOD_SECONDS = {"second": 1, "minute": 60, "hour": 3600, "day": 86400}
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def record_attempt(scope: str, identity: str) -> int:
    """Count one attempt. Return 0 if it is allowed, otherwise the seconds until the window ends.

    Raises RedisError if Redis is unavailable.
    """
    limit, period = settings.RATE_LIMITS[scope].split("/")
    identity_hash = salted_hmac(scope, identity, algorithm="sha256").hexdigest()
    key = f"{settings.REDIS_KEY_PREFIX}rate:{scope}:{identity_hash}"

    pipeline = get_redis().pipeline()
    pipeline.set(key, 0, ex=PERIOD_SECONDS[period], nx=True)
    pipeline.incr(key)
    pipeline.ttl(key)
    _, attempt_count, remaining_seconds = pipeline.execute()
    return max(int(remaining_seconds), 1) if attempt_count > int(limit) else 0


def record_attempt_or_allow(scope: str, identity: str) -> int:
    """Call `record_attempt`, and allow the attempt if Redis is unavailable."""
    try:
        return record_attempt(scope, identity)
    except RedisError as error:
        logger.warning("Rate limit scope=%s is not enforced: %s", scope, error)
        return 0


def get_client_network(request: Request) -> str:
    """Return the peer's IPv4 address or IPv6 /64 network.

    Forwarding headers are never read here: uvicorn applies them, for trusted proxies only.
    """
    address: str = request.META.get("REMOTE_ADDR", "")
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


class FailOpenThrottle(BaseThrottle):
    """Limits the view's `throttle_scope` per user, and allows every request while Redis is down."""

    retry_after_seconds = 0

    def get_ident(self, request: Request) -> str:
        return str(request.user.pk)

    def allow_request(self, request: Request, view: Any) -> bool:
        identity = self.get_ident(request)
        self.retry_after_seconds = record_attempt_or_allow(view.throttle_scope, identity)
        return self.retry_after_seconds == 0

    def wait(self) -> int:
        return self.retry_after_seconds


class FailOpenAddressThrottle(FailOpenThrottle):
    """Limits per client address, for views that need no token."""

    def get_ident(self, request: Request) -> str:
        return get_client_network(request)

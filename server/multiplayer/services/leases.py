"""The lifecycle of a socket's SocketLease row."""

from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone
from rest_framework.exceptions import NotAuthenticated

from accounts.authentication import DeviceTokenAuthentication
from accounts.locking import lock_user
from accounts.models import DeviceToken
from multiplayer.effects import Disconnect, Effect, Emit, EnterRoom
from multiplayer.models import Session, SessionPlayer, SocketLease
from multiplayer.services.presence import refresh_presence

LEASE_DURATION = timedelta(seconds=20)


@transaction.atomic
def open_lease(sid: str, token: str) -> UUID:
    """Register a socket and return the id of the user of `token`, or raise AuthenticationFailed."""
    user, device_token = DeviceTokenAuthentication().authenticate_credentials(token)
    user_id: UUID = user.pk
    SocketLease.objects.create(
        sid=sid,
        user=lock_user(user_id),
        token_key=device_token.key,
        expires_at=timezone.now() + LEASE_DURATION,
    )
    return user_id


def attach_socket(sid: str, session: Session, player: SessionPlayer) -> EnterRoom:
    expires_at = timezone.now() + LEASE_DURATION
    SocketLease.objects.filter(sid=sid).update(player=player, expires_at=expires_at)
    return EnterRoom(sid, session.room)


def renew_leases(sids: Collection[str]) -> None:
    # A transaction that detaches sockets may hold some rows. They are renewed by the next call.
    with transaction.atomic():
        leases = SocketLease.objects.select_for_update(skip_locked=True).filter(sid__in=sids)
        locked_sids = list(leases.values_list("sid", flat=True))
        expires_at = timezone.now() + LEASE_DURATION
        SocketLease.objects.filter(sid__in=locked_sids).update(expires_at=expires_at)


def release_lease(sid: str) -> list[Effect]:
    lease = SocketLease.objects.filter(sid=sid)
    session_id = lease.values_list("player__session_id", flat=True).first()
    lease.delete()
    return refresh_presence(session_id) if session_id else []


def close_token_sockets(token_keys: Collection[str]) -> list[Effect]:
    leases = SocketLease.objects.filter(token_key__in=token_keys)
    return build_revocation_effects(leases.values_list("sid", flat=True))


def close_revoked_sockets(sids: Collection[str]) -> list[Effect]:
    """Close each of `sids` whose token is revoked, in case Redis lost that message."""
    has_token = Exists(DeviceToken.objects.filter(key=OuterRef("token_key")))
    valid_leases = SocketLease.objects.filter(has_token, sid__in=sids)
    return build_revocation_effects(set(sids) - set(valid_leases.values_list("sid", flat=True)))


def build_revocation_effects(sids: Iterable[str]) -> list[Effect]:
    effects: list[Effect] = []
    for sid in sids:
        effects += [Emit("error", NotAuthenticated.default_code, sid), Disconnect(sid)]
    return effects

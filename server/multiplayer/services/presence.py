"""Derives each player's presence, and the transfer of the host role, from the socket leases."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, F, OuterRef, Q
from django.utils import timezone

from multiplayer.effects import Effect
from multiplayer.game import Game
from multiplayer.models import SessionPlayer, SessionStatus, SocketLease
from multiplayer.services.locking import lock_game
from multiplayer.services.state import save_state

HOST_TIMEOUT = timedelta(minutes=5)


@transaction.atomic
def refresh_presence(session_id: UUID) -> list[Effect]:
    game = lock_game(session_id)
    return update_presence(game) if game and game.session.status != SessionStatus.ENDED else []


def update_presence(game: Game) -> list[Effect]:
    """Update a locked session. Return the broadcast of its state if anything has changed."""
    now = timezone.now()
    leases = SocketLease.objects.filter(player__in=game.players, expires_at__gt=now)
    connected_ids = set(leases.values_list("player_id", flat=True))
    changed_players = [
        player for player in game.players if player.is_connected != (player.pk in connected_ids)
    ]
    for player in changed_players:
        player.disconnected_at = None if player.pk in connected_ids else now
        player.save(update_fields=["disconnected_at"])
    is_host_replaced = replace_disconnected_host(game)
    return [save_state(game)] if changed_players or is_host_replaced else []


def replace_disconnected_host(game: Game) -> bool:
    if not game.host.is_disconnected_for(HOST_TIMEOUT):
        return False
    successor = game.find_successor(game.host, lambda player: player.is_connected)
    if successor:
        game.session.host_player_id = successor.pk
    return successor is not None


def find_outdated_session_ids() -> set[UUID]:
    """Return the sessions that `refresh_presence` would change."""
    now = timezone.now()
    has_lease = Exists(SocketLease.objects.filter(player=OuterRef("pk"), expires_at__gt=now))
    has_connected_player = Exists(
        SessionPlayer.objects.filter(session=OuterRef("session"), disconnected_at=None)
    )
    is_host_timed_out = Q(pk=F("session__host_player_id"), disconnected_at__lte=now - HOST_TIMEOUT)
    players = SessionPlayer.objects.filter(
        Q(~has_lease, disconnected_at__isnull=True)
        | Q(has_lease, disconnected_at__isnull=False)
        | Q(is_host_timed_out, has_connected_player),
        live_user_id__isnull=False,
    )
    return set(players.values_list("session_id", flat=True))

"""Every way in which a player stops being a member of a session that has not ended."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user_if_active
from multiplayer.effects import Effect
from multiplayer.game import Game
from multiplayer.models import SessionPlayer, SessionStatus
from multiplayer.services.ending import EndReason, detach_sockets, end_game
from multiplayer.services.journal import abandon_journey
from multiplayer.services.locking import find_live_session_id, lock_game, lock_membership
from multiplayer.services.state import save_state


@transaction.atomic
def leave_session(user_id: UUID) -> list[Effect]:
    return withdraw_player(*lock_membership(user_id), EndReason.LEFT)


@transaction.atomic
def leave_after_account_deletion(user_id: UUID) -> list[Effect]:
    """Leave the live session if the user has requested deletion."""
    return [] if lock_user_if_active(user_id) else withdraw_user(user_id)


@transaction.atomic
def leave_journey_session(user_id: UUID, journey_id: UUID) -> list[Effect]:
    """Leave the live session if `journey_id` is the user's journey in it."""
    lock_user_if_active(user_id)
    players = SessionPlayer.objects.filter(live_user_id=user_id, journey_id=journey_id)
    return withdraw_user(user_id) if players.exists() else []


def withdraw_user(locked_user_id: UUID) -> list[Effect]:
    """End the user's membership, if there is one."""
    game = lock_game(find_live_session_id(locked_user_id))
    if game and (player := game.find_member(locked_user_id)) and player.live_user_id:
        return withdraw_player(game, player, EndReason.LEFT)
    return []


def has_game_in_progress(user_id: UUID) -> bool:
    """Return whether leaving would abandon a journey that the user can still play."""
    player = SessionPlayer.objects.select_related("session").filter(live_user_id=user_id).first()
    return bool(player and player.journey_id and player.can_roll and player.session.is_live)


def withdraw_player(game: Game, player: SessionPlayer, reason: EndReason) -> list[Effect]:
    effects = detach_sockets(game.session, [player], reason)
    if game.session.status == SessionStatus.LOBBY:
        return effects + delete_player(game, player)

    abandon_journey(player)
    player.has_left = True
    player.live_user_id = None
    player.disconnected_at = player.disconnected_at or timezone.now()
    player.save(update_fields=["has_left", "live_user_id", "disconnected_at"])
    if player == game.host:
        game.session.host_player_id = (find_next_host(game) or player).pk
    if player == game.current_player:
        game.advance_turn()
    if game.is_over:
        return effects + end_game(game, EndReason.FINISHED)
    return [*effects, save_state(game)]


def delete_player(game: Game, player: SessionPlayer) -> list[Effect]:
    """Delete a player who takes no more turns. The last player's session is deleted too."""
    other_players = [other for other in game.players if other != player]
    if not other_players:
        game.session.delete()
        return []
    if player == game.host:
        game.session.host_player_id = (find_next_host(game) or other_players[0]).pk
    if player.pk == game.session.current_player_id:
        game.session.current_player_id = None
    game.players = other_players
    player.delete()
    return [save_state(game)]


def find_next_host(game: Game) -> SessionPlayer | None:
    """Return the next connected player, or the next member if nobody is connected."""
    connected_player = game.find_successor(game.host, lambda player: player.is_connected)
    return connected_player or game.find_successor(game.host, lambda player: not player.has_left)

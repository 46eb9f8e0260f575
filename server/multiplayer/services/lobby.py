from uuid import UUID

from django.db import transaction

from boards.catalog import get_board
from boards.errors import BoardLockedError
from multiplayer import errors
from multiplayer.effects import Effect
from multiplayer.game import Game
from multiplayer.models import Session, SessionStatus
from multiplayer.services.departure import withdraw_player
from multiplayer.services.ending import EndReason
from multiplayer.services.journal import open_journey
from multiplayer.services.locking import lock_hosted_game, lock_membership
from multiplayer.services.state import save_state
from purchases.access import is_board_unlocked

MIN_PLAYER_COUNT = 2


@transaction.atomic
def set_ready(
    user_id: UUID, ready: bool, intention: str = "", topic: str | None = None
) -> list[Effect]:
    game, player = lock_membership(user_id)
    validate_lobby_status(game.session)
    player.ready = ready
    player.intention = intention
    player.topic = topic or ""
    player.save(update_fields=["ready", "intention", "topic"])
    game.record_activity()
    return [save_state(game)]


@transaction.atomic
def remove_player(user_id: UUID, removed_user_id: UUID) -> list[Effect]:
    game = lock_hosted_game(user_id)
    validate_lobby_status(game.session)
    player = game.find_member(removed_user_id)
    if player is None or player == game.host:
        raise errors.PlayerNotFoundError(f"removed_user_id={removed_user_id} is not another member")
    game.record_activity()
    return withdraw_player(game, player, EndReason.REMOVED)


@transaction.atomic
def start_session(user_id: UUID) -> list[Effect]:
    game = lock_hosted_game(user_id)
    validate_start(game)
    for player in game.players:
        open_journey(game.session, player)
    game.session.status = SessionStatus.PLAYING
    game.session.current_player_id = game.players[0].pk
    game.record_activity()
    return [save_state(game)]


def validate_lobby_status(session: Session) -> None:
    if session.status != SessionStatus.LOBBY:
        raise errors.SessionStartedError(f"session.status={session.status} is not lobby")


def validate_start(game: Game) -> None:
    validate_lobby_status(game.session)
    if len(game.players) < MIN_PLAYER_COUNT:
        raise errors.NotEnoughPlayersError(f"A game needs {MIN_PLAYER_COUNT} players")
    if not all(player.ready for player in game.players):
        raise errors.PlayersNotReadyError("At least one player has ready=False")
    # Any player's unlock counts, because the host role can pass on while the creator is away.
    user_ids = [player.user_id for player in game.players]
    if not is_board_unlocked(get_board(game.session.board_id), user_ids):
        raise BoardLockedError

"""Row locks. A transaction locks users before sessions, as a guest merge and a purge do.

The lock of a session also guards its SessionPlayer rows.
"""

from collections.abc import Collection
from uuid import UUID

from accounts.locking import lock_active_users, lock_user
from multiplayer.errors import NotHostError, SessionNotFoundError
from multiplayer.game import Game
from multiplayer.models import Session, SessionPlayer


def find_live_session_id(user_id: UUID) -> UUID | None:
    players = SessionPlayer.objects.filter(live_user_id=user_id)
    return players.values_list("session_id", flat=True).first()


def lock_game(session_id: UUID | None) -> Game | None:
    if session_id is None:
        return None
    session = Session.objects.select_for_update().filter(pk=session_id).first()
    return load_game(session) if session else None


def lock_games(session_ids: Collection[UUID | None]) -> dict[UUID | None, Game | None]:
    """Lock sessions in id order, so two transactions with common sessions cannot deadlock."""
    sorted_ids = sorted({session_id for session_id in session_ids if session_id})
    return {session_id: lock_game(session_id) for session_id in sorted_ids}


def load_game(locked_session: Session) -> Game:
    return Game(locked_session, list(locked_session.players.order_by("pk")))


def lock_game_and_users(session_id: UUID | None) -> Game | None:
    """Lock a session for a change that writes the journeys of all its players."""
    if session_id is None:
        return None
    players = SessionPlayer.objects.filter(session_id=session_id)
    lock_active_users(list(players.values_list("user_id", flat=True)))
    return lock_game(session_id)


def lock_membership(user_id: UUID) -> tuple[Game, SessionPlayer]:
    """Lock the user and the user's live session."""
    lock_user(user_id)
    return require_membership(lock_game(find_live_session_id(user_id)), user_id)


def lock_uncontended_players(user_ids: Collection[UUID]) -> list[SessionPlayer]:
    """Lock users and their live sessions, and omit those that another transaction has locked.

    The query never waits, so the order of its locks does not matter.
    """
    players = SessionPlayer.objects.filter(live_user_id__in=user_ids)
    locked_players = players.select_related("user", "session").select_for_update(skip_locked=True)
    return [player for player in locked_players if player.user.is_active and player.session.is_live]


def lock_hosted_game(user_id: UUID) -> Game:
    """Lock the live session that the user hosts, and all its users."""
    game, player = require_membership(lock_game_and_users(find_live_session_id(user_id)), user_id)
    if player != game.host:
        raise NotHostError(f"user_id={user_id} does not host session_id={game.session.id}")
    return game


def require_membership(game: Game | None, user_id: UUID) -> tuple[Game, SessionPlayer]:
    if game and game.session.is_live and (player := game.find_member(user_id)):
        return game, player
    raise SessionNotFoundError(f"user_id={user_id} has no live session")

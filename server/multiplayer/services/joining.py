"""Creating, joining and rejoining a session."""

from uuid import UUID

from django.db import IntegrityError, transaction

from accounts.locking import lock_user
from boards.catalog import get_board
from boards.errors import BoardLockedError
from common.throttling import record_attempt_or_allow
from multiplayer import errors
from multiplayer.codes import generate_code
from multiplayer.effects import Effect, Emit
from multiplayer.game import Game
from multiplayer.models import Session, SessionPlayer, SessionStatus
from multiplayer.services.departure import has_game_in_progress, withdraw_user
from multiplayer.services.ending import expire_session
from multiplayer.services.leases import attach_socket
from multiplayer.services.lobby import validate_lobby_status
from multiplayer.services.locking import find_live_session_id, lock_game, lock_games
from multiplayer.services.presence import update_presence
from multiplayer.services.state import build_state_event, save_state, serialize_player
from purchases.access import is_board_unlocked

MAX_PLAYER_COUNT = 8
MAX_CODE_ATTEMPT_COUNT = 10


def find_current_session(user_id: UUID) -> Session | None:
    session = Session.objects.filter(players__live_user_id=user_id).first()
    return session if session and session.is_live else None


def create_session(user_id: UUID, sid: str, board_id: str, name: str) -> list[Effect]:
    enforce_rate_limit(user_id)
    with transaction.atomic():
        lock_user(user_id)
        if not is_board_unlocked(get_board(board_id), [user_id]):
            raise BoardLockedError
        effects = leave_previous_session(user_id)
        return effects + add_player(Game(insert_session(board_id), []), user_id, sid, name)


def join_session(user_id: UUID, sid: str, code: str, name: str) -> list[Effect]:
    enforce_rate_limit(user_id)
    with transaction.atomic():
        lock_user(user_id)
        game = lock_game_by_code(code, user_id)
        if player := game.find_member(user_id):
            return resume_membership(game, player, sid)
        validate_lobby_status(game.session)
        if len(game.players) >= MAX_PLAYER_COUNT:
            raise errors.SessionFullError(f"The session has {MAX_PLAYER_COUNT} players")
        return leave_previous_session(user_id) + add_player(game, user_id, sid, name)


def rejoin_session(user_id: UUID, sid: str, session_id: UUID) -> list[Effect]:
    """Send a member the state of a session in any status."""
    sessions = Session.objects.filter(players__user_id=user_id, players__has_left=False)
    session = sessions.filter(pk=session_id).first()
    with transaction.atomic():
        effects = expire_session(session_id) if session and session.is_idle else []
        game = lock_game(session_id) if session else None
        if game is None or (player := game.find_member(user_id)) is None:
            raise errors.SessionNotFoundError(f"user_id={user_id} is not in session {session_id}")
        return effects + resume_membership(game, player, sid)


def enforce_rate_limit(user_id: UUID) -> None:
    if retry_after_seconds := record_attempt_or_allow("session_entry", str(user_id)):
        raise errors.RateLimitedError(f"retry_after_seconds={retry_after_seconds}")


def insert_session(board_id: str) -> Session:
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        code = generate_code()
        try:
            with transaction.atomic():
                return Session.objects.create(code=code, live_code=code, board_id=board_id)
        except IntegrityError:
            continue
    raise RuntimeError(f"No unused session code was found in {MAX_CODE_ATTEMPT_COUNT} attempts")


def lock_game_by_code(code: str, user_id: UUID) -> Game:
    session_id = Session.objects.filter(live_code=code).values_list("pk", flat=True).first()
    # The previous session is locked in the same call, because two users can swap lobbies.
    game = lock_games([session_id, find_live_session_id(user_id)]).get(session_id)
    if game is None or not game.session.is_live:
        raise errors.SessionNotFoundError("code does not belong to a live session")
    return game


def leave_previous_session(user_id: UUID) -> list[Effect]:
    # The lock keeps the previous session from starting between the check and the withdrawal.
    if lock_game(find_live_session_id(user_id)) is None:
        return []
    if has_game_in_progress(user_id):
        raise errors.AlreadyInSessionError(f"user_id={user_id} has a game in progress")
    return withdraw_user(user_id)


def add_player(game: Game, user_id: UUID, sid: str, name: str) -> list[Effect]:
    session = game.session
    player = session.players.create(user_id=user_id, live_user_id=user_id, name=name)
    game.players.append(player)
    session.host_player_id = session.host_player_id or player.pk
    game.record_activity()
    return [
        Emit("player:joined", serialize_player(player), session.room),
        attach_socket(sid, session, player),
        save_state(game),
    ]


def resume_membership(game: Game, player: SessionPlayer, sid: str) -> list[Effect]:
    if game.session.status == SessionStatus.ENDED:
        return [build_state_event(game, sid)]
    enter_room = attach_socket(sid, game.session, player)
    return [enter_room, *(update_presence(game) or [build_state_event(game, sid)])]

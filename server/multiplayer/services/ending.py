from enum import StrEnum
from uuid import UUID

from django.db import transaction

from multiplayer.effects import Effect, Emit, LeaveRoom
from multiplayer.game import Game
from multiplayer.models import Session, SessionPlayer, SessionStatus, SocketLease
from multiplayer.services.journal import abandon_journey
from multiplayer.services.locking import lock_game_and_users, lock_hosted_game
from multiplayer.services.state import save_state


class EndReason(StrEnum):
    """Why the session has ended for the recipient of `session:ended`."""

    FINISHED = "finished"
    ENDED_BY_HOST = "ended_by_host"
    EXPIRED = "expired"
    LEFT = "left"
    REMOVED = "removed"


@transaction.atomic
def end_session(user_id: UUID) -> list[Effect]:
    return end_game(lock_hosted_game(user_id), EndReason.ENDED_BY_HOST)


@transaction.atomic
def expire_session(session_id: UUID) -> list[Effect]:
    """End the session if it is idle."""
    game = lock_game_and_users(session_id)
    if game is None or game.session.status == SessionStatus.ENDED or not game.session.is_idle:
        return []
    return end_game(game, EndReason.EXPIRED)


def end_game(game: Game, reason: EndReason) -> list[Effect]:
    """End a locked session. The caller has locked the user of every player who can still roll."""
    for player in game.players:
        if player.can_roll:
            abandon_journey(player)
    game.session.players.update(live_user_id=None, intention="", topic="")
    game.session.status = SessionStatus.ENDED
    game.session.live_code = None
    return [save_state(game), *detach_sockets(game.session, game.players, reason)]


def detach_sockets(
    session: Session, players: list[SessionPlayer], reason: EndReason
) -> list[Effect]:
    """Stop the session's broadcasts to the sockets of `players`, and send them `reason`."""
    sids = list(SocketLease.objects.filter(player__in=players).values_list("sid", flat=True))
    SocketLease.objects.filter(sid__in=sids).update(player=None)
    payload = {"id": str(session.id), "reason": reason}
    effects: list[Effect] = []
    for sid in sids:
        effects += [LeaveRoom(sid, session.room), Emit("session:ended", payload, sid)]
    return effects

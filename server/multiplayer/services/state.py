"""The public state of a session. It never includes an intention, a topic or a reading."""

from typing import Any

from django.utils import timezone

from common.fields import format_timestamp
from multiplayer.effects import Emit
from multiplayer.game import Game
from multiplayer.models import SessionPlayer


def save_state(game: Game) -> Emit:
    """Save the session under a new version and return the broadcast of its state."""
    game.session.version += 1
    game.session.save()
    return build_state_event(game, game.session.room)


def build_state_event(game: Game, recipient: str) -> Emit:
    session = game.session
    state = {
        "id": str(session.id),
        "code": session.code,
        "boardId": session.board_id,
        "hostId": str(game.host.user_id),
        "status": session.status,
        "turnOrder": [str(player.user_id) for player in game.players],
        "currentTurn": game.current_turn,
        "seq": session.seq,
        "version": session.version,
        "players": [serialize_player(player) for player in game.players],
        "serverTime": format_timestamp(timezone.now()),
    }
    return Emit("session:state", state, recipient)


def serialize_player(player: SessionPlayer) -> dict[str, Any]:
    return {
        "userId": str(player.user_id),
        "name": player.name,
        "position": player.position,
        "ready": player.ready,
        "journeyId": player.journey_id and str(player.journey_id),
        "isConnected": player.is_connected,
        "disconnectedAt": player.disconnected_at and format_timestamp(player.disconnected_at),
        "isFinished": player.is_finished,
        "hasLeft": player.has_left,
        "lastMove": player.last_move,
    }

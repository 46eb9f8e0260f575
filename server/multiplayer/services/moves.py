"""Plays one move in each of any number of sessions, with a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import F, Model
from django.utils import timezone

from accounts.models import User
from boards.catalog import get_board
from journeys.models import Journey, Move
from journeys.services.moves import apply_move
from multiplayer import rules
from multiplayer.effects import Effect, Emit
from multiplayer.game import Game
from multiplayer.models import Session, SessionPlayer
from multiplayer.services.ending import EndReason, end_game
from multiplayer.services.locking import load_game

CHANGED_FIELDS: dict[type[Model], list[str]] = {
    Journey: ["version", "status", "position", "ended_at", "move_count"],
    SessionPlayer: ["position", "is_finished", "last_move"],
    Session: ["seq", "current_player_id", "six_count", "position_before_sixes", "last_activity_at"],
}


def play_moves(players: list[SessionPlayer]) -> dict[UUID, list[Effect]]:
    """Roll for each of `players` whose journey exists. Return the broadcasts by user id.

    Each is the current player of a session. The caller has locked their users and sessions.
    """
    stored_journeys = Journey.objects.filter(pk__in=[player.journey_id for player in players])
    journeys = {journey.user_id: journey for journey in stored_journeys}
    players = [player for player in players if player.user_id in journeys]
    games = load_turn_orders(players)
    moves = [play_move(games[user_id], journey) for user_id, journey in journeys.items()]

    Move.objects.bulk_create(moves)
    User.objects.filter(pk__in=list(journeys)).update(change_counter=F("change_counter") + 1)
    update_locked_rows(Journey, list(journeys.values()))
    update_locked_rows(SessionPlayer, players)
    update_locked_rows(Session, [player.session for player in players])
    return {player.user_id: conclude_move(games[player.user_id], player) for player in players}


def load_turn_orders(players: list[SessionPlayer]) -> dict[UUID, Game]:
    """Return each player's game by user id. Of other players, only `can_roll` is loaded."""
    players_by_id = {player.pk: player for player in players}
    members = SessionPlayer.objects.filter(session_id__in=[player.session_id for player in players])
    turn_orders = defaultdict(list)
    for member in members.only("session_id", "is_finished", "has_left").order_by("pk"):
        turn_orders[member.session_id].append(players_by_id.get(member.pk, member))
    return {
        player.user_id: Game(player.session, turn_orders[player.session_id]) for player in players
    }


def play_move(game: Game, journey: Journey) -> Move:
    """Apply a roll to the instances of the session, its current player and `journey`."""
    session, player = game.session, game.current_player
    move = roll_move(session, journey)
    apply_move(journey, move)
    journey.version = player.user.change_counter + 1
    session.seq += 1
    player.position = journey.position
    player.is_finished = journey.is_ended
    player.last_move = serialize_move(move, session.seq)
    if player.is_finished or session.six_count == 0:
        game.advance_turn()
    game.record_activity()
    return move


def roll_move(session: Session, journey: Journey) -> Move:
    roll = rules.roll_die()
    state = rules.GameState(journey.position, session.six_count, session.position_before_sixes)
    next_state, landing = rules.apply_roll(get_board(session.board_id), state, roll)
    session.six_count = next_state.six_count
    session.position_before_sixes = next_state.position_before_sixes
    return Move(
        seq=journey.move_count + 1,
        roll=roll,
        from_square=state.position,
        landed=landing.landed,
        jumped_to=landing.jumped_to,
        outcome=landing.outcome,
        created_at=timezone.now(),
    )


def serialize_move(move: Move, session_seq: int) -> dict[str, Any]:
    return {
        "seq": session_seq,
        "moveId": str(move.id),
        "moveSeq": move.seq,
        "roll": move.roll,
        "from": move.from_square,
        "landed": move.landed,
        "jumpedTo": move.jumped_to,
        "outcome": move.outcome,
    }


def update_locked_rows(model: type[Model], rows: Sequence[Model]) -> None:
    # Locked rows exist, so the upsert never inserts. bulk_update() compiles a CASE for each value.
    fields = CHANGED_FIELDS[model]
    model._default_manager.bulk_create(rows, update_conflicts=True, update_fields=fields)


def conclude_move(game: Game, player: SessionPlayer) -> list[Effect]:
    """Return the broadcast of the player's saved move, and end the game if it was the last."""
    payload = {"userId": str(player.user_id), "currentTurn": game.current_turn}
    moved = Emit("turn:moved", payload | (player.last_move or {}), game.session.room)
    if not game.is_over:
        return [moved]
    return [moved, *end_game(load_game(game.session), EndReason.FINISHED)]

"""Writes to a journey's moves. The caller holds the user's lock and publishes the change."""

from uuid import UUID

from boards.catalog import get_board
from journeys.errors import JourneyConflictError
from journeys.models import Journey, JourneyMode, JourneyStatus, Move


def append_moves(journey: Journey, moves: list[Move]) -> None:
    """Insert `moves`, and derive the journey's position and status from them."""
    for move in moves:
        apply_move(journey, move)
    Move.objects.bulk_create(moves)


def apply_move(journey: Journey, move: Move) -> None:
    validate_continuation(journey, move)
    move.journey = journey
    journey.move_count = move.seq
    set_position(journey, move.final_square)
    if is_at_goal(journey) or journey.mode == JourneyMode.CARD:
        journey.status = JourneyStatus.COMPLETED
        journey.ended_at = move.created_at


def validate_continuation(journey: Journey, move: Move) -> None:
    if journey.is_ended:
        raise JourneyConflictError(f"seq={move.seq} extends a journey that is {journey.status}.")
    if move.seq != journey.move_count + 1:
        raise JourneyConflictError(f"seq={move.seq} is not the next seq={journey.move_count + 1}.")
    if move.from_square != journey.position:
        raise JourneyConflictError(f"from={move.from_square} is not position={journey.position}.")


def set_position(journey: Journey, position: int) -> None:
    journey.position = position
    if not journey.is_ended:
        journey.status = JourneyStatus.IN_PROGRESS if position else JourneyStatus.AWAITING_ENTRY


def is_at_goal(journey: Journey) -> bool:
    return journey.position == get_board(journey.board_id).goal_square


def fill_readings(stored_moves: dict[UUID, Move], uploaded_moves: list[Move]) -> bool:
    """Store each uploaded reading whose move has none. Return whether any was stored."""
    filled_moves = [
        move
        for move in uploaded_moves
        if move.reading_text and move.id in stored_moves and not stored_moves[move.id].reading_text
    ]
    Move.objects.bulk_update(filled_moves, ["reading_text", "requires_support_message"])
    return bool(filled_moves)

"""Writes to a journey's moves. The caller holds the user's lock and publishes the change."""

from collections.abc import Collection
from uuid import UUID

from boards.catalog import get_board
from common.serializers import format_timestamp
from journeys.errors import IdConflictError, JourneyConflictError
from journeys.models import Journey, JourneyMode, JourneyStatus, Move, MoveTombstone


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


def undo_moves(journey: Journey, move_ids: Collection[UUID]) -> None:
    """Delete the journey's last moves. An id that was never stored also gets a tombstone."""
    MoveTombstone.objects.bulk_create(
        MoveTombstone(journey=journey, move_id=move_id) for move_id in move_ids
    )
    journey.reflections.filter(move_id__in=move_ids).update(move_id=None)
    journey.messages.filter(move_id__in=move_ids).update(move_id=None)

    undone_moves = journey.moves.filter(pk__in=move_ids).order_by("seq")
    if not undone_moves:
        return
    first_move = undone_moves[0]
    journey.move_count -= len(undone_moves)
    if first_move.seq != journey.move_count + 1:
        raise JourneyConflictError(f"seq={first_move.seq} cannot be undone: later moves exist.")
    if is_at_goal(journey) and journey.ended_at:
        journey.undone_end_times.append(format_timestamp(journey.ended_at))
        journey.status = JourneyStatus.IN_PROGRESS
        journey.ended_at = None
    set_position(journey, first_move.from_square)
    undone_moves.delete()


def find_undone_move_ids(journey: Journey, move_ids: Collection[UUID]) -> set[UUID]:
    tombstones = MoveTombstone.objects.filter(journey=journey, move_id__in=move_ids)
    return set(tombstones.values_list("move_id", flat=True))


def filter_linkable_move_ids(journey: Journey, move_ids: Collection[UUID | None]) -> set[UUID]:
    """Return the `move_ids` that a reflection or message of `journey` may refer to.

    An unknown id is linkable, because its move may be in a later upload. An undone one is not.
    """
    candidate_ids = {move_id for move_id in move_ids if move_id}
    if Move.objects.filter(pk__in=candidate_ids).exclude(journey=journey).exists():
        raise IdConflictError("moveId belongs to another journey.")
    return candidate_ids - find_undone_move_ids(journey, candidate_ids)

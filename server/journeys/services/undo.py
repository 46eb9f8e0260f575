"""Undone moves and their tombstones. The caller holds the user's lock and publishes the change."""

from collections.abc import Collection
from uuid import UUID

from common.fields import format_timestamp
from journeys.errors import IdConflictError, JourneyConflictError
from journeys.models import Journey, JourneyStatus, Move, MoveTombstone
from journeys.services.moves import is_at_goal, set_position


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

"""The merge behind PUT /journeys/:id. A repeated or stale upload changes nothing."""

from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import NotFound

from accounts.models import User
from common.fields import format_timestamp
from journeys.errors import JourneyConflictError
from journeys.models import ChatMessage, Journey, JourneyMode, JourneyStatus, Move
from journeys.services.changes import lock_journal, publish_change
from journeys.services.lookup import find_journey
from journeys.services.messages import add_messages
from journeys.services.moves import append_moves, fill_readings
from journeys.services.undo import find_undone_move_ids, undo_moves


@dataclass(frozen=True)
class JourneyUpload:
    # An unsaved instance that holds the device's values.
    header: Journey
    moves: list[Move]
    messages: list[ChatMessage]
    deleted_move_ids: set[UUID]

    @property
    def move_ids(self) -> set[UUID]:
        return {move.id for move in self.moves}


def save_journey(user_id: UUID, upload: JourneyUpload) -> Journey:
    with lock_journal(user_id) as user:
        stored_journey = find_journey(user, upload.header.id)
        journey = stored_journey or create_journey(user, upload.header)
        validate_identity(journey, upload.header)
        if journey.mode == JourneyMode.MULTIPLAYER:
            is_changed = fill_readings(journey.moves.in_bulk(upload.move_ids), upload.moves)
        else:
            is_changed = merge_upload(journey, upload)
        if is_changed or stored_journey is None:
            publish_change(user, journey)
        return journey


def create_journey(user: User, header: Journey) -> Journey:
    if header.mode == JourneyMode.MULTIPLAYER:
        raise NotFound("Only the server creates a journey with mode=multiplayer.")
    return Journey.objects.create(
        id=header.id,
        user=user,
        board_id=header.board_id,
        mode=header.mode,
        intention=header.intention,
        intention_updated_at=header.intention_updated_at,
        topic=header.topic,
        language=header.language,
        started_at=header.started_at,
    )


def validate_identity(journey: Journey, header: Journey) -> None:
    if (header.board_id, header.mode) != (journey.board_id, journey.mode):
        raise JourneyConflictError(
            f"The stored journey has boardId={journey.board_id} and mode={journey.mode}."
        )


def merge_upload(journey: Journey, upload: JourneyUpload) -> bool:
    """Apply the upload of a solo journey. Return whether anything changed."""
    undone_ids = find_undone_move_ids(journey, upload.move_ids | upload.deleted_move_ids)
    newly_undone_ids = upload.deleted_move_ids - undone_ids
    if newly_undone_ids:
        undo_moves(journey, newly_undone_ids)

    was_ended = journey.is_ended
    stored_moves = journey.moves.in_bulk(upload.move_ids)
    known_ids = undone_ids | newly_undone_ids | stored_moves.keys()
    new_moves = [move for move in upload.moves if move.id not in known_ids]
    append_moves(journey, new_moves)

    changes = [
        bool(newly_undone_ids or new_moves),
        fill_readings(stored_moves, upload.moves),
        add_messages(journey, upload.messages),
        merge_intention(journey, upload.header),
    ]
    if upload.header.is_ended and not was_ended and not precedes_undo(journey, upload, undone_ids):
        end_journey(journey, upload.header)
        return True
    return any(changes)


def merge_intention(journey: Journey, header: Journey) -> bool:
    stored_time, uploaded_time = journey.intention_updated_at, header.intention_updated_at
    if uploaded_time and (stored_time is None or uploaded_time > stored_time):
        journey.intention = header.intention
        journey.intention_updated_at = uploaded_time
        journey.topic = header.topic
        return True
    # The first reading classifies the topic of an intention that was stored without one.
    if uploaded_time == stored_time and header.topic and not journey.topic:
        journey.topic = header.topic
        return True
    return False


def precedes_undo(journey: Journey, upload: JourneyUpload, undone_ids: set[UUID]) -> bool:
    """Return whether the upload was built before an undo, which makes its status stale."""
    if (upload.move_ids & undone_ids) - upload.deleted_move_ids:
        return True
    header = upload.header
    if header.status != JourneyStatus.COMPLETED or header.ended_at is None:
        return False
    return format_timestamp(header.ended_at) in journey.undone_end_times


def end_journey(journey: Journey, header: Journey) -> None:
    # A goal move in the same upload has already completed the journey.
    if not journey.is_ended:
        journey.status = header.status
    journey.ended_at = header.ended_at or journey.ended_at or timezone.now()

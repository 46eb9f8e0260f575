from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from accounts.models import User
from common.fields import format_timestamp
from journeys.errors import IdConflictError, ReflectionConflictError, ReflectionDeletedError
from journeys.models import Journey, Reflection, ReflectionTombstone
from journeys.services.changes import lock_journal, publish_change
from journeys.services.lookup import get_journey, validate_owner
from journeys.services.undo import filter_linkable_move_ids


@dataclass(frozen=True)
class ReflectionUpload:
    id: UUID
    journey_id: UUID
    text: str
    updated_at: datetime
    move_id: UUID | None = None
    base_updated_at: datetime | None = None


def save_reflection(user_id: UUID, upload: ReflectionUpload) -> None:
    with lock_journal(user_id) as user:
        journey = get_journey(user, upload.journey_id)
        reflection = find_reflection(user, upload.id)
        if reflection and format_timestamp(upload.updated_at) in reflection.applied_update_times:
            return
        if isinstance(reflection, ReflectionTombstone):
            raise ReflectionDeletedError
        if reflection:
            update_reflection(reflection, upload)
        else:
            create_reflection(journey, upload)
        publish_change(user, journey)


def create_reflection(journey: Journey, upload: ReflectionUpload) -> None:
    is_linkable = upload.move_id in filter_linkable_move_ids(journey, [upload.move_id])
    journey.reflections.create(
        id=upload.id,
        move_id=upload.move_id if is_linkable else None,
        text=upload.text,
        created_at=upload.updated_at,
        updated_at=upload.updated_at,
        applied_update_times=[format_timestamp(upload.updated_at)],
    )


def update_reflection(reflection: Reflection, upload: ReflectionUpload) -> None:
    if reflection.journey_id != upload.journey_id:
        raise IdConflictError(f"The reflection id={upload.id} belongs to another journey.")
    if upload.base_updated_at != reflection.updated_at and upload.text != reflection.text:
        raise ReflectionConflictError
    reflection.text = upload.text
    reflection.updated_at = upload.updated_at
    reflection.applied_update_times.append(format_timestamp(upload.updated_at))
    reflection.save()


def delete_reflection(user_id: UUID, reflection_id: UUID) -> None:
    """Erase a reflection. An unknown id also gets a tombstone, which refuses a delayed upload."""
    with lock_journal(user_id) as user:
        reflection = find_reflection(user, reflection_id)
        if isinstance(reflection, ReflectionTombstone):
            return
        ReflectionTombstone.objects.create(
            id=reflection_id,
            user=user,
            applied_update_times=reflection.applied_update_times if reflection else [],
        )
        if reflection:
            reflection.delete()
            publish_change(user, reflection.journey)


def find_reflection(user: User, reflection_id: UUID) -> Reflection | ReflectionTombstone | None:
    """Return None if `reflection_id` is unused. Raises NotFound for another user's id."""
    if reflection := Reflection.objects.select_related("journey").filter(pk=reflection_id).first():
        validate_owner(user, reflection.journey.user_id)
        return reflection
    if tombstone := ReflectionTombstone.objects.filter(pk=reflection_id).first():
        validate_owner(user, tombstone.user_id)
    return tombstone

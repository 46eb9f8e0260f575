from uuid import UUID

from rest_framework.exceptions import NotFound

from accounts.models import User
from journeys.errors import JourneyDeletedError
from journeys.models import Journey, JourneyTombstone


def validate_owner(user: User, owner_id: UUID) -> None:
    if owner_id != user.pk:
        raise NotFound


def find_journey(user: User, journey_id: UUID) -> Journey | None:
    """Return the user's journey, or None if `journey_id` is unused.

    Raises NotFound for another user's id, and JourneyDeletedError for the user's own tombstone.
    """
    if journey := Journey.objects.filter(pk=journey_id).first():
        validate_owner(user, journey.user_id)
        return journey
    if tombstone := JourneyTombstone.objects.filter(pk=journey_id).first():
        validate_owner(user, tombstone.user_id)
        raise JourneyDeletedError
    return None


def get_journey(user: User, journey_id: UUID) -> Journey:
    journey = find_journey(user, journey_id)
    if journey is None:
        raise NotFound
    return journey

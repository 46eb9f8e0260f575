from uuid import UUID

from django.db import transaction

from journeys.errors import JourneyDeletedError
from journeys.models import Journey, JourneyTombstone
from journeys.services.changes import allocate_version, lock_journal
from journeys.services.lookup import find_journey
from journeys.signals import journey_deleted


def delete_journey(user_id: UUID, journey_id: UUID) -> None:
    """Erase a journey. An unknown id also gets a tombstone, which refuses a delayed upload."""
    with lock_journal(user_id) as user:
        try:
            journey = find_journey(user, journey_id)
        except JourneyDeletedError:
            return
        JourneyTombstone.objects.create(id=journey_id, user=user, version=allocate_version(user))
        if journey is None:
            return
        journey.delete()
        transaction.on_commit(
            lambda: journey_deleted.send_robust(
                Journey, user_id=user_id, journey_id=journey_id, session_id=journey.session_id
            )
        )

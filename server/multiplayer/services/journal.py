"""Opens and closes the journey that each player has in their own Journal."""

from django.utils import timezone

from accounts.models import User
from journeys.models import Journey, JourneyMode, JourneyStatus
from journeys.services.changes import publish_change
from multiplayer.models import Session, SessionPlayer


def open_journey(session: Session, player: SessionPlayer) -> None:
    """Create the player's journey and move the intention and topic into it."""
    user = User.objects.select_for_update().get(pk=player.user_id)
    journey = Journey(
        user=user,
        board_id=session.board_id,
        mode=JourneyMode.MULTIPLAYER,
        intention=player.intention,
        topic=player.topic or None,
        language=user.language,
        started_at=timezone.now(),
        session_id=session.id,
    )
    publish_change(user, journey)
    player.journey_id = journey.id
    player.intention = player.topic = ""
    player.save(update_fields=["journey_id", "intention", "topic"])


def abandon_journey(player: SessionPlayer) -> None:
    """End the player's journey, unless it is completed or deleted."""
    if player.journey_id is None:
        return
    journeys = Journey.objects.select_related("user").select_for_update()
    journey = journeys.filter(pk=player.journey_id).first()
    if journey and not journey.is_ended:
        journey.status = JourneyStatus.ABANDONED
        journey.ended_at = timezone.now()
        publish_change(journey.user, journey)

from typing import Any
from uuid import UUID

from django.dispatch import receiver

from accounts.signals import tokens_revoked
from journeys.signals import journey_deleted
from multiplayer.publishing import publish_on_commit
from multiplayer.services.departure import leave_after_account_deletion, leave_journey_session
from multiplayer.services.leases import close_token_sockets


@receiver(tokens_revoked)
def handle_tokens_revoked(user_id: UUID, token_keys: list[str], **kwargs: Any) -> None:
    publish_on_commit(close_token_sockets(token_keys))
    # The other players must not wait for the purge task.
    publish_on_commit(leave_after_account_deletion(user_id))


@receiver(journey_deleted)
def handle_journey_deleted(
    user_id: UUID, journey_id: UUID, session_id: UUID | None, **kwargs: Any
) -> None:
    if session_id:
        publish_on_commit(leave_journey_session(user_id, journey_id))

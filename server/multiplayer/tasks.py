from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from multiplayer.models import IDLE_TIMEOUT, Session, SessionStatus, SocketLease
from multiplayer.publishing import publish_on_commit
from multiplayer.services.ending import expire_session

# How long a member who was offline can still fetch the final state.
ENDED_SESSION_RETENTION = timedelta(days=7)


@shared_task
def clean_up_sessions() -> None:
    """End idle sessions, and delete old sessions and the leases that killed workers left."""
    now = timezone.now()
    idle_sessions = Session.objects.filter(
        live_code__isnull=False, last_activity_at__lte=now - IDLE_TIMEOUT
    )
    for session_id in idle_sessions.values_list("pk", flat=True):
        publish_on_commit(expire_session(session_id))
    Session.objects.filter(
        status=SessionStatus.ENDED, last_activity_at__lte=now - ENDED_SESSION_RETENTION
    ).delete()
    SocketLease.objects.filter(expires_at__lte=now - IDLE_TIMEOUT).delete()

from uuid import UUID

from celery import shared_task
from django.db import OperationalError
from django.utils import timezone

from accounts.emails import EmailDeliveryError, build_code_email, send_email
from accounts.models import EmailCode, User
from accounts.services.purge import purge_user


# Seven retries span at most 254 s of the code's 10 minutes.
@shared_task(autoretry_for=(EmailDeliveryError,), retry_backoff=2, max_retries=7)
def send_code_email(email: str, language: str, code: str) -> None:
    send_email(build_code_email(email, language, code))


@shared_task(autoretry_for=(OperationalError,), retry_backoff=10, max_retries=5)
def purge_deleted_user(user_id: str) -> None:
    purge_user(UUID(user_id))


@shared_task
def purge_deleted_users() -> None:
    """Queue a purge for each user whose own task was lost or failed."""
    deleted_users = User.objects.filter(deletion_requested_at__isnull=False)
    for user_id in deleted_users.values_list("pk", flat=True):
        purge_deleted_user.delay(str(user_id))


@shared_task
def delete_expired_email_codes() -> None:
    EmailCode.objects.filter(expires_at__lte=timezone.now()).delete()

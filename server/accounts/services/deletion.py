from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import EmailCode, User
from accounts.tasks import purge_deleted_user
from accounts.tokens import revoke_all_tokens


@transaction.atomic
def request_deletion(user_id: UUID) -> None:
    # An email sign-in locks the code before the user, and the opposite order would deadlock.
    if email := User.objects.filter(pk=user_id).values_list("email", flat=True).first():
        EmailCode.objects.filter(email=email).delete()
    user = lock_user(user_id)
    user.deletion_requested_at = timezone.now()
    user.save(update_fields=["deletion_requested_at"])
    delete_credentials(user)
    # robust: if Redis is down the request succeeds, and the daily task purges the user.
    transaction.on_commit(lambda: purge_deleted_user.delay(str(user_id)), robust=True)


def delete_credentials(user: User) -> None:
    """Remove every way to sign in as `user`, so that a later sign-in creates a new account."""
    revoke_all_tokens(user)
    user.identities.all().delete()
    user.email = None
    user.save(update_fields=["email"])

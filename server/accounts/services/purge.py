from uuid import UUID

from django.db import transaction

from accounts.data_policy import get_policies
from accounts.models import User


@transaction.atomic
def purge_user(user_id: UUID) -> None:
    """Erase every row of a user who requested deletion. Does nothing for any other user_id."""
    user = User.objects.select_for_update().filter(pk=user_id).first()
    if user is None or user.is_active:
        return
    for policy in get_policies():
        policy.purge(user)
    user.delete()

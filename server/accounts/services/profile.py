from uuid import UUID

from django.db import transaction

from accounts.locking import lock_user
from accounts.models import User


@transaction.atomic
def update_profile(user_id: UUID, changes: dict[str, str]) -> User:
    user = lock_user(user_id)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=list(changes))
    return user

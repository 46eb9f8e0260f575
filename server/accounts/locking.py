from collections.abc import Collection
from uuid import UUID

from rest_framework.exceptions import NotAuthenticated

from accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Lock the user's row until the transaction ends, and return its current state.

    Every write to a user's data takes this lock first. Without it, a request that was
    authenticated just before a guest merge or a deletion would add rows after that operation.
    """
    user = lock_user_if_active(user_id)
    if user is None:
        raise NotAuthenticated("The account was deleted or merged during the request.")
    return user


def lock_user_if_active(user_id: UUID) -> User | None:
    user = User.objects.select_for_update().filter(pk=user_id).first()
    return user if user and user.is_active else None


def lock_active_users(user_ids: Collection[UUID | None]) -> dict[UUID | None, User]:
    """Lock several users and return the active ones by id.

    The rows are locked in id order, so two transactions with common users cannot deadlock.
    """
    users = User.objects.select_for_update().filter(pk__in=user_ids).order_by("pk")
    return {user.pk: user for user in users if user.is_active}

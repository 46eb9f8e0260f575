"""The transaction and the version numbers that every journey write shares."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import IntegrityError, transaction
from MySQLdb.constants.ER import DUP_ENTRY

from accounts.locking import lock_user
from accounts.models import User
from journeys.errors import IdConflictError
from journeys.models import Journey


@contextmanager
def lock_journal(user_id: UUID) -> Iterator[User]:
    """Open a transaction that has exclusive access to the user's journeys.

    Versions are assigned under this lock, so they commit in increasing order and a feed reader
    cannot pass a version that is still uncommitted.
    """
    try:
        with transaction.atomic():
            yield lock_user(user_id)
    except IntegrityError as error:
        # Clients generate the ids, so an insert can collide with a row of any other journey.
        if error.args[0] == DUP_ENTRY:
            raise IdConflictError from error
        raise


def allocate_version(locked_user: User) -> int:
    locked_user.change_counter += 1
    locked_user.save(update_fields=["change_counter"])
    return locked_user.change_counter


def publish_change(locked_user: User, journey: Journey) -> None:
    """Save `journey` and move it to the end of the user's change feed."""
    journey.version = allocate_version(locked_user)
    journey.save()

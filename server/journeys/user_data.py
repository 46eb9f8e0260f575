from django.db.models import F

from accounts.data_policy import UserDataPolicy
from accounts.models import User
from journeys import models


def merge_journeys(guest: User, account: User) -> None:
    # Shifting the versions past the account's counter puts them after every device's cursor.
    shifted_version = F("version") + account.change_counter
    guest.journeys.update(user=account, version=shifted_version)
    guest.journey_tombstones.update(user=account, version=shifted_version)
    guest.reflection_tombstones.update(user=account)
    account.change_counter += guest.change_counter
    account.save(update_fields=["change_counter"])


def purge_journeys(user: User) -> None:
    user.journeys.all().delete()
    user.journey_tombstones.all().delete()
    user.reflection_tombstones.all().delete()


POLICY = UserDataPolicy(
    models=(
        models.Journey,
        models.Move,
        models.ChatMessage,
        models.Reflection,
        models.JourneyTombstone,
        models.MoveTombstone,
        models.ReflectionTombstone,
    ),
    merge=merge_journeys,
    purge=purge_journeys,
)

import datetime
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction

from accounts.locking import lock_user
from daily.models import DailyRecord


@dataclass(frozen=True)
class StreakEntry:
    date: datetime.date
    journey_id: UUID | None
    streak: int


@transaction.atomic
def save_daily_record(user_id: UUID, date: datetime.date, journey_id: UUID | None) -> None:
    """Record `date` once. The first `journey_id` that is given for it is kept."""
    user = lock_user(user_id)
    record, _ = user.daily_records.get_or_create(date=date, defaults={"journey_id": journey_id})
    if journey_id and record.journey_id is None:
        record.journey_id = journey_id
        record.save(update_fields=["journey_id"])


def calculate_streaks(user_id: UUID) -> list[StreakEntry]:
    """Return the user's records by date, each with the count of consecutive dates up to it."""
    entries: list[StreakEntry] = []
    records = DailyRecord.objects.filter(user_id=user_id).order_by("date")
    for date, journey_id in records.values_list("date", "journey_id"):
        is_consecutive = bool(entries) and (date - entries[-1].date).days == 1
        streak = entries[-1].streak + 1 if is_consecutive else 1
        entries.append(StreakEntry(date, journey_id, streak))
    return entries

from django.db import models

from accounts.models import User
from common.model_fields import HexUUIDField


class DailyRecord(models.Model):
    """A local date on which the user rolled. Streaks are computed from these dates."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="daily_records")
    date = models.DateField()
    # Not a foreign key: the record may arrive before the journey, and it outlives the journey.
    journey_id = HexUUIDField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "date"], name="unique_daily_record")]

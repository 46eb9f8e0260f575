import uuid

from django.db import models

from accounts.models import User
from common.model_fields import HexUUIDField

MIN_INTENTION_LENGTH = 3
MAX_INTENTION_LENGTH = 500


class JourneyMode(models.TextChoices):
    FULL = "full"
    DAILY = "daily"
    COMPANION = "companion"
    CONVERSATION = "conversation"
    CARD = "card"
    MULTIPLAYER = "multiplayer"


class JourneyStatus(models.TextChoices):
    AWAITING_ENTRY = "awaiting_entry"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class MoveOutcome(models.TextChoices):
    NOT_ENTERED = "not_entered"
    ENTERED = "entered"
    MOVED = "moved"
    OVERSHOOT = "overshoot"
    CANCELLED = "cancelled"
    DRAWN = "drawn"


class MessageRole(models.TextChoices):
    USER = "user"
    GUIDE = "guide"


class Journey(models.Model):
    id = HexUUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="journeys")
    # The value of User.change_counter at the latest change to the journey or its rows.
    version = models.PositiveBigIntegerField(default=0)
    board_id = models.CharField(max_length=32)
    mode = models.CharField(max_length=16, choices=JourneyMode)
    intention = models.CharField(max_length=MAX_INTENTION_LENGTH)
    intention_updated_at = models.DateTimeField(null=True)
    topic = models.CharField(max_length=16, null=True)  # noqa: DJ001 - null in the API too.
    status = models.CharField(
        max_length=16, choices=JourneyStatus, default=JourneyStatus.AWAITING_ENTRY
    )
    position = models.PositiveSmallIntegerField(default=0)
    language = models.CharField(max_length=8)
    started_at = models.DateTimeField()
    ended_at = models.DateTimeField(null=True)
    # The ended_at of each completion that was undone; identifies uploads that precede the undo.
    undone_end_times = models.JSONField(default=list)
    session_id = HexUUIDField(null=True)
    move_count = models.PositiveIntegerField(default=0)
    message_count = models.PositiveIntegerField(default=0)

    class Meta:
        indexes = [models.Index(fields=["user", "version"], name="journey_feed")]

    @property
    def is_ended(self) -> bool:
        return self.status in (JourneyStatus.COMPLETED, JourneyStatus.ABANDONED)

    @property
    def deleted_move_ids(self) -> list[uuid.UUID]:
        return [tombstone.move_id for tombstone in self.move_tombstones.all()]


class Move(models.Model):
    id = HexUUIDField(primary_key=True, default=uuid.uuid4)
    journey = models.ForeignKey(Journey, on_delete=models.CASCADE, related_name="moves")
    seq = models.PositiveIntegerField()
    roll = models.PositiveSmallIntegerField(null=True)
    from_square = models.PositiveSmallIntegerField()
    landed = models.PositiveSmallIntegerField()
    jumped_to = models.PositiveSmallIntegerField(null=True)
    outcome = models.CharField(max_length=16, choices=MoveOutcome)
    reading_text = models.TextField(default="")
    requires_support_message = models.BooleanField(default=False)
    created_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["journey", "seq"], name="unique_move_seq")]

    @property
    def final_square(self) -> int:
        return self.landed if self.jumped_to is None else self.jumped_to


class ChatMessage(models.Model):
    id = HexUUIDField(primary_key=True)
    journey = models.ForeignKey(Journey, on_delete=models.CASCADE, related_name="messages")
    # The order of arrival. created_at comes from device clocks and cannot order messages.
    seq = models.PositiveIntegerField()
    # Not a foreign key: the move may arrive in a later upload.
    move_id = HexUUIDField(null=True)
    role = models.CharField(max_length=8, choices=MessageRole)
    text = models.TextField()
    via_voice = models.BooleanField(default=False)
    created_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["journey", "seq"], name="unique_message_seq")
        ]


class Reflection(models.Model):
    id = HexUUIDField(primary_key=True)
    journey = models.ForeignKey(Journey, on_delete=models.CASCADE, related_name="reflections")
    # Not a foreign key: the move may arrive in a later upload.
    move_id = HexUUIDField(null=True)
    text = models.TextField()
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField()
    # Every updated_at that was applied; identifies a replayed request.
    applied_update_times = models.JSONField(default=list)


class JourneyTombstone(models.Model):
    id = HexUUIDField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="journey_tombstones")
    version = models.PositiveBigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["user", "version"], name="journey_tombstone_feed")]


class MoveTombstone(models.Model):
    journey = models.ForeignKey(Journey, on_delete=models.CASCADE, related_name="move_tombstones")
    move_id = HexUUIDField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["journey", "move_id"], name="unique_move_tombstone")
        ]


class ReflectionTombstone(models.Model):
    id = HexUUIDField(primary_key=True)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="reflection_tombstones")
    applied_update_times = models.JSONField(default=list)

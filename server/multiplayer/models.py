import uuid
from datetime import timedelta

from django.db import models
from django.utils import timezone

from accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from common.model_fields import BINARY_COLLATION, HexUUIDField
from journeys.models import MAX_INTENTION_LENGTH

IDLE_TIMEOUT = timedelta(hours=2)


class SessionStatus(models.TextChoices):
    LOBBY = "lobby"
    PLAYING = "playing"
    ENDED = "ended"


class Session(models.Model):
    id = HexUUIDField(primary_key=True, default=uuid.uuid4)
    code = models.CharField(max_length=6)
    # Equals `code` until the session ends. MySQL has no conditional unique constraint.
    live_code = models.CharField(
        max_length=6, null=True, blank=True, unique=True, db_collation=BINARY_COLLATION
    )
    board_id = models.CharField(max_length=32)
    status = models.CharField(max_length=8, choices=SessionStatus, default=SessionStatus.LOBBY)
    # SessionPlayer ids. Foreign keys would make the two tables depend on each other.
    host_player_id = models.BigIntegerField(null=True)
    current_player_id = models.BigIntegerField(null=True)
    # The current player's consecutive sixes.
    six_count = models.PositiveSmallIntegerField(default=0)
    position_before_sixes = models.PositiveSmallIntegerField(default=0)
    # The number of rolls and skips.
    seq = models.PositiveIntegerField(default=0)
    # The number of `session:state` broadcasts; lets a client discard one that arrives late.
    version = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    last_activity_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["status"], name="session_status")]

    @property
    def is_idle(self) -> bool:
        return timezone.now() - self.last_activity_at >= IDLE_TIMEOUT

    @property
    def is_live(self) -> bool:
        return self.status != SessionStatus.ENDED and not self.is_idle

    @property
    def room(self) -> str:
        return f"session:{self.id}"


class SessionPlayer(models.Model):
    """A user's membership in a session. The turn order is the order of the ids."""

    session = models.ForeignKey(Session, on_delete=models.CASCADE, related_name="players")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="session_players")
    # Equals user_id until the player leaves or the session ends: one live session per user.
    live_user_id = HexUUIDField(null=True, unique=True)
    name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH)
    ready = models.BooleanField(default=False)
    # Stored here only in the lobby, so that deleting the journey erases the only copy.
    intention = models.CharField(max_length=MAX_INTENTION_LENGTH, default="")
    topic = models.CharField(max_length=16, default="")
    # Not a foreign key: the user can delete the journey.
    journey_id = HexUUIDField(null=True)
    position = models.PositiveSmallIntegerField(default=0)
    last_move = models.JSONField(null=True)
    is_finished = models.BooleanField(default=False)
    has_left = models.BooleanField(default=False)
    disconnected_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["session", "user"], name="unique_session_player")
        ]

    @property
    def is_connected(self) -> bool:
        return self.disconnected_at is None

    @property
    def can_roll(self) -> bool:
        return not (self.is_finished or self.has_left)

    def is_disconnected_for(self, duration: timedelta) -> bool:
        return bool(self.disconnected_at and timezone.now() - self.disconnected_at >= duration)


class SocketLease(models.Model):
    """An open socket. Its worker renews `expires_at`, so the sockets of a killed worker expire."""

    sid = models.CharField(primary_key=True, max_length=32, db_collation=BINARY_COLLATION)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="socket_leases")
    token_key = models.CharField(max_length=64, db_index=True, db_collation=BINARY_COLLATION)
    # The membership whose broadcasts the socket receives.
    player = models.ForeignKey(
        SessionPlayer, null=True, on_delete=models.SET_NULL, related_name="socket_leases"
    )
    expires_at = models.DateTimeField()

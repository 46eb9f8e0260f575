import uuid

from django.db import models
from django.utils import timezone

from boards.catalog import DEFAULT_BOARD_ID
from boards.languages import DEFAULT_LANGUAGE
from common.model_fields import BINARY_COLLATION, HexUUIDField

MAX_DISPLAY_NAME_LENGTH = 24
MAX_EMAIL_LENGTH = 254
MAX_SUBJECT_LENGTH = 255


class Provider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class User(models.Model):
    id = HexUUIDField(primary_key=True, default=uuid.uuid4)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, default="")
    language = models.CharField(max_length=8, default=DEFAULT_LANGUAGE)
    default_board_id = models.CharField(max_length=32, default=DEFAULT_BOARD_ID)
    is_guest = models.BooleanField(default=True)
    email = models.CharField(
        max_length=MAX_EMAIL_LENGTH,
        null=True,
        blank=True,
        unique=True,
        db_collation=BINARY_COLLATION,
    )
    merged_user_ids = models.JSONField(default=list)
    # The version of the latest entry in the user's change feed.
    change_counter = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    deletion_requested_at = models.DateTimeField(null=True, db_index=True)

    # Read by DRF's IsAuthenticated permission.
    is_authenticated = True

    @property
    def is_active(self) -> bool:
        return self.deletion_requested_at is None

    @property
    def providers(self) -> list[str]:
        return sorted(self.identities.values_list("provider", flat=True))


class DeviceToken(models.Model):
    """The sign-in of one device. `key` is the SHA-256 digest of the bearer token."""

    key = models.CharField(primary_key=True, max_length=64, db_collation=BINARY_COLLATION)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="tokens")
    created_at = models.DateTimeField(default=timezone.now)


class ProviderIdentity(models.Model):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="identities")
    provider = models.CharField(max_length=16, choices=Provider)
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH, db_collation=BINARY_COLLATION)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="unique_provider_subject")
        ]


class EmailCode(models.Model):
    """The latest sign-in code that was sent to an address."""

    email = models.CharField(
        primary_key=True, max_length=MAX_EMAIL_LENGTH, db_collation=BINARY_COLLATION
    )
    code_hash = models.CharField(max_length=64, db_collation=BINARY_COLLATION)
    language = models.CharField(max_length=8)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

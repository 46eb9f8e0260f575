from django.db import models

from accounts.models import User
from common.model_fields import BINARY_COLLATION


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class UnlockSource(models.TextChoices):
    PURCHASE = "purchase"
    RESTORE = "restore"


class Purchase(models.Model):
    """A verified store transaction. It unlocks the boards of its product for one user."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="purchases")
    platform = models.CharField(max_length=8, choices=Platform)
    # The SHA-256 digest of the store's id, because a Google Play token has no maximum length.
    transaction_hash = models.CharField(max_length=64, db_collation=BINARY_COLLATION)
    product_id = models.CharField(max_length=64)
    source = models.CharField(max_length=8, choices=UnlockSource)
    granted_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["platform", "transaction_hash"], name="unique_store_transaction"
            )
        ]

import hashlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.locking import lock_user
from boards.catalog import get_board_ids
from purchases.models import Purchase
from purchases.products import get_products
from purchases.verification import get_receipt_verifier


@dataclass(frozen=True)
class Unlock:
    board_id: str
    source: str
    granted_at: datetime


def list_unlocks(user_id: UUID) -> list[Unlock]:
    """Return one unlock per board, from its earliest purchase, in the boards' display order."""
    unlocks = {
        board_id: Unlock(board_id, purchase.source, purchase.granted_at)
        for purchase in Purchase.objects.filter(user_id=user_id).order_by("-granted_at")
        for board_id in get_products()[purchase.product_id]
    }
    return [unlocks[board_id] for board_id in get_board_ids() if board_id in unlocks]


def redeem_receipt(
    user_id: UUID, platform: str, product_id: str, receipt: str, source: str
) -> None:
    """Verify `receipt` and assign its purchase to the user. Idempotent."""
    transaction_id = get_receipt_verifier().verify_receipt(platform, product_id, receipt)
    with transaction.atomic():
        grant = {"user": lock_user(user_id), "source": source, "granted_at": timezone.now()}
        purchase, _ = Purchase.objects.get_or_create(
            platform=platform,
            transaction_hash=hashlib.sha256(transaction_id.encode()).hexdigest(),
            defaults={"product_id": product_id, **grant},
        )
        # A guest who reinstalls the app has a new account, so the purchase moves with its receipt.
        if purchase.user_id != user_id:
            Purchase.objects.filter(pk=purchase.pk).update(**grant)

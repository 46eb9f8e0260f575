from typing import Protocol

from django.conf import settings
from django.db import connection
from django.utils.module_loading import import_string

from purchases.models import Platform
from purchases.stores import app_store, google_play


class ReceiptVerifier(Protocol):
    def verify_receipt(self, platform: str, product_id: str, receipt: str) -> str:
        """Return the store's permanent id of the purchase, or raise an ApiError."""


def get_receipt_verifier() -> ReceiptVerifier:
    verifier: ReceiptVerifier = import_string(settings.RECEIPT_VERIFIER)()
    return verifier


class StoreReceiptVerifier:
    def verify_receipt(self, platform: str, product_id: str, receipt: str) -> str:
        # Requests that wait for a slow store would otherwise exhaust MySQL's connections.
        connection.close()
        if platform == Platform.IOS:
            return app_store.verify_transaction(product_id, receipt)
        return google_play.verify_purchase(product_id, receipt)

"""Verification of purchase tokens through the Google Play Developer API."""

import logging
from functools import cache, partial
from typing import Any
from urllib.parse import quote

import httpx
from django.conf import settings
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from purchases.errors import PurchasePendingError, ReceiptInvalidError, StoreUnavailableError

logger = logging.getLogger(__name__)

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 3
INVALID_TOKEN_STATUS_CODES = (400, 404, 410)
PURCHASE_STATE_PURCHASED = 0
PURCHASE_STATE_CANCELLED = 1
PURCHASE_STATE_PENDING = 2


def verify_purchase(product_id: str, purchase_token: str) -> str:
    """Verify and acknowledge a purchase. Return `purchase_token`, which is its permanent id."""
    if not (settings.GOOGLE_PLAY_PACKAGE_NAME and settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE):
        raise StoreUnavailableError("platform=android is not configured.")
    url = build_purchase_url(product_id, purchase_token)
    headers = {"Authorization": f"Bearer {fetch_access_token()}"}
    try:
        with httpx.Client(headers=headers, timeout=TIMEOUT_SECONDS) as client:
            purchase = fetch_purchase(client, url)
            validate_purchase(purchase, product_id)
            # Google refunds a purchase that is not acknowledged within three days.
            if not purchase.get("acknowledgementState"):
                client.post(f"{url}:acknowledge", json={}).raise_for_status()
    except httpx.HTTPStatusError as error:
        # The exception's message is not logged, because it contains the purchase token.
        logger.error("Google Play answered status_code=%s.", error.response.status_code)
        raise StoreUnavailableError from error
    except (httpx.RequestError, ValueError) as error:
        logger.error("The request to Google Play failed: %s.", type(error).__name__)
        raise StoreUnavailableError from error
    return purchase_token


def build_purchase_url(product_id: str, purchase_token: str) -> str:
    # quote() keeps dots, and a dot segment would address a different resource.
    if purchase_token in (".", ".."):
        raise ReceiptInvalidError
    return (
        f"{settings.GOOGLE_PLAY_API_URL}/applications/{settings.GOOGLE_PLAY_PACKAGE_NAME}"
        f"/purchases/products/{product_id}/tokens/{quote(purchase_token, safe='')}"
    )


def fetch_purchase(client: httpx.Client, url: str) -> dict[str, Any]:
    try:
        response = client.get(url)
    except httpx.InvalidURL as error:
        raise ReceiptInvalidError("receipt is too long for a purchase token.") from error
    if response.status_code in INVALID_TOKEN_STATUS_CODES:
        raise ReceiptInvalidError
    return dict(response.raise_for_status().json())


def validate_purchase(purchase: dict[str, Any], product_id: str) -> None:
    state = purchase.get("purchaseState")
    # productId is optional in the response.
    if state == PURCHASE_STATE_CANCELLED or purchase.get("productId", product_id) != product_id:
        raise ReceiptInvalidError
    if state == PURCHASE_STATE_PENDING:
        raise PurchasePendingError
    if state != PURCHASE_STATE_PURCHASED:
        raise StoreUnavailableError(f"Google Play answered an unknown purchaseState={state}.")


def fetch_access_token() -> str:
    try:
        credentials = load_credentials(settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE)
        if not credentials.valid:
            credentials.refresh(partial(Request(), timeout=TIMEOUT_SECONDS))
    except (GoogleAuthError, OSError, ValueError) as error:
        logger.error("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE yielded no access token: %s", error)
        raise StoreUnavailableError from error
    return str(credentials.token)


@cache
def load_credentials(path: str) -> Credentials:
    credentials: Credentials = Credentials.from_service_account_file(path, scopes=[OAUTH_SCOPE])
    return credentials

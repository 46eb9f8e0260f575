import json
from urllib.parse import parse_qs

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from common.tests.responses import get_error
from purchases.errors import ReceiptInvalidError, StoreUnavailableError
from purchases.stores.google_play import verify_purchase
from purchases.tests.clients import (
    PRODUCT_ID,
    STORE_VERIFIER,
    fetch_unlocked_board_ids,
    post_receipt,
)

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
TOKEN = "purchase.token-1"
TOKENS_PATH = "/applications/com.example.aroha/purchases/products/aroha.board.taoist/tokens"
PURCHASE_PATH = f"{TOKENS_PATH}/{TOKEN}"
ACKNOWLEDGE_PATH = f"{PURCHASE_PATH}:acknowledge"


@pytest.fixture(autouse=True)
def responses_by_path(settings, store_server, tmp_path):
    """The fake's (status code, JSON body) by request path."""
    responses = {
        "/token": (200, {"access_token": "access-token", "expires_in": 3600}),
        PURCHASE_PATH: (200, {"purchaseState": 0, "acknowledgementState": 0}),
        ACKNOWLEDGE_PATH: (200, {}),
    }

    def build_response(request):
        status_code, body = responses.get(request.path, (404, {}))
        return status_code, json.dumps(body).encode()

    store_server.build_response = build_response
    private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {
        "client_email": "verifier@example.com",
        "private_key": private_key.decode(),
        "token_uri": f"{store_server.url}/token",
    }
    (tmp_path / "account.json").write_text(json.dumps(service_account))
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = str(tmp_path / "account.json")
    settings.GOOGLE_PLAY_PACKAGE_NAME = "com.example.aroha"
    settings.GOOGLE_PLAY_API_URL = store_server.url
    settings.RECEIPT_VERIFIER = STORE_VERIFIER
    return responses


def test_a_pending_purchase_unlocks_nothing(transactional_db, api_client, responses_by_path):
    responses_by_path[PURCHASE_PATH] = (200, {"purchaseState": 2})

    response = post_receipt(api_client, platform="android", receipt=TOKEN)

    assert get_error(response) == (409, "purchase_pending")
    assert fetch_unlocked_board_ids(api_client) == []


def test_a_pending_purchase_unlocks_the_board_once_it_is_paid(
    transactional_db, api_client, responses_by_path
):
    responses_by_path[PURCHASE_PATH] = (200, {"purchaseState": 2})
    post_receipt(api_client, platform="android", receipt=TOKEN)
    responses_by_path[PURCHASE_PATH] = (200, {"purchaseState": 0})

    post_receipt(api_client, platform="android", receipt=TOKEN)

    assert fetch_unlocked_board_ids(api_client) == ["taoist"]


def test_fetches_and_acknowledges_the_purchase_with_the_access_token(store_server):
    assert verify_purchase(PRODUCT_ID, TOKEN) == TOKEN

    requests = store_server.requests[1:]
    assert [(request.method, request.path, request.authorization) for request in requests] == [
        ("GET", PURCHASE_PATH, "Bearer access-token"),
        ("POST", ACKNOWLEDGE_PATH, "Bearer access-token"),
    ]


def test_requests_one_access_token_with_the_service_account_key(store_server):
    verify_purchase(PRODUCT_ID, TOKEN)
    verify_purchase(PRODUCT_ID, TOKEN)

    [request] = [request for request in store_server.requests if request.path == "/token"]
    assertion = parse_qs(request.body.decode())["assertion"][0]
    public_key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
    claims = jwt.decode(assertion, public_key, ["RS256"], {"verify_aud": False})
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"


def test_does_not_acknowledge_a_purchase_twice(store_server, responses_by_path):
    responses_by_path[PURCHASE_PATH] = (200, {"purchaseState": 0, "acknowledgementState": 1})

    verify_purchase(PRODUCT_ID, TOKEN)

    assert [request.path for request in store_server.requests] == ["/token", PURCHASE_PATH]


@pytest.mark.parametrize(
    "response",
    [
        (200, {"purchaseState": 1}),
        (200, {"purchaseState": 0, "productId": "aroha.board.sufi"}),
        (400, {}),
        (404, {}),
        (410, {}),
    ],
    ids=str,
)
def test_rejects_a_cancelled_mismatched_or_unknown_purchase(responses_by_path, response):
    responses_by_path[PURCHASE_PATH] = response

    with pytest.raises(ReceiptInvalidError):
        verify_purchase(PRODUCT_ID, TOKEN)


@pytest.mark.parametrize(
    ("path", "status_code"),
    [
        ("/token", 400),
        (PURCHASE_PATH, 200),
        (PURCHASE_PATH, 401),
        (PURCHASE_PATH, 403),
        (PURCHASE_PATH, 500),
        (ACKNOWLEDGE_PATH, 400),
    ],
)
def test_a_store_failure_is_retryable(responses_by_path, path, status_code):
    responses_by_path[path] = (status_code, {})

    with pytest.raises(StoreUnavailableError):
        verify_purchase(PRODUCT_ID, TOKEN)


def test_a_store_failure_logs_no_purchase_token(responses_by_path, caplog):
    responses_by_path[PURCHASE_PATH] = (500, {})

    with pytest.raises(StoreUnavailableError):
        verify_purchase(PRODUCT_ID, TOKEN)

    assert caplog.messages == ["Google Play answered status_code=500."]


def test_an_unreachable_store_is_retryable(settings, closed_port):
    settings.GOOGLE_PLAY_API_URL = f"http://127.0.0.1:{closed_port}"

    with pytest.raises(StoreUnavailableError):
        verify_purchase(PRODUCT_ID, TOKEN)


def test_encodes_the_token_as_one_path_segment(store_server):
    with pytest.raises(ReceiptInvalidError):
        verify_purchase(PRODUCT_ID, "a/b?c")

    assert store_server.requests[-1].path == f"{TOKENS_PATH}/a%2Fb%3Fc"

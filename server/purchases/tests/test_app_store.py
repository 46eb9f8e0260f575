from datetime import UTC, datetime

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from purchases.errors import ReceiptInvalidError, StoreUnavailableError
from purchases.stores.app_store import verify_transaction
from purchases.tests.clients import (
    PRODUCT_ID,
    STORE_VERIFIER,
    fetch_unlocked_board_ids,
    post_receipt,
)
from purchases.tests.fake_app_store import FakeAppStore


@pytest.fixture
def fake_app_store(settings, store_server, tmp_path):
    store = FakeAppStore(store_server.url)
    store_server.build_response = store.build_ocsp_response
    (tmp_path / "root.cer").write_bytes(store.root.certificate.public_bytes(Encoding.DER))
    settings.APP_STORE_ROOT_CERTIFICATES = [str(tmp_path / "root.cer")]
    settings.APP_STORE_BUNDLE_ID = "com.example.aroha"
    settings.APP_STORE_APP_ID = 123
    settings.APP_STORE_ALLOW_SANDBOX = False
    return store


def test_a_signed_transaction_unlocks_the_board(
    transactional_db, settings, fake_app_store, api_client
):
    settings.RECEIPT_VERIFIER = STORE_VERIFIER

    post_receipt(api_client, receipt=fake_app_store.sign_transaction())

    assert fetch_unlocked_board_ids(api_client) == ["taoist"]


def test_identifies_a_purchase_by_its_original_transaction_id(fake_app_store):
    assert verify_transaction(PRODUCT_ID, fake_app_store.sign_transaction()) == "1001"


@pytest.mark.parametrize(
    "claims",
    [
        {"productId": "aroha.board.sufi"},
        {"bundleId": "com.example.other"},
        {"type": "Consumable"},
        {"revocationDate": 1_700_000_000_000},
        {"originalTransactionId": None},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
    ids=str,
)
def test_rejects_a_transaction_with_an_unacceptable_claim(fake_app_store, claims):
    with pytest.raises(ReceiptInvalidError):
        verify_transaction(PRODUCT_ID, fake_app_store.sign_transaction(**claims))


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_accepts_both_environments_if_the_sandbox_is_allowed(settings, fake_app_store, environment):
    settings.APP_STORE_ALLOW_SANDBOX = True

    assert (
        verify_transaction(PRODUCT_ID, fake_app_store.sign_transaction(environment=environment))
        == "1001"
    )


def test_rejects_a_chain_from_another_root(fake_app_store, store_server):
    with pytest.raises(ReceiptInvalidError):
        verify_transaction(PRODUCT_ID, FakeAppStore(store_server.url).sign_transaction())


def test_rejects_claims_that_do_not_match_the_signature(fake_app_store):
    header, _, signature = fake_app_store.sign_transaction(productId="aroha.board.sufi").split(".")
    claims = fake_app_store.sign_transaction().split(".")[1]

    with pytest.raises(ReceiptInvalidError):
        verify_transaction(PRODUCT_ID, f"{header}.{claims}.{signature}")


def test_rejects_a_revoked_certificate(fake_app_store):
    fake_app_store.revocation_time = datetime.now(UTC)

    with pytest.raises(ReceiptInvalidError):
        verify_transaction(PRODUCT_ID, fake_app_store.sign_transaction())


def test_rejects_the_development_receipt(fake_app_store):
    with pytest.raises(ReceiptInvalidError):
        verify_transaction(PRODUCT_ID, "dev:aroha.board.taoist:1")


def test_an_ocsp_outage_is_retryable(fake_app_store, store_server):
    store_server.build_response = lambda request: (503, b"")

    with pytest.raises(StoreUnavailableError):
        verify_transaction(PRODUCT_ID, fake_app_store.sign_transaction())


def test_a_root_certificate_in_the_wrong_format_is_retryable(fake_app_store, tmp_path):
    (tmp_path / "root.cer").write_bytes(fake_app_store.root.certificate.public_bytes(Encoding.PEM))

    with pytest.raises(StoreUnavailableError):
        verify_transaction(PRODUCT_ID, fake_app_store.sign_transaction())

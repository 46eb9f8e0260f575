from datetime import UTC, datetime
from functools import partial

import pytest

from accounts.models import User
from accounts.tests.clients import EMAIL, create_token_client, sign_in_by_email
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error, get_invalid_fields
from purchases.tests.clients import STORE_VERIFIER, fetch_unlocked_board_ids, post_receipt
from purchases.tests.factories import create_purchase


def test_a_user_without_purchases_has_no_unlocks(api_client, other_user):
    create_purchase(other_user)

    assert api_client.get("/unlocks").json() == {"unlocks": []}


def test_requires_a_token(anonymous_client):
    assert anonymous_client.get("/unlocks").status_code == 401
    assert post_receipt(anonymous_client).status_code == 401


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_a_verified_receipt_unlocks_its_board(api_client, time_machine, platform):
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC), tick=False)

    assert post_receipt(api_client, platform=platform).json() == {
        "unlocks": [
            {"boardId": "taoist", "source": "purchase", "grantedAt": "2027-01-08T12:00:00.000Z"}
        ]
    }


def test_the_bundle_unlocks_the_twelve_paid_boards(api_client):
    assert len(post_receipt(api_client, "aroha.boards.all").json()["unlocks"]) == 12


def test_the_bundle_keeps_an_earlier_unlock_unchanged(api_client):
    [earlier_unlock] = post_receipt(api_client).json()["unlocks"]

    response = post_receipt(api_client, "aroha.boards.all", source="restore")

    assert earlier_unlock in response.json()["unlocks"]


def test_a_repeated_receipt_changes_nothing(api_client):
    expected_body = post_receipt(api_client).json()

    assert post_receipt(api_client, source="restore").json() == expected_body


def test_a_restore_moves_only_that_purchase_from_the_earlier_account(api_client, other_client):
    post_receipt(other_client)
    post_receipt(other_client, "aroha.board.sufi")

    [unlock] = post_receipt(api_client, source="restore").json()["unlocks"]

    assert (unlock["boardId"], unlock["source"]) == ("taoist", "restore")
    assert fetch_unlocked_board_ids(other_client) == ["sufi"]


def test_concurrent_uses_of_a_receipt_leave_one_owner(transactional_db, api_client, other_client):
    clients = [api_client, other_client]

    responses = run_concurrently([partial(post_receipt, client) for client in clients])

    assert [response.status_code for response in responses] == [200, 200]
    assert sorted(map(fetch_unlocked_board_ids, clients)) == [[], ["taoist"]]


@pytest.mark.parametrize("receipt", ["abc", "dev:aroha.board.sufi:1", "dev:aroha.board.taoist:"])
def test_an_invalid_receipt_unlocks_nothing(api_client, receipt):
    assert get_error(post_receipt(api_client, receipt=receipt)) == (400, "receipt_invalid")
    assert fetch_unlocked_board_ids(api_client) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("platform", "web"),
        ("productId", "aroha.board.classic"),
        ("source", "gift"),
        ("receipt", ""),
        pytest.param("receipt", "a" * 20_001, id="oversized-receipt"),
    ],
)
def test_names_an_invalid_field(api_client, field, value):
    assert get_invalid_fields(post_receipt(api_client, **{field: value})) == [field]


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_an_unconfigured_store_is_unavailable(transactional_db, settings, api_client, platform):
    settings.RECEIPT_VERIFIER = STORE_VERIFIER
    settings.APP_STORE_BUNDLE_ID = settings.GOOGLE_PLAY_PACKAGE_NAME = ""

    assert get_error(post_receipt(api_client, platform=platform)) == (503, "store_unavailable")


def test_verification_is_rate_limited(settings, api_client):
    settings.RATE_LIMITS = {"receipts": "1/minute"}

    assert [post_receipt(api_client).status_code for _ in range(2)] == [200, 429]


def test_a_guest_keeps_unlocks_after_signing_in_to_an_account(api_client):
    create_purchase(User.objects.create(is_guest=False, email=EMAIL), "aroha.board.sufi")
    post_receipt(api_client)

    account_client = create_token_client(sign_in_by_email(api_client)["token"])

    assert fetch_unlocked_board_ids(account_client) == ["taoist", "sufi"]

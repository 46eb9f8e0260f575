from unittest.mock import patch

import pytest
from django.db import OperationalError
from rest_framework.exceptions import NotAuthenticated

from accounts.locking import lock_user
from accounts.signals import tokens_revoked
from accounts.tests.clients import create_token_client, receive_code, sign_in_by_email, verify_code
from journeys.tests.factories import create_journey


def get_journey_ids(client, cursor=""):
    page = client.get("/journeys", {"cursor": cursor}).json()
    return [journey["id"] for journey in page["journeys"]]


def test_a_guest_with_a_new_address_becomes_that_account(guest_user, api_client):
    journey = create_journey(api_client)

    sign_in_body = sign_in_by_email(api_client)

    assert (sign_in_body["user"]["id"], sign_in_body["user"]["isGuest"]) == (
        str(guest_user.id),
        False,
    )
    assert get_journey_ids(create_token_client(sign_in_body["token"])) == [journey.id]


def test_sign_in_revokes_the_guest_token(api_client):
    sign_in_by_email(api_client)

    assert api_client.get("/me").status_code == 401


def test_merged_journeys_follow_the_cursor_of_another_device(api_client, account_client):
    guest_journey = create_journey(api_client)
    for _ in range(3):
        create_journey(account_client)
    cursor = account_client.get("/journeys").json()["cursor"]

    sign_in_by_email(api_client)
    later_journey = create_journey(account_client)

    assert get_journey_ids(account_client, cursor) == [guest_journey.id, later_journey.id]


def test_the_account_lists_every_merged_guest(
    guest_user, other_user, api_client, other_client, email_account
):
    sign_in_by_email(api_client)

    profile = sign_in_by_email(other_client)["user"]

    assert profile["mergedUserIds"] == [str(guest_user.id), str(other_user.id)]


@pytest.mark.parametrize(("account_name", "expected_name"), [("", "Guest"), ("Ann", "Ann")])
def test_a_merge_fills_only_an_empty_name(api_client, account_client, account_name, expected_name):
    api_client.patch("/me", {"displayName": "Guest"})
    account_client.patch("/me", {"displayName": account_name})

    assert sign_in_by_email(api_client)["user"]["displayName"] == expected_name


def test_a_merge_sends_a_signal_for_the_guest(
    guest_user, api_client, email_account, capture_signal
):
    with capture_signal(tokens_revoked) as events:
        sign_in_by_email(api_client)

    assert [event["user_id"] for event in events] == [guest_user.id]


def test_a_different_account_on_the_same_device_gets_nothing_of_the_first(account_client):
    journey = create_journey(account_client)

    sign_in_body = sign_in_by_email(account_client, "bob@example.com")

    assert get_journey_ids(create_token_client(sign_in_body["token"])) == []
    assert get_journey_ids(account_client) == [journey.id]


def test_sign_in_ignores_a_stale_bearer_token(email_account):
    assert sign_in_by_email(create_token_client("revoked"))["user"]["id"] == str(email_account.id)


def test_a_failed_merge_can_be_retried_with_the_same_code_and_token(
    guest_user, api_client, email_account
):
    code = receive_code(api_client)
    with patch("accounts.services.sign_in.merge_guest", side_effect=OperationalError):
        assert verify_code(api_client, code).status_code == 503

    assert verify_code(api_client, code).json()["user"]["mergedUserIds"] == [str(guest_user.id)]


def test_a_request_that_outlasts_the_merge_cannot_write_as_the_guest(
    guest_user, api_client, email_account
):
    sign_in_by_email(api_client)

    with pytest.raises(NotAuthenticated):
        lock_user(guest_user.id)

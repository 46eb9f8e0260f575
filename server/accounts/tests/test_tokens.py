import hashlib

import pytest
import time_machine
from rest_framework.test import APIClient

from accounts.models import DeviceToken, User
from accounts.signals import tokens_revoked
from accounts.tests.clients import create_token_client, create_user_client
from common.tests.responses import get_error, get_invalid_fields


def sign_in_as_guest(client, language="en"):
    return client.post("/auth/anonymous", {"language": language})


@time_machine.travel("2026-03-01T09:00:00.123456+00:00", tick=False)
def test_guest_sign_in_returns_the_new_user(anonymous_client):
    response = sign_in_as_guest(anonymous_client, "lt")

    assert response.json()["user"] == {
        "id": str(User.objects.get().id),
        "displayName": "",
        "language": "lt",
        "defaultBoardId": "classic",
        "isGuest": True,
        "email": None,
        "providers": [],
        "mergedUserIds": [],
        "createdAt": "2026-03-01T09:00:00.123Z",
    }


def test_the_token_authenticates_its_user(anonymous_client):
    sign_in_body = sign_in_as_guest(anonymous_client).json()

    assert create_token_client(sign_in_body["token"]).get("/me").json() == sign_in_body["user"]


def test_only_the_digest_of_a_token_is_stored(anonymous_client):
    token = sign_in_as_guest(anonymous_client).json()["token"]

    assert DeviceToken.objects.get().key == hashlib.sha256(token.encode()).hexdigest()


def test_guest_sign_in_names_an_unsupported_language(anonymous_client):
    assert get_invalid_fields(sign_in_as_guest(anonymous_client, "xx")) == ["language"]


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer unknown", "Bearer a b", "Bearer ÿ"])
def test_a_missing_or_unknown_token_is_not_authenticated(db, header):
    response = APIClient().get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "not_authenticated")


def test_sign_out_revokes_the_token_of_this_device_only(guest_user, api_client):
    second_device = create_user_client(guest_user)

    assert api_client.post("/auth/signout").status_code == 204

    assert [client.get("/me").status_code for client in (api_client, second_device)] == [401, 200]


@pytest.mark.django_db(transaction=True)
def test_sign_out_with_the_last_token_erases_a_guest(api_client):
    api_client.post("/auth/signout")

    assert User.objects.count() == 0


@pytest.mark.django_db(transaction=True)
def test_sign_out_with_the_last_token_keeps_an_account(account_client):
    account_client.post("/auth/signout")

    assert User.objects.get().is_active


def test_sign_out_sends_a_signal_with_the_token_key(guest_user, api_client, capture_signal):
    token_key = guest_user.tokens.get().key
    create_user_client(guest_user)

    with capture_signal(tokens_revoked) as events:
        api_client.post("/auth/signout")

    assert events == [{"user_id": guest_user.id, "token_keys": [token_key]}]

"""Each test is repeated, because a wrong lock order deadlocks in only some interleavings."""

from functools import partial

import pytest
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.clients import create_token_client, receive_code, verify_code
from common.tests.concurrency import run_concurrently
from journeys.models import Journey
from journeys.tests.factories import JourneyClient, build_move

pytestmark = [
    pytest.mark.django_db(transaction=True),
    pytest.mark.parametrize("iteration", range(5)),
]


def sign_in_by_provider():
    body = {"provider": "apple", "idToken": "dev:ann", "nonce": "unused"}
    return APIClient().post("/auth/provider", body)


def upload_until_rejected(client):
    """Return the ids of the accepted journeys, and the status code of the first rejection."""
    journey_ids = []
    while (response := JourneyClient(client).put_journey(moves=[build_move()])).status_code == 200:
        journey_ids.append(response.json()["id"])
        assert len(journey_ids) < 200
    return journey_ids, response.status_code


def test_an_email_sign_in_and_a_deletion_do_not_deadlock(account_client, iteration):
    sign_in = partial(verify_code, APIClient(), receive_code(APIClient()))

    responses = run_concurrently([sign_in, partial(account_client.delete, "/me")])

    # A deletion that runs first deletes the code, which gives 400. A deadlock gives 503.
    assert [response.status_code for response in responses] in ([200, 204], [400, 204])


def test_a_provider_sign_in_and_a_deletion_do_not_deadlock(iteration):
    account_client = create_token_client(sign_in_by_provider().json()["token"])

    responses = run_concurrently(
        [*[sign_in_by_provider] * 3, partial(account_client.delete, "/me")]
    )

    assert [response.status_code for response in responses] == [200, 200, 200, 204]


def test_a_merge_keeps_every_upload_that_was_accepted(api_client, account_client, iteration):
    sign_in = partial(verify_code, api_client, receive_code(api_client))

    (expected_ids, status_code), _ = run_concurrently(
        [partial(upload_until_rejected, api_client), sign_in]
    )

    stored_ids = [journey["id"] for journey in account_client.get("/journeys").json()["journeys"]]
    assert (stored_ids, status_code) == (expected_ids, 401)


def test_no_concurrent_upload_survives_a_deletion(api_client, iteration):
    run_concurrently(
        [partial(upload_until_rejected, api_client), partial(api_client.delete, "/me")]
    )

    assert (User.objects.count(), Journey.objects.count()) == (0, 0)

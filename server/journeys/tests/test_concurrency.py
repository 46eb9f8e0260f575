from functools import partial

import pytest

from accounts.tests.clients import create_user_client
from common.tests.concurrency import run_concurrently
from journeys.tests.factories import JourneyClient, build_move, create_journey

pytestmark = pytest.mark.django_db(transaction=True)


def upload_from_devices(user, journey_id, moves):
    """Upload each move from its own device at once. Return the sorted status codes."""
    uploads = [
        partial(JourneyClient(create_user_client(user), journey_id).put_journey, moves=[move])
        for move in moves
    ]
    return sorted(response.status_code for response in run_concurrently(uploads))


def test_parallel_retries_store_one_move(guest_user, journey_client):
    statuses = upload_from_devices(guest_user, journey_client.id, [build_move()] * 4)

    assert (statuses, len(journey_client.get_journey()["moves"])) == ([200] * 4, 1)


def test_only_one_of_several_devices_gets_a_seq(guest_user, journey_client):
    statuses = upload_from_devices(guest_user, journey_client.id, [build_move() for _ in range(4)])

    assert statuses == [200, 409, 409, 409]


def test_a_feed_reader_misses_no_change_of_parallel_writers(guest_user, api_client):
    received_ids = []

    def write_journeys():
        client = create_user_client(guest_user)
        return [create_journey(client).id for _ in range(10)]

    def read_feed(cursor, request_count):
        for _ in range(request_count):
            page = api_client.get("/journeys", {"cursor": cursor}).json()
            received_ids.extend(journey["id"] for journey in page["journeys"])
            cursor = page["cursor"]
        return cursor

    cursor, *id_lists = run_concurrently([partial(read_feed, "", 20), *[write_journeys] * 4])
    read_feed(cursor, 1)

    assert sorted(received_ids) == sorted(journey_id for ids in id_lists for journey_id in ids)

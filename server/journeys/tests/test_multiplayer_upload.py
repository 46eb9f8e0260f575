import pytest

from common.tests.responses import get_error
from journeys.tests.factories import JourneyClient, build_move, create_multiplayer_journey


@pytest.fixture
def live_journey(guest_user, api_client):
    return JourneyClient(api_client, str(create_multiplayer_journey(guest_user).id))


def test_an_upload_never_creates_a_multiplayer_journey(journey_client):
    assert get_error(journey_client.put_journey(mode="multiplayer")) == (404, "not_found")


def test_an_upload_fills_the_reading_of_a_server_move(live_journey):
    move = {**live_journey.get_journey()["moves"][0], "readingText": "A reading."}

    live_journey.put_journey(mode="multiplayer", moves=[move])

    assert live_journey.get_journey()["moves"] == [move]


def test_an_upload_changes_nothing_but_readings(live_journey):
    stored_journey = live_journey.get_journey()

    response = live_journey.put_journey(
        mode="multiplayer",
        status="completed",
        intentionUpdatedAt="2030-01-01T00:00:00.000Z",
        moves=[build_move(2, 6, 12)],
        deletedMoveIds=[stored_journey["moves"][0]["id"]],
    )

    assert response.status_code == 200
    assert live_journey.get_journey() == stored_journey

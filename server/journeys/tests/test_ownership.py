import pytest

from common.tests.responses import get_error
from journeys.tests.factories import JourneyClient, build_move, create_id

MOVE = build_move()
REFLECTION_ID = create_id()


@pytest.fixture(autouse=True)
def _assert_journey_is_unchanged(journey_client):
    journey_client.put_journey(moves=[MOVE])
    journey_client.post_reflection(id=REFLECTION_ID, moveId=MOVE["id"])
    stored_journey = journey_client.get_journey()
    yield
    assert journey_client.get_journey() == stored_journey


def test_another_user_cannot_read_the_journey(journey_client, other_client):
    assert get_error(other_client.get(f"/journeys/{journey_client.id}")) == (404, "not_found")


def test_the_feed_of_another_user_omits_the_journey(other_client):
    assert other_client.get("/journeys").json()["journeys"] == []


def test_another_user_cannot_change_the_journey(journey_client, other_client):
    response = JourneyClient(other_client, journey_client.id).put_journey(status="abandoned")

    assert get_error(response) == (404, "not_found")


def test_another_user_cannot_delete_the_journey(journey_client, other_client):
    assert get_error(other_client.delete(f"/journeys/{journey_client.id}")) == (404, "not_found")


def test_another_user_cannot_add_a_reflection(journey_client, other_client):
    response = JourneyClient(other_client, journey_client.id).post_reflection()

    assert get_error(response) == (404, "not_found")


def test_another_user_cannot_edit_the_reflection_through_their_own_journey(other_client):
    own_journey = JourneyClient(other_client)
    own_journey.put_journey()

    assert get_error(own_journey.post_reflection(id=REFLECTION_ID)) == (404, "not_found")


def test_another_user_cannot_delete_the_reflection(other_client):
    assert get_error(other_client.delete(f"/reflections/{REFLECTION_ID}")) == (404, "not_found")


def test_another_user_cannot_fill_the_reading_through_their_own_journey(other_client):
    response = JourneyClient(other_client).put_journey(moves=[{**MOVE, "readingText": "Mine."}])

    assert get_error(response) == (409, "id_conflict")


def test_an_undo_by_another_user_applies_to_their_own_journey_only(other_client):
    response = JourneyClient(other_client).put_journey(deletedMoveIds=[MOVE["id"]])

    assert response.status_code == 200

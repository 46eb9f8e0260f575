import pytest

from common.tests.responses import get_error, get_invalid_fields
from journeys.tests.factories import build_move, create_id, create_journey

FIRST_TIME = "2026-03-01T09:01:00.001Z"
SECOND_TIME = "2026-03-01T09:02:00.002Z"
THIRD_TIME = "2026-03-01T09:03:00.003Z"
REFLECTION_ID = "6f1c2b9e-3d54-4c0a-9b7e-2a8d5e4f1c30"
FIRST_VERSION = {"id": REFLECTION_ID, "text": "First", "updatedAt": FIRST_TIME}
SECOND_VERSION = {
    "id": REFLECTION_ID,
    "text": "Second",
    "updatedAt": SECOND_TIME,
    "baseUpdatedAt": FIRST_TIME,
}


@pytest.fixture
def journey_client(api_client):
    return create_journey(api_client)


@pytest.fixture
def edited_journey(journey_client):
    journey_client.post_reflection(**FIRST_VERSION)
    journey_client.post_reflection(**SECOND_VERSION)
    return journey_client


def get_texts(journey):
    return [reflection["text"] for reflection in journey.get_journey()["reflections"]]


def test_stores_a_reflection_on_a_move(journey_client):
    move = build_move()
    journey_client.put_journey(moves=[move])

    response = journey_client.post_reflection(**FIRST_VERSION, moveId=move["id"])

    assert response.status_code == 204
    assert journey_client.get_journey()["reflections"] == [
        {**FIRST_VERSION, "journeyId": journey_client.id, "moveId": move["id"]}
    ]


def test_an_edit_on_the_current_base_replaces_the_text(edited_journey):
    assert get_texts(edited_journey) == ["Second"]


def test_applies_an_edit_from_a_clock_that_was_set_back(edited_journey):
    edited_journey.post_reflection(
        id=REFLECTION_ID, text="Third", updatedAt="2020-01-01T00:00:00Z", baseUpdatedAt=SECOND_TIME
    )

    assert get_texts(edited_journey) == ["Third"]


def test_a_replay_of_an_earlier_version_changes_nothing(edited_journey):
    response = edited_journey.post_reflection(**FIRST_VERSION)

    assert (response.status_code, get_texts(edited_journey)) == (204, ["Second"])


@pytest.mark.parametrize("base_time", [None, FIRST_TIME])
def test_different_text_on_a_stale_base_is_a_conflict(edited_journey, base_time):
    response = edited_journey.post_reflection(
        id=REFLECTION_ID, text="Other", updatedAt=THIRD_TIME, baseUpdatedAt=base_time
    )

    assert get_error(response) == (409, "reflection_conflict")
    assert get_texts(edited_journey) == ["Second"]


def test_equal_text_on_a_stale_base_is_not_a_conflict(edited_journey):
    response = edited_journey.post_reflection(**{**SECOND_VERSION, "updatedAt": THIRD_TIME})

    assert response.status_code == 204


def test_deletion_erases_the_text(api_client, edited_journey):
    api_client.delete(f"/reflections/{REFLECTION_ID}")

    assert get_texts(edited_journey) == []


def test_deletion_is_idempotent(api_client, edited_journey):
    statuses = [api_client.delete(f"/reflections/{REFLECTION_ID}").status_code for _ in range(2)]

    assert statuses == [204, 204]


def test_a_replay_does_not_restore_a_deleted_reflection(api_client, edited_journey):
    api_client.delete(f"/reflections/{REFLECTION_ID}")

    response = edited_journey.post_reflection(**FIRST_VERSION)

    assert (response.status_code, get_texts(edited_journey)) == (204, [])


def test_a_new_version_of_a_deleted_reflection_is_refused(api_client, edited_journey):
    api_client.delete(f"/reflections/{REFLECTION_ID}")

    response = edited_journey.post_reflection(id=REFLECTION_ID, updatedAt=THIRD_TIME)

    assert get_error(response) == (410, "reflection_deleted")


def test_a_deletion_that_arrives_first_refuses_the_delayed_upload(api_client, journey_client):
    api_client.delete(f"/reflections/{REFLECTION_ID}")

    assert get_error(journey_client.post_reflection(**FIRST_VERSION)) == (410, "reflection_deleted")


def test_a_reflection_needs_an_uploaded_journey(journey_client):
    assert get_error(journey_client.post_reflection(journeyId=create_id())) == (404, "not_found")


def test_a_reflection_id_of_another_journey_is_an_id_conflict(api_client, edited_journey):
    response = create_journey(api_client).post_reflection(id=REFLECTION_ID, updatedAt=THIRD_TIME)

    assert get_error(response) == (409, "id_conflict")


def test_a_move_id_of_another_journey_is_an_id_conflict(api_client, journey_client):
    move = build_move()
    create_journey(api_client, moves=[move])

    assert get_error(journey_client.post_reflection(moveId=move["id"])) == (409, "id_conflict")


def test_accepts_2000_code_points(journey_client):
    assert journey_client.post_reflection(text="🙂" * 2000).status_code == 204


@pytest.mark.parametrize("text", [" \n", "a" * 2001], ids=["blank", "too long"])
def test_rejects_text_outside_the_length_limits(journey_client, text):
    assert get_invalid_fields(journey_client.post_reflection(text=text)) == ["text"]

import pytest

from common.tests.responses import get_error
from journeys.tests.factories import (
    build_failed_entries,
    build_move,
    build_moves_to_goal,
    create_journey,
)

END_TIME = "2026-03-01T10:30:00.250Z"
EARLIER_EDIT_TIME = "2026-03-01T09:01:00.000Z"
LATER_EDIT_TIME = "2026-03-01T09:02:00.000Z"


def test_creates_a_journey_and_answers_with_its_header(journey_client):
    response = journey_client.put_journey(moves=[build_move()], topic="decision")

    assert response.status_code == 200
    assert response.json() == {
        "id": journey_client.id,
        "boardId": "classic",
        "mode": "full",
        "intention": "Should I move city?",
        "intentionUpdatedAt": None,
        "topic": "decision",
        "status": "in_progress",
        "position": 6,
        "language": "en",
        "startedAt": "2026-03-01T09:00:00.000Z",
        "endedAt": None,
        "sessionId": None,
    }


def test_returns_a_move_as_it_was_uploaded(journey_client):
    move = build_move(readingText="A reading.", requiresSupportMessage=True)

    journey_client.put_journey(moves=[move])

    assert journey_client.get_journey()["moves"] == [move]


@pytest.mark.parametrize(
    "intention",
    ["Stay or go? 👩🏽‍🚀", "هل أنتقل إلى مدينة أخرى؟", "{name} %s {{7*7}} '; --", "🙂" * 500],
    ids=["emoji", "arabic", "braces", "500 code points"],
)
def test_stores_the_intention_unchanged(journey_client, intention):
    journey_client.put_journey(intention=intention)

    assert journey_client.get_journey()["intention"] == intention


def test_a_failed_entry_leaves_the_journey_awaiting_entry(journey_client):
    header = journey_client.put_journey(moves=build_failed_entries(1)).json()

    assert (header["status"], header["position"]) == ("awaiting_entry", 0)


def test_derives_the_position_from_the_jump_of_the_last_move(journey_client):
    header = journey_client.put_journey(moves=build_moves_to_goal()[:2], position=70).json()

    assert header["position"] == 23


def test_the_goal_move_completes_the_journey(journey_client):
    header = journey_client.put_journey(moves=build_moves_to_goal(), status="in_progress").json()

    assert (header["status"], header["endedAt"]) == ("completed", "2026-03-01T09:00:00.000Z")


@pytest.mark.parametrize("status", ["completed", "abandoned"])
def test_adds_moves_and_ends_the_journey_in_one_upload(journey_client, status):
    header = journey_client.put_journey(
        moves=[build_move()], status=status, endedAt=END_TIME
    ).json()

    assert (header["status"], header["position"], header["endedAt"]) == (status, 6, END_TIME)


@pytest.mark.parametrize("status", ["in_progress", "completed"])
def test_an_ended_journey_keeps_its_status(journey_client, status):
    journey_client.put_journey(status="abandoned", endedAt=END_TIME)

    header = journey_client.put_journey(status=status).json()

    assert (header["status"], header["endedAt"]) == ("abandoned", END_TIME)


def test_saves_a_card_as_a_completed_journey(journey_client):
    move = build_move(landed=23, roll=None, outcome="drawn")

    header = journey_client.put_journey(mode="card", status="completed", moves=[move]).json()

    assert (header["status"], header["position"]) == ("completed", 23)


def test_accepts_a_journey_on_a_locked_board(journey_client):
    assert journey_client.put_journey(boardId="taoist").status_code == 200


def test_a_stale_upload_keeps_later_moves(journey_client):
    moves = build_moves_to_goal()
    journey_client.put_journey(moves=moves[:3])

    assert journey_client.put_journey(moves=moves[:1]).json()["position"] == 50


def test_fills_a_missing_reading_after_the_journey_has_ended(journey_client):
    move = build_move()
    journey_client.put_journey(moves=[move], status="abandoned")
    filled_move = {**move, "readingText": "A reading.", "requiresSupportMessage": True}

    journey_client.put_journey(moves=[filled_move], status="abandoned")

    assert journey_client.get_journey()["moves"] == [filled_move]


@pytest.mark.parametrize("reading_text", ["", "Second reading."])
def test_keeps_a_stored_reading(journey_client, reading_text):
    move = build_move(readingText="First reading.")
    journey_client.put_journey(moves=[move])

    journey_client.put_journey(moves=[{**move, "readingText": reading_text}])

    assert journey_client.get_journey()["moves"][0]["readingText"] == "First reading."


@pytest.mark.parametrize("stored_time", [None, EARLIER_EDIT_TIME])
def test_a_later_edit_replaces_the_intention_and_its_topic(journey_client, stored_time):
    journey_client.put_journey(intentionUpdatedAt=stored_time, topic="decision")

    header = journey_client.put_journey(
        intention="Reworded", intentionUpdatedAt=LATER_EDIT_TIME
    ).json()

    assert (header["intention"], header["topic"]) == ("Reworded", None)


@pytest.mark.parametrize("uploaded_time", [None, EARLIER_EDIT_TIME, LATER_EDIT_TIME])
def test_an_edit_that_is_not_later_keeps_the_intention(journey_client, uploaded_time):
    journey_client.put_journey(intention="Reworded", intentionUpdatedAt=LATER_EDIT_TIME)

    header = journey_client.put_journey(intention="Stale", intentionUpdatedAt=uploaded_time).json()

    assert header["intention"] == "Reworded"


def test_fills_a_missing_topic(journey_client):
    journey_client.put_journey(topic=None)

    journey_client.put_journey(topic="transition")

    assert journey_client.get_journey()["topic"] == "transition"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"moves": [build_move(1, 0, 6)]}, id="seq held by another move"),
        pytest.param({"moves": [build_move(3, 6, 9)]}, id="seq gap"),
        pytest.param({"moves": [build_move(2, 7, 9)]}, id="from is not the position"),
        pytest.param({"boardId": "sufi"}, id="different board"),
        pytest.param({"mode": "daily"}, id="different mode"),
    ],
)
def test_an_upload_that_does_not_continue_the_journey_is_a_conflict(journey_client, overrides):
    journey_client.put_journey(moves=[build_move(1, 0, 6)])

    assert get_error(journey_client.put_journey(**overrides)) == (409, "journey_conflict")


def test_a_move_on_an_ended_journey_is_a_conflict(journey_client):
    journey_client.put_journey(status="abandoned")

    assert get_error(journey_client.put_journey(moves=[build_move()])) == (409, "journey_conflict")


def test_a_conflict_in_the_first_upload_stores_nothing(journey_client):
    journey_client.put_journey(moves=[build_move(1, 0, 6), build_move(3, 6, 9)])

    assert journey_client.get_journey()["code"] == "not_found"


def test_a_move_id_of_another_journey_is_an_id_conflict(api_client, journey_client):
    move = build_move()
    create_journey(api_client, moves=[move])

    assert get_error(journey_client.put_journey(moves=[move])) == (409, "id_conflict")

import pytest

from common.tests.responses import get_error
from journeys.tests.factories import build_message, build_move, build_moves_to_goal

GOAL_TIME = "2026-03-01T10:00:00.000Z"
LATER_TIME = "2026-03-01T10:05:00.000Z"


@pytest.fixture
def entry_move(journey_client):
    move = build_move()
    journey_client.put_journey(moves=[move])
    return move


@pytest.fixture
def goal_move(journey_client):
    moves = build_moves_to_goal()
    journey_client.put_journey(moves=moves, status="completed", endedAt=GOAL_TIME)
    return moves[-1]


def test_undo_replaces_the_move_with_a_tombstone(journey_client, entry_move):
    journey_client.put_journey(deletedMoveIds=[entry_move["id"]])

    stored_journey = journey_client.get_journey()
    assert (stored_journey["moves"], stored_journey["deletedMoveIds"]) == ([], [entry_move["id"]])


def test_undoing_the_entry_returns_to_awaiting_entry(journey_client, entry_move):
    header = journey_client.put_journey(deletedMoveIds=[entry_move["id"]]).json()

    assert (header["status"], header["position"]) == ("awaiting_entry", 0)


def test_a_new_move_takes_the_seq_of_the_undone_move(journey_client, entry_move):
    correction = build_move(1, 0, 0, roll=5, outcome="not_entered")

    journey_client.put_journey(moves=[correction], deletedMoveIds=[entry_move["id"]])

    assert [move["roll"] for move in journey_client.get_journey()["moves"]] == [5]


def test_a_retry_does_not_restore_an_undone_move(journey_client, entry_move):
    journey_client.put_journey(deletedMoveIds=[entry_move["id"]])

    assert journey_client.put_journey(moves=[entry_move]).json()["position"] == 0


def test_an_undo_that_arrives_first_refuses_the_delayed_move(journey_client):
    move = build_move()
    journey_client.put_journey(deletedMoveIds=[move["id"]])

    assert journey_client.put_journey(moves=[move]).json()["position"] == 0


def test_undoing_a_move_that_another_device_continued_is_a_conflict(journey_client, entry_move):
    journey_client.put_journey(moves=[build_move(2, 6, 9)])

    response = journey_client.put_journey(deletedMoveIds=[entry_move["id"]])

    assert get_error(response) == (409, "journey_conflict")


def test_undoing_an_ordinary_move_does_not_reopen_the_journey(journey_client, entry_move):
    journey_client.put_journey(status="completed")

    header = journey_client.put_journey(deletedMoveIds=[entry_move["id"]]).json()

    assert header["status"] == "completed"


def test_undoing_the_goal_move_reopens_the_journey(journey_client, goal_move):
    header = journey_client.put_journey(deletedMoveIds=[goal_move["id"]]).json()

    assert (header["status"], header["position"], header["endedAt"]) == ("in_progress", 50, None)


def test_a_replay_of_the_undone_goal_move_does_not_complete_the_journey(journey_client, goal_move):
    journey_client.put_journey(deletedMoveIds=[goal_move["id"]])

    header = journey_client.put_journey(moves=[goal_move], status="completed").json()

    assert header["status"] == "in_progress"


def test_a_replay_of_the_undone_completion_does_not_complete_the_journey(journey_client, goal_move):
    journey_client.put_journey(deletedMoveIds=[goal_move["id"]])

    header = journey_client.put_journey(status="completed", endedAt=GOAL_TIME).json()

    assert header["status"] == "in_progress"


def test_the_journey_can_be_finished_early_after_undoing_the_goal_move(journey_client, goal_move):
    header = journey_client.put_journey(
        deletedMoveIds=[goal_move["id"]], status="completed", endedAt=LATER_TIME
    ).json()

    assert (header["status"], header["position"]) == ("completed", 50)


def test_undo_keeps_the_reflection_and_the_message_of_the_move(journey_client, entry_move):
    journey_client.post_reflection(moveId=entry_move["id"])
    journey_client.put_journey(messages=[build_message(moveId=entry_move["id"])])

    journey_client.put_journey(deletedMoveIds=[entry_move["id"]])

    stored_journey = journey_client.get_journey()
    assert [
        row["moveId"] for row in stored_journey["reflections"] + stored_journey["messages"]
    ] == [None, None]


def test_a_reflection_and_a_message_that_arrive_after_the_undo_are_kept(journey_client, entry_move):
    journey_client.put_journey(deletedMoveIds=[entry_move["id"]])

    journey_client.post_reflection(moveId=entry_move["id"])
    journey_client.put_journey(messages=[build_message(moveId=entry_move["id"])])

    stored_journey = journey_client.get_journey()
    assert [
        row["moveId"] for row in stored_journey["reflections"] + stored_journey["messages"]
    ] == [None, None]

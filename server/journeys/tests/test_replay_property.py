from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from journeys.tests.factories import build_move, create_journey

GOAL_SQUARE = 68
UNDO = None


def build_uploads(actions):
    """Return one upload per applicable action (a target square or UNDO), and the final moves."""
    uploads, moves = [], []
    for index, action in enumerate(actions):
        position = moves[-1]["landed"] if moves else 0
        if action is UNDO and moves:
            uploads.append({"deletedMoveIds": [moves.pop()["id"]]})
        elif action is not UNDO and position != GOAL_SQUARE:
            moves.append(build_move(len(moves) + 1, position, action))
            completion = {"status": "completed", "endedAt": f"2026-03-01T10:{index:02}:00Z"}
            uploads.append({"moves": moves[-1:], **(completion if action == GOAL_SQUARE else {})})
    return uploads, moves


@settings(
    max_examples=40,
    deadline=None,
    derandomize=True,
    # Each example creates its own journey, so examples can share the client.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    actions=st.lists(st.sampled_from([6, 23, GOAL_SQUARE, UNDO]), min_size=3, max_size=10),
    data=st.data(),
)
def test_replaying_any_earlier_upload_changes_nothing(api_client, actions, data):
    journey = create_journey(api_client)
    uploads, expected_moves = build_uploads(actions)

    for index, upload in enumerate(uploads):
        expected_header = journey.put_journey(**upload).json()
        replayed_upload = uploads[data.draw(st.integers(0, index))]
        assert journey.put_journey(**replayed_upload).json() == expected_header

    stored_ids = [move["id"] for move in journey.get_journey()["moves"]]
    assert stored_ids == [move["id"] for move in expected_moves]

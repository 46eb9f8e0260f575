import json
from pathlib import Path

import pytest

from boards.catalog import get_board
from multiplayer.rules import GameState, RollResult, apply_roll, roll_die

VECTORS = json.loads((Path(__file__).parents[3] / "test" / "rollVectors.json").read_text())


def parse_state(state):
    return GameState(state["position"], state["sixCount"], state["positionBeforeSixes"])


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_matches_the_shared_vector(vector):
    expected_move = vector["expected"]["move"]

    result = apply_roll(get_board(vector["boardId"]), parse_state(vector["state"]), vector["roll"])

    assert result == (
        parse_state(vector["expected"]["state"]),
        RollResult(expected_move["outcome"], expected_move["landed"], expected_move["jumpedTo"]),
    )


@pytest.mark.parametrize("roll", [0, 7])
def test_rejects_a_roll_outside_the_die(roll):
    with pytest.raises(ValueError, match=f"roll={roll}"):
        apply_roll(get_board("classic"), GameState(), roll)


def test_rejects_a_roll_from_the_goal():
    with pytest.raises(ValueError, match="position=68"):
        apply_roll(get_board("classic"), GameState(68), 1)


def test_the_die_has_the_faces_1_to_6():
    assert {roll_die() for _ in range(1000)} == {1, 2, 3, 4, 5, 6}

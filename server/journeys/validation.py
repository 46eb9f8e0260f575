"""Checks of an upload that involve more than one field."""

from collections.abc import Iterator
from typing import Any

from rest_framework.exceptions import ValidationError

from boards.catalog import get_board
from journeys.models import JourneyMode, MoveOutcome

SQUARE_FIELDS = {"from": "from_square", "landed": "landed", "jumpedTo": "jumped_to"}


def validate_unique_ids(field_name: str, items: list[dict[str, Any]]) -> None:
    if len({item["id"] for item in items}) < len(items):
        raise ValidationError({field_name: "Each id must appear only once."})


def validate_moves(moves: list[dict[str, Any]], board_id: str, mode: str) -> None:
    errors = {
        f"moves.{index}.{field_name}": message
        for index, move in enumerate(moves)
        for field_name, message in find_move_errors(move, board_id, mode)
    }
    if errors:
        raise ValidationError(errors)


def find_move_errors(move: dict[str, Any], board_id: str, mode: str) -> Iterator[tuple[str, str]]:
    square_count = get_board(board_id).square_count
    for field_name, key in SQUARE_FIELDS.items():
        if move[key] is not None and move[key] > square_count:
            yield field_name, f"Must be at most {square_count} when boardId is {board_id}."

    is_drawn = move["outcome"] == MoveOutcome.DRAWN
    if is_drawn != (mode == JourneyMode.CARD):
        yield "outcome", "Must be drawn if, and only if, mode is card."
    if is_drawn != (move["roll"] is None):
        yield "roll", "Must be null if, and only if, outcome is drawn."
    if is_drawn and move["landed"] == 0:
        yield "landed", "Must be at least 1 when outcome is drawn."

"""Board definitions from content/boards, loaded once per process."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from boards.content import get_content_path, read_content

DEFAULT_BOARD_ID = "classic"


@dataclass(frozen=True)
class Board:
    id: str
    order: int
    square_count: int
    entry_roll: int
    entry_square: int
    goal_square: int
    exact_finish: bool
    is_free: bool
    product_id: str | None
    jumps: Mapping[int, int]


@cache
def get_boards() -> Mapping[str, Board]:
    """Return all boards by id, in display order."""
    boards = [load_board(path.name) for path in get_content_path("boards").glob("*.json")]
    return {board.id: board for board in sorted(boards, key=lambda board: board.order)}


def get_board_ids() -> list[str]:
    return list(get_boards())


def get_board(board_id: str) -> Board:
    return get_boards()[board_id]


def load_board(file_name: str) -> Board:
    definition = read_content("boards", file_name)
    squares = definition["squares"]
    return Board(
        id=definition["id"],
        order=definition["order"],
        square_count=definition["squareCount"],
        entry_roll=definition["entryRoll"],
        entry_square=definition["entrySquare"],
        goal_square=definition["goalSquare"],
        exact_finish=definition["exactFinish"],
        is_free=definition["isFree"],
        product_id=definition["productId"],
        jumps={square["number"]: square["jumpTo"] for square in squares if "jumpTo" in square},
    )

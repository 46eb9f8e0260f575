from collections.abc import Mapping
from functools import cache

from boards.catalog import get_boards

ALL_BOARDS_PRODUCT_ID = "aroha.boards.all"


@cache
def get_products() -> Mapping[str, list[str]]:
    """Return the ids of the boards that each product id unlocks."""
    board_ids = {board.product_id: board.id for board in get_boards().values() if board.product_id}
    return {
        **{product_id: [board_id] for product_id, board_id in board_ids.items()},
        ALL_BOARDS_PRODUCT_ID: list(board_ids.values()),
    }


def get_product_ids() -> list[str]:
    return list(get_products())

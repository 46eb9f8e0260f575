from collections.abc import Collection
from uuid import UUID

from accounts.models import User
from boards.catalog import Board
from boards.errors import BoardLockedError
from journeys.models import JourneyMode
from purchases.models import Purchase
from purchases.products import ALL_BOARDS_PRODUCT_ID


def is_board_unlocked(board: Board, user_ids: Collection[UUID]) -> bool:
    """Return whether `board` is free or at least one of `user_ids` has purchased it."""
    if board.is_free:
        return True
    product_ids = [board.product_id, ALL_BOARDS_PRODUCT_ID]
    return Purchase.objects.filter(user_id__in=user_ids, product_id__in=product_ids).exists()


def validate_board_access(user: User, board: Board) -> None:
    """Raise BoardLockedError unless `user` has an unlock or a multiplayer journey on `board`."""
    if is_board_unlocked(board, [user.pk]):
        return
    if not user.journeys.filter(board_id=board.id, mode=JourneyMode.MULTIPLAYER).exists():
        raise BoardLockedError

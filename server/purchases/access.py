from accounts.models import User
from boards.catalog import Board
from boards.errors import BoardLockedError


def validate_board_access(user: User, board: Board) -> None:
    """Raise BoardLockedError unless `user` may use `board`."""
    if not board.is_free:
        raise BoardLockedError

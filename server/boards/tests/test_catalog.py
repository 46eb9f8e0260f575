from boards.catalog import get_board, get_boards
from boards.texts import get_square_texts


def test_loads_thirteen_boards_in_display_order():
    assert [board.order for board in get_boards().values()] == list(range(1, 14))


def test_loads_the_rules_of_the_classic_board():
    board = get_board("classic")

    assert (board.square_count, board.entry_square, board.goal_square) == (72, 6, 68)
    assert (board.jumps[10], board.jumps[72], board.jumps.get(1)) == (23, 51, None)


def test_indexes_board_text_by_square_number():
    assert sorted(get_square_texts("classic", "en")) == list(range(1, 73))

from boards.texts import get_board_text
from readings.passages import get_passages

SQUARES = get_board_text("classic", "en").squares
PASSAGES = get_passages("classic", "en")

from boards.texts import get_square_texts
from readings.passages import get_passages

SQUARES = get_square_texts("classic", "en")
PASSAGES = get_passages("classic", "en")

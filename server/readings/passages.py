"""Topic passages from content/readings, loaded once per board and language."""

from collections.abc import Mapping
from functools import cache

from boards.content import read_content


@cache
def get_passages(board_id: str, language: str) -> Mapping[int, Mapping[str, str]]:
    """Return the passages by square number and topic."""
    content = read_content("readings", language, f"{board_id}.json")
    return {int(number): passages for number, passages in content.items()}

"""Board text from content/locales, loaded once per board and language."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache

from boards.content import read_content


@dataclass(frozen=True)
class SquareText:
    name: str
    meaning: str
    question: str


@cache
def get_square_texts(board_id: str, language: str) -> Mapping[int, SquareText]:
    """Return the texts by square number."""
    locale = read_content("locales", language, f"{board_id}.json")
    return {
        int(number): SquareText(square["name"], square["meaning"], square["question"])
        for number, square in locale["squares"].items()
    }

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


@dataclass(frozen=True)
class BoardText:
    title: str
    squares: Mapping[int, SquareText]


@cache
def get_board_text(board_id: str, language: str) -> BoardText:
    locale = read_content("locales", language, f"{board_id}.json")
    squares = {
        int(number): SquareText(square["name"], square["meaning"], square["question"])
        for number, square in locale["squares"].items()
    }
    return BoardText(title=locale["title"], squares=squares)

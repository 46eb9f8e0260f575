"""Corrects a missing, doubled or swapped letter in the words of a command."""

from collections.abc import Iterable, Iterator, Mapping

from readings.normalization import tokenize_text


def build_corrections(words: Iterable[str]) -> dict[str, str]:
    """Map each typo of `words` to its word, both normalized."""
    tokens = tokenize_text(" ".join(words))
    corrections = {typo: token for token in tokens for typo in generate_typos(token)}
    return corrections | {token: token for token in tokens}


def generate_typos(word: str) -> Iterator[str]:
    # A substitution ("repent") or a missing first or last letter ("star") often forms another word.
    for index in range(1, len(word) - 1):
        yield word[:index] + word[index + 1 :]
        yield word[: index + 1] + word[index:]
        yield word[:index] + word[index + 1] + word[index] + word[index + 2 :]


def correct_typos(text: str, corrections: Mapping[str, str]) -> str:
    return " ".join(corrections.get(token, token) for token in tokenize_text(text))

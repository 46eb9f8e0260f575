"""Splits and shortens display text without altering its characters."""

import re
import unicodedata

CLOSING_MARKS = "\"')\u00bb\u2019\u201c\u201d\u300d\u300f\uff09"
SENTENCE_END = re.compile(
    # A full stop after a single letter is an initial or an abbreviation ("C. G. Jung").
    rf"[.!?\u2026\u061f\u0964](?<!\b[^\W\dI]\.)(?:\s?\u00bb|[{CLOSING_MARKS}])*\s+"
    rf"|[\u3002\uff01\uff1f]++(?![{CLOSING_MARKS}])\s*"
)
ELLIPSIS = "\N{HORIZONTAL ELLIPSIS}"
JOINER = "\N{ZERO WIDTH JOINER}"
# Combining marks, emoji skin tones and joiners attach to the preceding character.
ATTACHED_CATEGORIES = frozenset({"Mn", "Mc", "Me", "Sk", "Cf"})


def split_sentences(text: str) -> list[str]:
    ends = _find_sentence_ends(text)
    spans = zip([0, *ends], [*ends, len(text)], strict=True)
    return [sentence for start, end in spans if (sentence := text[start:end].strip())]


def shorten_text(text: str, max_length: int) -> str:
    """Return `text` on one line, cut after a sentence or word if it exceeds `max_length`."""
    text = " ".join(filter(None, map(str.strip, text.splitlines())))
    if len(text) <= max_length:
        return text
    prefix = text[: max_length + 1]
    min_length = max_length // 3
    sentence_end = max(_find_sentence_ends(prefix), default=0)
    if sentence_end >= min_length:
        return text[:sentence_end].rstrip()
    end = prefix.rfind(" ")
    if end < min_length:
        end = _find_character_boundary(text, max_length)
    return text[:end].rstrip(" ,;:") + ELLIPSIS


def _find_sentence_ends(text: str) -> list[int]:
    # A lower-case letter after a closing quotation mark continues the sentence.
    return [
        match.end()
        for match in SENTENCE_END.finditer(text)
        if match[0].rstrip()[-1] not in CLOSING_MARKS or not text[match.end() :][:1].islower()
    ]


def _find_character_boundary(text: str, index: int) -> int:
    while index > 1 and (
        unicodedata.category(text[index]) in ATTACHED_CATEGORIES or text[index - 1] == JOINER
    ):
        index -= 1
    return index

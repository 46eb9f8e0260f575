"""Searches a text for many phrases without compiling or running most of them."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

MAX_NGRAM_LENGTH = 6
NGRAM_PATTERNS = [re.compile(f"(?=([^ ]{{{index + 1}}}))") for index in range(MAX_NGRAM_LENGTH)]

Span = tuple[int, int]


class NormalizedText(str):
    """A text in the form that phrases are matched against."""

    @cached_property
    def ngrams(self) -> set[str]:
        """Every substring of up to MAX_NGRAM_LENGTH characters that is inside one word."""
        words = " ".join(set(self.split()))
        return set().union(*(pattern.findall(words) for pattern in NGRAM_PATTERNS))


@dataclass(frozen=True)
class Phrase:
    regex: str
    # A text can match only if it contains at least one n-gram of each tuple.
    required_ngrams: Sequence[tuple[str, ...]] = ()

    @cached_property
    def pattern(self) -> re.Pattern[str]:
        # Compiling all phrases of a language takes seconds, and a text needs only a few.
        return re.compile(self.regex)


@dataclass(frozen=True)
class PhraseSet:
    phrases: Sequence[Phrase]

    def has_match(self, text: NormalizedText) -> bool:
        return any(pattern.search(text) for pattern in self._select_patterns(text))

    def find_spans(self, text: NormalizedText) -> list[Span]:
        """Return the matches from left to right, without those that overlap an earlier one."""
        patterns = self._select_patterns(text)
        matches = [match for pattern in patterns for match in pattern.finditer(text)]
        spans: list[Span] = []
        for match in sorted(matches, key=re.Match.start):
            if not spans or match.start() >= spans[-1][1]:
                spans.append(match.span())
        return spans

    def _select_patterns(self, text: NormalizedText) -> Iterator[re.Pattern[str]]:
        is_absent = text.ngrams.isdisjoint
        for phrase in self.phrases:
            if not any(map(is_absent, phrase.required_ngrams)):
                yield phrase.pattern

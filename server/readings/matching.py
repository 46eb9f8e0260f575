"""Compiles the phrase syntax of the guide files (docs/guide.md) to regular expressions."""

import re
from collections.abc import Iterable, Iterator, Mapping, Sequence

from readings.normalization import tokenize_text
from readings.phrase_set import MAX_NGRAM_LENGTH, NormalizedText, Phrase, PhraseSet

OPERATOR = re.compile(r"(\.\.\.|<\w+>|[()|*^$, ])")

# Normalized text never contains this character, and no operator matches it.
MASK = "#"
PUNCTUATION = (".", ",")

# NFKD splits a Hangul syllable or a voiced kana into a base and these trailing code points.
SYLLABLE_TAIL = "[\u1161-\u11ff\u3099\u309a]"
SYLLABLE = f"(?:[^.{MASK}]{SYLLABLE_TAIL}*+)"


class PhraseMatcher:
    """Normalizes text and compiles phrases under one language's matching rules."""

    def __init__(
        self,
        *,
        uses_spaces: bool,
        prefixes: Sequence[str],
        replacements: Mapping[str, str],
        word_lists: Mapping[str, str],
    ) -> None:
        self.uses_spaces = uses_spaces
        self._separator = " " if uses_spaces else ""
        self._word_lists = word_lists
        self._parsed_word_lists: dict[str, Phrase] = {}
        self._replacements = {
            "".join(tokenize_text(word)): self._separator.join(tokenize_text(replacement))
            for word, replacement in replacements.items()
        }
        if uses_spaces:
            alternatives = "|".join("".join(tokenize_text(prefix)) for prefix in prefixes)
            prefix = f"(?:{alternatives}|)" if prefixes else ""
            # The space is optional because an empty alternative leaves two boundaries adjacent.
            boundary = " ?(?<= )"
            self._start, self._end = f" {prefix}", f"(?={boundary})"
            self._operators = {
                " ": boundary + prefix,
                ",": f"{boundary}(?:, )?",
                "*": f"[^ .,{MASK}]*",
                "...": f"(?:[^ .{MASK}]+ ){{0,4}}?",
                "^": "(?<=[.,] )",
                "$": "(?= ?[.,])",
            }
        else:
            self._start, self._end = "", f"(?!{SYLLABLE_TAIL})"
            self._operators = {
                " ": "",
                ",": ",?",
                "*": f"{SYLLABLE}{{0,4}}?",
                "...": f"{SYLLABLE}{{0,8}}?",
                "^": "(?<=[.,])",
                "$": "(?=[.,])",
            }

    def normalize_text(self, text: str) -> NormalizedText:
        """Return the form of `text` that the sets from `compile_phrases` search."""
        return NormalizedText(self._join_tokens(["", ".", *tokenize_text(text), ".", ""]))

    def normalize_command(self, text: str) -> str:
        """Return the form of `text` that patterns from `compile_command` match."""
        words = [token for token in tokenize_text(text) if token not in PUNCTUATION]
        return self._join_tokens(["", *words, ""])

    def mask_matches(self, phrases: PhraseSet, text: NormalizedText) -> NormalizedText:
        """Hide the matches of `phrases` from later searches and keep the remaining text."""
        if not (spans := phrases.find_spans(text)):
            return text
        mask, masked_text = self._join_tokens(["", MASK, ""]), str(text)
        for start, end in reversed(spans):
            masked_text = masked_text[:start] + mask + masked_text[end:]
        result = NormalizedText(masked_text.replace("  ", " "))
        # A superset of the n-grams is valid, and computing them again costs more than it saves.
        result.ngrams = text.ngrams
        return result

    def compile_phrases(self, sources: Sequence[str]) -> PhraseSet:
        """Return a set that finds any of the phrases in `sources` inside a text."""
        return PhraseSet(
            [
                Phrase(self._start + phrase.regex + self._end, phrase.required_ngrams)
                for phrase in map(self._parse_phrase, sources)
            ]
        )

    def compile_command(self, phrases: Sequence[str], fillers: Sequence[str]) -> re.Pattern[str]:
        """Return a pattern for a text of only `phrases` (at least one) and `fillers`."""
        command, filler = (
            self._operators[" "] + _join_alternatives([*map(self._parse_phrase, sources)]).regex
            for sources in (phrases, fillers)
        )
        # Bounded repetition limits backtracking when a word is both a command and a filler.
        return re.compile(rf"(?:{filler}){{0,5}}(?:{command}(?:{filler}){{0,3}}){{1,3}} ?\Z")

    def _join_tokens(self, tokens: Iterable[str]) -> str:
        return self._separator.join([self._replacements.get(token, token) for token in tokens])

    def _parse_phrase(self, source: str) -> Phrase:
        if source.count("(") != source.count(")"):
            raise ValueError(f"phrase={source!r} has unbalanced parentheses")
        return self._parse_group(filter(None, OPERATOR.split(source)))

    def _parse_group(self, parts: Iterator[str]) -> Phrase:
        """Consume `parts` up to their end or the closing parenthesis of the current group."""
        alternatives: list[list[Phrase]] = [[]]
        for part in parts:
            if part == ")":
                break
            if part == "|":
                alternatives.append([])
            elif part == "(":
                alternatives[-1].append(self._parse_group(parts))
            elif part in self._operators:
                alternatives[-1].append(Phrase(self._operators[part]))
            elif part.startswith("<"):
                alternatives[-1].append(self._parse_word_list(part[1:-1]))
            else:
                alternatives[-1].append(self._parse_literal(part))
        return _join_alternatives([_join_sequence(sequence) for sequence in alternatives])

    def _parse_word_list(self, name: str) -> Phrase:
        if name not in self._word_lists:
            raise ValueError(f"A phrase uses the undefined word list <{name}>")
        if name not in self._parsed_word_lists:
            self._parsed_word_lists[name] = self._parse_phrase(self._word_lists[name])
        return self._parsed_word_lists[name]

    def _parse_literal(self, literal: str) -> Phrase:
        tokens = tokenize_text(literal)
        # `literal` can be a stem or a suffix, and in the text only whole words are replaced.
        forms = dict.fromkeys([self._separator.join(tokens), self._join_tokens(tokens)])
        return _join_alternatives(
            [
                Phrase(re.escape(form), [(word[:MAX_NGRAM_LENGTH],) for word in form.split()])
                for form in forms
            ]
        )


def _join_sequence(phrases: Sequence[Phrase]) -> Phrase:
    return Phrase(
        "".join(phrase.regex for phrase in phrases),
        [ngrams for phrase in phrases for ngrams in phrase.required_ngrams],
    )


def _join_alternatives(phrases: Sequence[Phrase]) -> Phrase:
    if len(phrases) <= 1:
        return phrases[0] if phrases else Phrase("(?!)")
    regex = f"(?:{'|'.join(phrase.regex for phrase in phrases)})"
    if not all(phrase.required_ngrams for phrase in phrases):
        return Phrase(regex)
    ngrams = {ngram for phrase in phrases for ngram in _select_longest_ngrams(phrase)}
    return Phrase(regex, [tuple(ngrams)])


def _select_longest_ngrams(phrase: Phrase) -> tuple[str, ...]:
    """Return the requirement of `phrase` that the fewest texts are likely to meet."""
    return max(phrase.required_ngrams, key=lambda ngrams: min(map(len, ngrams)))

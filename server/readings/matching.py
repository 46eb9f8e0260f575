"""Compiles the phrase syntax of the guide files (docs/guide.md) to regular expressions."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence

from readings.normalization import tokenize_text

Pattern = re.Pattern[str]

OPERATOR = re.compile(r"(\.\.\.|<\w+>|[()|*^$, ])")
GROUP_START = "(?:"
GROUP_OPERATORS = {"(": GROUP_START, "|": "|", ")": ")"}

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
            self._operators = GROUP_OPERATORS | {
                " ": boundary + prefix,
                ",": f"{boundary}(?:, )?",
                "*": f"[^ .,{MASK}]*",
                "...": f"(?:[^ .{MASK}]+ ){{0,4}}?",
                "^": "(?<=[.,] )",
                "$": "(?= ?[.,])",
            }
        else:
            self._start, self._end = "", f"(?!{SYLLABLE_TAIL})"
            self._operators = GROUP_OPERATORS | {
                " ": "",
                ",": ",?",
                "*": f"{SYLLABLE}{{0,4}}?",
                "...": f"{SYLLABLE}{{0,8}}?",
                "^": "(?<=[.,])",
                "$": "(?=[.,])",
            }

    def normalize_text(self, text: str) -> str:
        """Return the form of `text` that patterns from `compile_phrases` search."""
        return self._join_tokens(["", ".", *tokenize_text(text), ".", ""])

    def normalize_command(self, text: str) -> str:
        """Return the form of `text` that patterns from `compile_command` match."""
        words = [token for token in tokenize_text(text) if token not in PUNCTUATION]
        return self._join_tokens(["", *words, ""])

    def mask_matches(self, pattern: Pattern, normalized_text: str) -> str:
        """Hide the matches of `pattern` from later searches and keep the remaining text."""
        return pattern.sub(self._join_tokens(["", MASK, ""]), normalized_text).replace("  ", " ")

    def compile_phrases(self, phrases: Sequence[str]) -> Pattern:
        """Return a pattern that finds any of `phrases` inside a text."""
        return re.compile(self._start + self._translate_phrases(phrases))

    def compile_command(self, phrases: Sequence[str], fillers: Sequence[str]) -> Pattern:
        """Return a pattern for a text of only `phrases` (at least one) and `fillers`."""
        command = self._operators[" "] + self._translate_phrases(phrases)
        filler = self._operators[" "] + self._translate_phrases(fillers)
        # Bounded repetition limits backtracking when a word is both a command and a filler.
        return re.compile(rf"(?:{filler}){{0,5}}(?:{command}(?:{filler}){{0,3}}){{1,3}} ?\Z")

    def _join_tokens(self, tokens: Iterable[str]) -> str:
        return self._separator.join([self._replacements.get(token, token) for token in tokens])

    def _translate_phrases(self, phrases: Sequence[str]) -> str:
        if not phrases:
            return "(?!)"
        for phrase in phrases:
            if phrase.count("(") != phrase.count(")"):
                raise ValueError(f"phrase={phrase!r} has unbalanced parentheses")
        tails_by_head = _group_by_head(self._translate_phrase(f"({'|'.join(phrases)})"))
        branches = "|".join(head + tail for head, tail in tails_by_head.items())
        return f"(?:{branches}){self._end}"

    def _translate_phrase(self, phrase: str) -> list[str]:
        """Return one regular expression fragment per operator and per literal character."""
        fragments = []
        for part in OPERATOR.split(phrase):
            if part in self._operators:
                fragments.append(self._operators[part])
            elif part.startswith("<"):
                if part[1:-1] not in self._word_lists:
                    raise ValueError(f"A phrase uses the undefined word list {part}")
                fragments.extend(self._translate_phrase(f"({self._word_lists[part[1:-1]]})"))
            else:
                fragments.extend(self._translate_literal(part))
        return [fragment for fragment in fragments if fragment]

    def _translate_literal(self, literal: str) -> list[str]:
        tokens = tokenize_text(literal)
        original = list(map(re.escape, self._separator.join(tokens)))
        replaced = list(map(re.escape, self._join_tokens(tokens)))
        # `literal` can be a stem or a suffix, and in the text only whole words are replaced.
        return original if original == replaced else [GROUP_START, *original, "|", *replaced, ")"]


def _group_by_head(fragments: list[str]) -> dict[str, str]:
    """Map each possible first fragment to the pattern that follows it.

    `re` tries alternatives one by one. With `(ab|ac|d)e` rewritten as `a(b|c)e|de`, it rejects
    most of them with one comparison at each text position.
    """
    if fragments[:1] != [GROUP_START]:
        return {"".join(fragments[:1]): "".join(fragments[1:])}
    alternatives, suffix = _split_leading_group(fragments)
    tails_by_head = defaultdict(list)
    for alternative in alternatives:
        for head, tail in _group_by_head(alternative).items():
            tails_by_head[head].append(tail)
    return {head: f"(?:{'|'.join(tails)}){suffix}" for head, tails in tails_by_head.items()}


def _split_leading_group(fragments: list[str]) -> tuple[list[list[str]], str]:
    """Return the alternatives of the group that starts `fragments`, and the pattern after it."""
    alternatives: list[list[str]] = [[]]
    remaining = iter(fragments[1:])
    depth = 1
    for fragment in remaining:
        depth += (fragment == GROUP_START) - (fragment == ")")
        if depth == 0:
            break
        if depth == 1 and fragment == "|":
            alternatives.append([])
        else:
            alternatives[-1].append(fragment)
    return alternatives, "".join(remaining)

"""Reduces text in any script to the tokens that phrase matching compares."""

import re
import unicodedata
from functools import lru_cache

APOSTROPHES = frozenset("'`\u00b4\u02b9\u02bb\u02bc\u2018\u2019\u2032\uff07")
# Korean emoticons. NFKD would turn them into a part of the preceding syllable.
EMOTICON_VOWELS = frozenset("\N{HANGUL LETTER U}\N{HANGUL LETTER YU}\N{HANGUL LETTER EU}")
SENTENCE_TERMINATORS = ".!?\u061f\u06d4\u0964\u0965\u3002"
CLAUSE_SEPARATORS = ",;:\u060c\u061b\u2013\u2014\u3001"

# Marks that writers omit freely: Latin and Cyrillic accents; Arabic vowel marks, hamza and
# tatweel; the Devanagari nukta; variation selectors. Devanagari vowel signs are kept.
OPTIONAL_MARK = re.compile("[\u0300-\u036f\u0640\u064b-\u065f\u0670\u093c\ufe00-\ufe0f]")

LETTER_VARIANTS = {
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "\N{LATIN SMALL LIGATURE OE}": "oe",
    "\N{ARABIC LETTER ALEF WASLA}": "\N{ARABIC LETTER ALEF}",
    "\N{ARABIC LETTER ALEF MAKSURA}": "\N{ARABIC LETTER YEH}",
    "\N{ARABIC LETTER FARSI YEH}": "\N{ARABIC LETTER YEH}",
    "\N{ARABIC LETTER KEHEH}": "\N{ARABIC LETTER KAF}",
    "\N{ARABIC LETTER TEH MARBUTA}": "\N{ARABIC LETTER HEH}",
    "\N{DEVANAGARI SIGN CANDRABINDU}": "\N{DEVANAGARI SIGN ANUSVARA}",
    # Katakana to hiragana.
    **{chr(code_point): chr(code_point - 0x60) for code_point in range(0x30A1, 0x30F7)},
}


def tokenize_text(text: str) -> list[str]:
    """Return case-folded words, "." for each sentence end and "," for each clause end."""
    table = {ord(character): _fold_character(character) for character in set(text)}
    return text.translate(table).split()


@lru_cache(maxsize=16_384)
def _fold_character(character: str) -> str:
    if character in APOSTROPHES or character in EMOTICON_VOWELS:
        return ""
    decomposed = unicodedata.normalize("NFKD", character).casefold()
    return "".join(_fold_code_point(code_point) for code_point in decomposed)


def _fold_code_point(code_point: str) -> str:
    category = unicodedata.category(code_point)
    if category == "Cf" or OPTIONAL_MARK.match(code_point):
        return ""
    if category[0] in "LMN":
        return LETTER_VARIANTS.get(code_point, code_point)
    if code_point in SENTENCE_TERMINATORS:
        return " . "
    return " , " if code_point in CLAUSE_SEPARATORS else " "

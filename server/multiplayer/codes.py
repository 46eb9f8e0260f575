import secrets
import unicodedata

from common.normalization import normalize_input

CODE_LENGTH = 6
# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Drop separators, convert letters to upper case and digits of any script to ASCII."""
    characters = filter(str.isalnum, normalize_input(text).upper())
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)

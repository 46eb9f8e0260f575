import unicodedata

# Invisible characters, such as the direction marks in text copied from an Arabic email.
FORMAT_CATEGORY = "Cf"


def normalize_input(text: str) -> str:
    """Convert full-width characters to ASCII and drop invisible ones."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(char for char in characters if unicodedata.category(char) != FORMAT_CATEGORY)

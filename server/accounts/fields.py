import unicodedata
from typing import Any

from rest_framework import serializers

from accounts.services.email_codes import CODE_LENGTH
from common.serializers import TextField

DASH_CATEGORY = "Pd"
# Invisible characters, such as the direction marks in text copied from an Arabic email.
FORMAT_CATEGORY = "Cf"


def normalize_input(text: str) -> str:
    """Convert full-width characters to ASCII and drop invisible ones."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(char for char in characters if unicodedata.category(char) != FORMAT_CATEGORY)


class EmailAddressField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_input(super().to_internal_value(data)).strip().lower()


class EmailCodeField(TextField):
    """Six digits in any script, optionally separated by spaces or hyphens."""

    default_error_messages = {"format": f"Must contain exactly {CODE_LENGTH} digits."}

    def to_internal_value(self, data: Any) -> str:
        digits = "".join(
            char
            for char in normalize_input(super().to_internal_value(data))
            if not char.isspace() and unicodedata.category(char) != DASH_CATEGORY
        )
        if len(digits) != CODE_LENGTH or not digits.isdecimal():
            self.fail("format")
        return "".join(str(int(digit)) for digit in digits)

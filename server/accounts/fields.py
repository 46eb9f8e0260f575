import unicodedata
from typing import Any

from rest_framework import serializers

from accounts.services.email_codes import CODE_LENGTH
from common.fields import TextField
from common.normalization import normalize_input

DASH_CATEGORY = "Pd"
# What Chinese, Japanese and Turkish keyboards produce for these ASCII characters.
ADDRESS_REPLACEMENTS = str.maketrans(
    {"\N{IDEOGRAPHIC FULL STOP}": ".", "\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}": "i"}
)


def is_encodable_address(email: str) -> bool:
    """Return whether Django's ASCII encoding of `email` exists and names the same mailbox."""
    local_part, _, domain = email.rpartition("@")
    try:
        decoded_domain = domain.encode("idna").decode("idna")
    except UnicodeError:
        return False
    return local_part.isascii() and (domain.isascii() or decoded_domain == domain)


class EmailAddressField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        text = normalize_input(super().to_internal_value(data))
        email = text.translate(ADDRESS_REPLACEMENTS).strip().lower()
        if not is_encodable_address(email):
            self.fail("invalid")
        return email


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

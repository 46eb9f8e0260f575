from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers

# The lower bound of MySQL's DATE and DATETIME types.
MIN_YEAR = 1000


class TextField(serializers.CharField):
    """A trimmed string, measured in code points. Unlike CharField, it rejects numbers."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class IdField(serializers.UUIDField):
    """A UUID string. Unlike UUIDField, it rejects numbers and booleans."""

    def to_internal_value(self, data: Any) -> UUID:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class TimestampField(serializers.DateTimeField):
    """A time with millisecond precision, rendered like JavaScript's `Date.toISOString()`."""

    default_error_messages = {"overflow": f"The year must be between {MIN_YEAR} and 9999."}

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = super().to_internal_value(value)
        if timestamp.year < MIN_YEAR:
            self.fail("overflow")
        return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")

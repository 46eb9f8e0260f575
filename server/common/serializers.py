from functools import cache
from typing import Any

from rest_framework import serializers


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer):
    """Fields are declared and validated in snake_case, and named in camelCase in JSON.

    A trailing underscore is dropped, so `from_` declares the JSON field `from`.
    """

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields

    @classmethod
    def parse_data(cls, data: Any) -> dict[str, Any]:
        """Return the validated form of `data`, or raise ValidationError."""
        serializer = cls(data=data)
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

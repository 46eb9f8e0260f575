from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ValidationError
from rest_framework.parsers import JSONParser
from rest_framework.utils import json

MAX_NESTING_DEPTH = 16
NESTING_MESSAGE = f"JSON is nested more than {MAX_NESTING_DEPTH} levels deep."


class BoundedJSONParser(JSONParser):
    """Parses UTF-8 JSON of limited nesting depth."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            document = json.loads(stream.read().decode())
        except RecursionError as error:
            raise ValidationError(NESTING_MESSAGE) from error
        except ValueError as error:
            raise ValidationError(f"Malformed JSON: {error}") from error
        validate_nesting_depth(document)
        return document


def validate_nesting_depth(value: object, depth: int = 1) -> None:
    if not isinstance(value, dict | list):
        return
    if depth > MAX_NESTING_DEPTH:
        raise ValidationError(NESTING_MESSAGE)
    for child in value.values() if isinstance(value, dict) else value:
        validate_nesting_depth(child, depth + 1)

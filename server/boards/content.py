import json
from pathlib import Path
from typing import Any

from django.conf import settings


def get_content_path(*path_parts: str) -> Path:
    return Path(settings.CONTENT_DIRECTORY, *path_parts)


def read_content(*path_parts: str) -> Any:
    """Parse a JSON file of the content directory. `path_parts` must be validated values."""
    return json.loads(get_content_path(*path_parts).read_text(encoding="utf-8"))

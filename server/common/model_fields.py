from typing import Any

from django.db import models
from django.db.backends.base.base import BaseDatabaseWrapper

# The default collation ignores case and accents, so it matches distinct identifiers.
BINARY_COLLATION = "utf8mb4_bin"


class HexUUIDField(models.UUIDField):
    """A UUID stored as char(32) on MariaDB as on MySQL. MariaDB's own type rejects some values."""

    def db_type(self, connection: BaseDatabaseWrapper) -> str:
        return "char(32)"

    def get_db_prep_value(
        self, value: Any, connection: BaseDatabaseWrapper, prepared: bool = False
    ) -> str | None:
        return None if value is None else str(self.to_python(value).hex)

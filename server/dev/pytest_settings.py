"""Test settings. The test database is the database of DATABASE_URL with the prefix `test_`."""

from dev.settings import *

REDIS_KEY_PREFIX = f"test_{REDIS_KEY_PREFIX}"
CELERY_TASK_ALWAYS_EAGER = True
READING_MODEL_URL = ""

"""Settings of the workers in the transport tests: the test settings with an origin allowlist."""

from dev.pytest_settings import *  # noqa: F403

CORS_ALLOW_ALL_ORIGINS = False
CORS_ALLOWED_ORIGINS = ["https://app.example.com"]

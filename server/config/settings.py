"""Production settings. docs/deployment.md describes every environment variable."""

import os
import re
from pathlib import Path

import environ
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()

_REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
)
if _missing_variables := [name for name in _REQUIRED_VARIABLES if not os.environ.get(name)]:
    raise ImproperlyConfigured(f"Missing environment variables: {', '.join(_missing_variables)}")

CONTENT_DIRECTORY = Path(__file__).resolve().parents[2] / "content"

# Django

DEBUG = False
# env.str() would read a key that starts with "$" as the name of another variable.
SECRET_KEY = os.environ["SECRET_KEY"]
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

INSTALLED_APPS = [
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "boards",
    "conversation",
    "daily",
    "journeys",
    "multiplayer",
    "purchases",
    "readings",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "common.middleware.NoStoreMiddleware",
]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "WARNING"}},
}

# Transport security

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
CORS_ALLOW_ALL_ORIGINS = False
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])

# MySQL

_database = env.db_url("DATABASE_URL")
DATABASES = {
    "default": {
        **_database,
        "ENGINE": "common.mysql",
        # Under ASGI each request has its own thread, so a persistent connection would leak.
        "CONN_MAX_AGE": 0,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {"connect_timeout": 5, **_database.get("OPTIONS", {}), "charset": "utf8mb4"},
        "TEST": {"CHARSET": "utf8mb4"},
    }
}
DATABASE_CONNECTION_LIMIT = env.int("DATABASE_CONNECTION_LIMIT", default=32)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis and Celery

REDIS_URL = env.str("REDIS_URL")
# Deployments that share a Redis database must not consume each other's tasks or counters.
REDIS_KEY_PREFIX = f"{_database['NAME']}:"
REDIS_TIMEOUT_SECONDS = 1

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    # A request that publishes a task must fail quickly while Redis is down.
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": 3,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "purge-deleted-users": {
        "task": "accounts.tasks.purge_deleted_users",
        "schedule": crontab(hour="3", minute="0"),
    },
    "delete-expired-email-codes": {
        "task": "accounts.tasks.delete_expired_email_codes",
        "schedule": crontab(hour="3", minute="30"),
    },
    "clean-up-sessions": {
        "task": "multiplayer.tasks.clean_up_sessions",
        "schedule": crontab(minute="*/5"),
    },
}

# Email

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_TIMEOUT = 10

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "common.schema.ApiSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "NON_FIELD_ERRORS_KEY": "body",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Aroha API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_PATCH": False,
    "ENFORCE_NON_BLANK_FIELDS": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "GET_LIB_DOC_EXCLUDES": "common.schema.get_undocumented_base_classes",
    "OAS_VERSION": "3.1.0",
    "ENUM_NAME_OVERRIDES": {
        "BoardId": "boards.catalog.get_board_ids",
        "JourneyMode": "journeys.models.JourneyMode",
        "JourneyStatus": "journeys.models.JourneyStatus",
        "Language": "boards.languages.LANGUAGES",
        "MessageRole": "journeys.models.MessageRole",
        "MoveOutcome": "journeys.models.MoveOutcome",
        "Provider": "accounts.models.Provider",
        "SessionStatus": "multiplayer.models.SessionStatus",
        "Topic": "boards.topics.TOPICS",
        "UnlockSource": "purchases.models.UnlockSource",
    },
}

RATE_LIMITS = {
    "guest_sign_up": env.str("RATE_LIMIT_GUEST_SIGN_UP", default="600/hour"),
    "sign_in": env.str("RATE_LIMIT_SIGN_IN", default="600/hour"),
    "email_address": env.str("RATE_LIMIT_EMAIL_ADDRESS", default="5/hour"),
    "readings": env.str("RATE_LIMIT_READINGS", default="240/minute"),
    "replies": env.str("RATE_LIMIT_REPLIES", default="240/minute"),
    "receipts": env.str("RATE_LIMIT_RECEIPTS", default="60/minute"),
    "session_entry": env.str("RATE_LIMIT_SESSION_ENTRY", default="30/minute"),
}
for _scope, _rate in RATE_LIMITS.items():
    if not re.fullmatch("[0-9]+/(second|minute|hour|day)", _rate):
        raise ImproperlyConfigured(
            f"RATE_LIMIT_{_scope.upper()}={_rate} must have the form <count>/<period>, "
            "where period is second, minute, hour or day."
        )

# Provider sign-in. A provider without client ids is not offered.

IDENTITY_VERIFIER = "accounts.identity.OidcIdentityVerifier"
IDENTITY_PROVIDERS = {
    "apple": {
        "client_ids": env.list("APPLE_CLIENT_IDS", default=[]),
        "issuers": ["https://appleid.apple.com"],
        "jwks_url": "https://appleid.apple.com/auth/keys",
    },
    "google": {
        "client_ids": env.list("GOOGLE_CLIENT_IDS", default=[]),
        "issuers": ["https://accounts.google.com", "accounts.google.com"],
        "jwks_url": "https://www.googleapis.com/oauth2/v3/certs",
    },
}

# Purchases

RECEIPT_VERIFIER = "purchases.verification.StoreReceiptVerifier"
APP_STORE_ROOT_CERTIFICATES = env.list("APP_STORE_ROOT_CERTIFICATES", default=[])
APP_STORE_BUNDLE_ID = env.str("APP_STORE_BUNDLE_ID", default="")
APP_STORE_APP_ID = env.int("APP_STORE_APP_ID", default=0)
APP_STORE_ALLOW_SANDBOX = env.bool("APP_STORE_ALLOW_SANDBOX", default=False)
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
GOOGLE_PLAY_PACKAGE_NAME = env.str("GOOGLE_PLAY_PACKAGE_NAME", default="")
GOOGLE_PLAY_SERVICE_ACCOUNT_FILE = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", default="")

# Readings

READING_MODEL_URL = env.str("READING_MODEL_URL", default="")
READING_MODEL_NAME = env.str("READING_MODEL_NAME", default="")
READING_MODEL_API_KEY = env.str("READING_MODEL_API_KEY", default="")

"""Development settings: the production settings with local defaults and fakes."""

import os

os.environ.setdefault("SECRET_KEY", "development-only")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "mysql://root@127.0.0.1:3306/aroha")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Aroha <aroha@localhost>")

from config.settings import *

# DEBUG stays False: Django's debug pages would replace the JSON bodies of 404 and 500 responses.
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
CORS_ALLOW_ALL_ORIGINS = True

IDENTITY_VERIFIER = "dev.identity.FakeIdentityVerifier"
RECEIPT_VERIFIER = "dev.receipts.FakeReceiptVerifier"

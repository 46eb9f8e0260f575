"""Verification of the OpenID Connect ID tokens of `settings.IDENTITY_PROVIDERS`."""

import hashlib
import logging
from functools import cache
from json import JSONDecodeError
from typing import Any, Protocol

import jwt
from django.conf import settings
from django.utils.module_loading import import_string

from accounts.errors import ProviderTokenInvalidError, ProviderUnavailableError

logger = logging.getLogger(__name__)

JWKS_TIMEOUT_SECONDS = 4
CLOCK_SKEW_SECONDS = 30


class IdentityVerifier(Protocol):
    def get_providers(self) -> list[str]:
        """Return the providers that are configured."""

    def verify_id_token(self, provider: str, id_token: str, nonce: str) -> str:
        """Return the token's subject, or raise an ApiError."""


def get_identity_verifier() -> IdentityVerifier:
    verifier: IdentityVerifier = import_string(settings.IDENTITY_VERIFIER)()
    return verifier


class OidcIdentityVerifier:
    def get_providers(self) -> list[str]:
        providers = settings.IDENTITY_PROVIDERS
        return [name for name, configuration in providers.items() if configuration["client_ids"]]

    def verify_id_token(self, provider: str, id_token: str, nonce: str) -> str:
        if provider not in self.get_providers():
            raise ProviderUnavailableError(f"provider={provider} is not configured.")
        claims = decode_id_token(id_token, settings.IDENTITY_PROVIDERS[provider])
        # The token holds only the digest, so a leaked token is unusable without the raw nonce.
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise ProviderTokenInvalidError("The nonce claim is not the SHA-256 digest of nonce.")
        return str(claims["sub"])


def decode_id_token(id_token: str, configuration: dict[str, Any]) -> dict[str, Any]:
    try:
        return jwt.decode(
            id_token,
            get_jwks_client(configuration["jwks_url"]).get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=configuration["client_ids"],
            issuer=configuration["issuers"],
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "nonce", "sub"]},
        )
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError, OSError) as error:
        logger.error("Fetching jwks_url=%s failed: %s", configuration["jwks_url"], error)
        raise ProviderUnavailableError from error
    except jwt.PyJWTError as error:
        raise ProviderTokenInvalidError(f"idToken is invalid: {type(error).__name__}.") from error


@cache
def get_jwks_client(jwks_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(jwks_url, timeout=JWKS_TIMEOUT_SECONDS)

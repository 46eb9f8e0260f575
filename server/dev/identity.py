from accounts.errors import ProviderTokenInvalidError
from accounts.models import MAX_SUBJECT_LENGTH, Provider


class FakeIdentityVerifier:
    """Offers every provider and accepts the ID token `dev:<subject>`."""

    def get_providers(self) -> list[str]:
        return list(Provider.values)

    def verify_id_token(self, provider: str, id_token: str, nonce: str) -> str:
        prefix, _, subject = id_token.partition(":")
        if prefix != "dev" or not 0 < len(subject) <= MAX_SUBJECT_LENGTH:
            raise ProviderTokenInvalidError("idToken must have the form dev:<subject>.")
        return subject

import hashlib
import secrets

from accounts.models import DeviceToken, User


def hash_token(token: str) -> str:
    # A token has 256 random bits, so it needs no salt or slow hash function.
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    """Create a session for one device and return its bearer token, which is not stored."""
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(key=hash_token(token), user=user)
    return token

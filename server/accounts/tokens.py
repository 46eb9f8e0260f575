import hashlib
import secrets

from django.db import transaction

from accounts.models import DeviceToken, User
from accounts.signals import tokens_revoked


def hash_token(token: str) -> str:
    # A token has 256 random bits, so it needs no salt or slow hash function.
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()


def issue_token(user: User) -> str:
    """Create a DeviceToken and return its bearer token, which is not stored."""
    token = secrets.token_urlsafe(32)
    DeviceToken.objects.create(key=hash_token(token), user=user)
    return token


def revoke_tokens(user: User, token_keys: list[str]) -> None:
    user_id = user.pk
    user.tokens.filter(key__in=token_keys).delete()
    transaction.on_commit(
        lambda: tokens_revoked.send_robust(DeviceToken, user_id=user_id, token_keys=token_keys)
    )


def revoke_all_tokens(user: User) -> None:
    if token_keys := list(user.tokens.values_list("key", flat=True)):
        revoke_tokens(user, token_keys)

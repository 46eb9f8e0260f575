from accounts.models import User
from accounts.services.deletion import request_deletion
from accounts.tokens import revoke_tokens


def sign_out_device(user: User, token_key: str) -> None:
    """Revoke one token. A guest's last token is its only credential, so that guest is deleted."""
    if user.is_guest and not user.tokens.exclude(key=token_key).exists():
        request_deletion(user.pk)
    else:
        revoke_tokens(user, [token_key])

from uuid import UUID

from django.db import transaction

from accounts.locking import lock_user
from accounts.services.deletion import request_deletion
from accounts.tokens import revoke_tokens


@transaction.atomic
def sign_out_device(user_id: UUID, token_key: str) -> None:
    """Revoke one token. A guest's last token is its only credential, so that guest is deleted."""
    # Without the lock, a guest that a concurrent sign-in upgrades to an account would be deleted.
    user = lock_user(user_id)
    if user.is_guest and not user.tokens.exclude(key=token_key).exists():
        request_deletion(user_id)
    else:
        revoke_tokens(user, [token_key])

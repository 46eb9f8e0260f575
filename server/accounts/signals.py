from django.dispatch import Signal

# Sent after commit by sign-out, account deletion and a guest's sign-in.
# Arguments: user_id (UUID), token_keys (list of DeviceToken.key).
tokens_revoked = Signal()

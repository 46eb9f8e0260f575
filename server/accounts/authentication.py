from typing import cast
from uuid import UUID

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeviceToken, User
from accounts.tokens import hash_token


class DeviceTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"
    model = DeviceToken

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        """Resolve the bearer token `key`, or raise AuthenticationFailed."""
        return super().authenticate_credentials(hash_token(key))


def get_request_user(request: Request) -> User:
    """Return the user of a request that has passed the IsAuthenticated permission."""
    return cast(User, request.user)


def find_caller_id(request: Request) -> UUID | None:
    """Return the id of the bearer token's user. A missing or stale token is not an error."""
    try:
        credentials = DeviceTokenAuthentication().authenticate(request)
    except AuthenticationFailed:
        return None
    return credentials[0].pk if credentials else None

from typing import cast

from rest_framework.authentication import TokenAuthentication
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

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.models import User
from accounts.serializers import (
    GuestSignInRequestSerializer,
    SignInResponseSerializer,
    UserSerializer,
)
from accounts.tokens import issue_token
from common.throttling import FailOpenAddressThrottle


class GuestSignInView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [FailOpenAddressThrottle]
    throttle_scope = "guest_sign_up"

    @extend_schema(
        operation_id="signInAsGuest",
        request=GuestSignInRequestSerializer,
        responses=SignInResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Create a guest account."""
        user = User.objects.create(**GuestSignInRequestSerializer.parse_data(request.data))
        return Response(SignInResponseSerializer({"token": issue_token(user), "user": user}).data)


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user."""
        return Response(UserSerializer(request.user).data)

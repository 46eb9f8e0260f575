from typing import Any, cast

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.authentication import find_caller_id, get_request_user
from accounts.identity import get_identity_verifier
from accounts.models import DeviceToken
from accounts.services.email_codes import request_email_code, verify_email_code
from accounts.services.sign_in import sign_in_as_guest, sign_in_with_provider
from accounts.services.sign_out import sign_out_device
from common.throttling import FailOpenAddressThrottle

OPTIONAL_BEARER_TOKEN: Any = [{"tokenAuth": []}, {}]


class SignInView(APIView):
    """Base of the views that need no token and therefore never answer 401."""

    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = [FailOpenAddressThrottle]
    throttle_scope = "sign_in"


class GuestSignInView(SignInView):
    throttle_scope = "guest_sign_up"

    @extend_schema(
        operation_id="signInAsGuest",
        request=serializers.GuestSignInRequestSerializer,
        responses=serializers.SignInResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Create a guest account."""
        data = serializers.GuestSignInRequestSerializer.parse_data(request.data)
        result = sign_in_as_guest(data["language"])
        return Response(serializers.SignInResponseSerializer(result).data)


class EmailCodeView(SignInView):
    @extend_schema(
        operation_id="requestEmailCode",
        request=serializers.EmailCodeRequestSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Send a sign-in code. The response is the same for known and unknown addresses."""
        data = serializers.EmailCodeRequestSerializer.parse_data(request.data)
        request_email_code(data["email"], data["language"])
        return Response(status=204)


class EmailSignInView(SignInView):
    @extend_schema(
        operation_id="signInWithEmail",
        auth=OPTIONAL_BEARER_TOKEN,
        request=serializers.EmailSignInRequestSerializer,
        responses=serializers.SignInResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Sign in with an email code. A guest's bearer token merges that guest."""
        data = serializers.EmailSignInRequestSerializer.parse_data(request.data)
        result = verify_email_code(data["email"], data["code"], find_caller_id(request))
        return Response(serializers.SignInResponseSerializer(result).data)


class ProviderSignInView(SignInView):
    @extend_schema(
        operation_id="signInWithProvider",
        auth=OPTIONAL_BEARER_TOKEN,
        request=serializers.ProviderSignInRequestSerializer,
        responses=serializers.SignInResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Sign in with an OpenID Connect ID token. A guest's bearer token merges that guest."""
        data = serializers.ProviderSignInRequestSerializer.parse_data(request.data)
        # No query precedes this call, so a slow provider does not hold a database connection.
        subject = get_identity_verifier().verify_id_token(**data)
        result = sign_in_with_provider(data["provider"], subject, find_caller_id(request))
        return Response(serializers.SignInResponseSerializer(result).data)


class ProviderListView(SignInView):
    throttle_classes = []

    @extend_schema(operation_id="listProviders", responses=serializers.ProviderListSerializer)
    def get(self, request: Request) -> Response:
        """List the sign-in providers that this server is configured for."""
        return Response({"providers": get_identity_verifier().get_providers()})


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke this device's token. A guest cannot sign in again, so its data is erased."""
        sign_out_device(get_request_user(request).pk, cast(DeviceToken, request.auth).key)
        return Response(status=204)

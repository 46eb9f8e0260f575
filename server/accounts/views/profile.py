from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import serializers
from accounts.authentication import get_request_user
from accounts.services.deletion import request_deletion
from accounts.services.profile import update_profile


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        """Return the signed-in user."""
        return Response(serializers.UserSerializer(request.user).data)

    @extend_schema(
        operation_id="updateProfile",
        request=serializers.ProfileUpdateSerializer,
        responses=serializers.UserSerializer,
    )
    def patch(self, request: Request) -> Response:
        """Change the given profile fields."""
        changes = serializers.ProfileUpdateSerializer.parse_data(request.data)
        user = update_profile(get_request_user(request).pk, changes)
        return Response(serializers.UserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Revoke every token of the account and queue the erasure of its data."""
        request_deletion(get_request_user(request).pk)
        return Response(status=204)

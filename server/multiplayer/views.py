from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from multiplayer.serializers import CurrentSessionSerializer
from multiplayer.services.joining import find_current_session


class CurrentSessionView(APIView):
    @extend_schema(operation_id="getCurrentSession", responses=CurrentSessionSerializer)
    def get(self, request: Request) -> Response:
        """Return the live multiplayer session of which the user is a member, or null."""
        session = find_current_session(get_request_user(request).pk)
        return Response(CurrentSessionSerializer({"session": session}).data)

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from boards.catalog import get_board
from common.schema import describe_errors
from common.throttling import FailOpenThrottle
from conversation.replies import compose_reply
from conversation.serializers import ReplyRequestSerializer, ReplySerializer
from conversation.types import ReplyRequest
from purchases.access import validate_board_access


class ReplyView(APIView):
    throttle_classes = [FailOpenThrottle]
    throttle_scope = "replies"

    @extend_schema(
        operation_id="createReply",
        request=ReplyRequestSerializer,
        responses={200: ReplySerializer, **describe_errors(403)},
    )
    def post(self, request: Request) -> Response:
        """Interpret a message or narrate a move. Nothing is stored."""
        reply_request = ReplyRequest(**ReplyRequestSerializer.parse_data(request.data))
        validate_board_access(get_request_user(request), get_board(reply_request.board_id))
        return Response(ReplySerializer(compose_reply(reply_request)).data)

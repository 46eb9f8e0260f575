from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from boards.catalog import get_board
from common.schema import describe_errors
from common.throttling import FailOpenThrottle
from purchases.access import validate_board_access
from readings.composer import ReadingRequest, compose_reading
from readings.serializers import ReadingRequestSerializer, ReadingSerializer


class ReadingView(APIView):
    throttle_classes = [FailOpenThrottle]
    throttle_scope = "readings"

    @extend_schema(
        operation_id="createReading",
        request=ReadingRequestSerializer,
        responses={200: ReadingSerializer, **describe_errors(403)},
    )
    def post(self, request: Request) -> Response:
        """Compose the personal text for an intention and a square. Nothing is stored."""
        reading_request = ReadingRequest(**ReadingRequestSerializer.parse_data(request.data))
        validate_board_access(get_request_user(request), get_board(reading_request.board_id))
        return Response(ReadingSerializer(compose_reading(reading_request)).data)

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.schema import describe_errors
from common.throttling import FailOpenThrottle
from purchases.serializers import ReceiptSerializer, UnlockListSerializer
from purchases.services import list_unlocks, redeem_receipt


def build_unlocks_response(user_id: UUID) -> Response:
    return Response(UnlockListSerializer({"unlocks": list_unlocks(user_id)}).data)


class UnlockListView(APIView):
    @extend_schema(operation_id="listUnlocks", responses=UnlockListSerializer)
    def get(self, request: Request) -> Response:
        """List the paid boards that the user has unlocked."""
        return build_unlocks_response(get_request_user(request).pk)


class ReceiptVerificationView(APIView):
    throttle_classes = [FailOpenThrottle]
    throttle_scope = "receipts"

    @extend_schema(
        operation_id="verifyReceipt",
        request=ReceiptSerializer,
        responses={200: UnlockListSerializer, **describe_errors(409)},
    )
    def post(self, request: Request) -> Response:
        """Verify a store receipt and return all of the user's unlocks. Idempotent."""
        user_id = get_request_user(request).pk
        redeem_receipt(user_id, **ReceiptSerializer.parse_data(request.data))
        return build_unlocks_response(user_id)

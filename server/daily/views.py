import datetime

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from daily import serializers
from daily.services import calculate_streaks, save_daily_record


class DailyRecordListView(APIView):
    @extend_schema(operation_id="listDailyRecords", responses=serializers.DailyRecordListSerializer)
    def get(self, request: Request) -> Response:
        """List the user's practice dates, oldest first, with the streak on each date."""
        records = calculate_streaks(get_request_user(request).pk)
        return Response(serializers.DailyRecordListSerializer({"records": records}).data)


class DailyRecordView(APIView):
    @extend_schema(
        operation_id="saveDailyRecord",
        parameters=[OpenApiParameter("date", datetime.date, OpenApiParameter.PATH)],
        request=serializers.DailyRecordUploadSerializer,
        responses={204: None},
    )
    def put(self, request: Request, date: str) -> Response:
        """Record that the user rolled on a local date. Idempotent."""
        local_date = serializers.DailyRecordPathSerializer.parse_data({"date": date})["date"]
        data = serializers.DailyRecordUploadSerializer.parse_data(request.data)
        save_daily_record(get_request_user(request).pk, local_date, data["journey_id"])
        return Response(status=204)

from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.errors import ServiceUnavailableError
from common.redis_client import get_redis


class HealthSerializer(serializers.Serializer):
    status = serializers.CharField()


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(operation_id="getHealth", responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Check that MySQL and Redis respond."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            get_redis().ping()
        except RedisError as error:
            raise ServiceUnavailableError("Redis is unavailable.") from error
        return Response({"status": "ok"})

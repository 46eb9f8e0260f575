from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from common.schema import describe_errors
from journeys import serializers
from journeys.serializers import parse_journey_upload, parse_path_id
from journeys.services.deletion import delete_journey
from journeys.services.feed import get_feed_page, get_full_journey
from journeys.services.reflections import ReflectionUpload, delete_reflection, save_reflection
from journeys.services.upload import save_journey

ID_PARAMETER = OpenApiParameter("id", UUID, OpenApiParameter.PATH)
CURSOR_PARAMETER = OpenApiParameter("cursor", description="The cursor of the previous page.")


class JourneyFeedView(APIView):
    @extend_schema(
        operation_id="getJourneyFeed",
        parameters=[CURSOR_PARAMETER],
        responses={200: serializers.JourneyFeedPageSerializer, **describe_errors(400)},
    )
    def get(self, request: Request) -> Response:
        """Return the journeys that were changed or deleted after `cursor`, oldest change first."""
        page = get_feed_page(get_request_user(request).pk, request.query_params.get("cursor", ""))
        return Response(serializers.JourneyFeedPageSerializer(page).data)


@extend_schema(parameters=[ID_PARAMETER])
class JourneyView(APIView):
    @extend_schema(
        operation_id="getJourney",
        responses={200: serializers.JourneySerializer, **describe_errors(400, 404, 410)},
    )
    def get(self, request: Request, pk: str) -> Response:
        """Return one journey with its moves, reflections and messages."""
        journey = get_full_journey(get_request_user(request).pk, parse_path_id(pk))
        return Response(serializers.JourneySerializer(journey).data)

    @extend_schema(
        operation_id="saveJourney",
        request=serializers.JourneyUploadSerializer,
        responses={200: serializers.JourneyHeaderSerializer, **describe_errors(404, 409, 410)},
    )
    def put(self, request: Request, pk: str) -> Response:
        """Create a journey or merge changes into it. Idempotent."""
        upload = parse_journey_upload(parse_path_id(pk), request.data)
        journey = save_journey(get_request_user(request).pk, upload)
        return Response(serializers.JourneyHeaderSerializer(journey).data)

    @extend_schema(operation_id="deleteJourney", responses={204: None, **describe_errors(400, 404)})
    def delete(self, request: Request, pk: str) -> Response:
        """Erase a journey and leave a tombstone. Idempotent."""
        delete_journey(get_request_user(request).pk, parse_path_id(pk))
        return Response(status=204)


class ReflectionListView(APIView):
    @extend_schema(
        operation_id="saveReflection",
        request=serializers.ReflectionUploadSerializer,
        responses={204: None, **describe_errors(404, 409, 410)},
    )
    def post(self, request: Request) -> Response:
        """Create or edit a reflection. Idempotent."""
        data = serializers.ReflectionUploadSerializer.parse_data(request.data)
        save_reflection(get_request_user(request).pk, ReflectionUpload(**data))
        return Response(status=204)


@extend_schema(parameters=[ID_PARAMETER])
class ReflectionView(APIView):
    @extend_schema(
        operation_id="deleteReflection", responses={204: None, **describe_errors(400, 404)}
    )
    def delete(self, request: Request, pk: str) -> Response:
        """Erase a reflection and leave a tombstone. Idempotent."""
        delete_reflection(get_request_user(request).pk, parse_path_id(pk))
        return Response(status=204)

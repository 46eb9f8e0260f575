from http import HTTPStatus
from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import get_lib_doc_excludes
from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers
from rest_framework.permissions import IsAuthenticated

from common.serializers import CamelCaseSerializer


class ErrorSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # A class attribute named `fields` would shadow Serializer.fields.
        return {
            "code": serializers.CharField(),
            "detail": serializers.CharField(),
            "fields": serializers.DictField(
                child=serializers.ListField(child=serializers.CharField()),
                required=False,
                help_text="Messages by field path, such as `moves.0.roll`.",
            ),
        }


def describe_errors(*status_codes: int) -> dict[int, OpenApiResponse]:
    """Return `extend_schema` responses for the errors that `ApiSchema` does not infer."""
    return {
        status_code: OpenApiResponse(ErrorSerializer, description=describe_status(status_code))
        for status_code in status_codes
    }


def describe_status(status_code: int) -> str:
    # Python 3.13 renamed 413; the generated file must not depend on the interpreter version.
    return "Content Too Large" if status_code == 413 else HTTPStatus(status_code).phrase


def get_undocumented_base_classes() -> list[type]:
    """Return the classes whose docstrings must not become descriptions of their subclasses."""
    return [*get_lib_doc_excludes(), CamelCaseSerializer]


class ApiSchema(AutoSchema):
    """Adds the error responses that follow from a view's method, permissions and throttles."""

    def _get_response_bodies(self, direction: Any = "response") -> dict[str, Any]:
        responses = super()._get_response_bodies(direction)
        for status_code, error in describe_errors(*self.infer_error_statuses()).items():
            key = str(status_code)
            responses.setdefault(key, self._get_response_for_code(error, key, direction=direction))
        return dict(sorted(responses.items()))

    def infer_error_statuses(self) -> list[int]:
        status_codes = [503]
        if self.method in ("POST", "PUT", "PATCH"):
            status_codes += [400, 413, 415]
        if IsAuthenticated in self.view.permission_classes:
            status_codes.append(401)
        if self.view.throttle_classes:
            status_codes.append(429)
        return status_codes

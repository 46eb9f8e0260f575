"""Renders every failure as `{ code, detail, fields? }`."""

import logging
from collections.abc import Iterator
from itertools import islice
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from common.errors import ApiError, PayloadTooLargeError, ServerError, ServiceUnavailableError

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 20
MAX_MESSAGE_LENGTH = 200
RENAMED_CODES = {
    "authentication_failed": "not_authenticated",
    "invalid": "validation_error",
    "throttled": "rate_limited",
}


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    api_error = convert_exception(error)
    response = exception_handler(api_error, context)
    if response is not None and isinstance(api_error, exceptions.APIException):
        response.data = build_error_body(api_error)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    is_too_large = isinstance(exception, RequestDataTooBig)
    return render_error(PayloadTooLargeError() if is_too_large else ApiError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return render_error(exceptions.NotFound())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return render_error(ServerError())


def convert_exception(error: Exception) -> Exception:
    if isinstance(error, Http404):
        return exceptions.NotFound()
    if isinstance(error, RequestDataTooBig):
        return PayloadTooLargeError()
    if isinstance(error, OperationalError | InterfaceError):
        logger.error("Database operation failed: %s", error)
        return ServiceUnavailableError()
    return error


def render_error(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(build_error_body(error), status=error.status_code)


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    code = RENAMED_CODES.get(error.default_code, error.default_code)
    if not isinstance(error, exceptions.ValidationError):
        return {"code": code, "detail": sanitize_message(error.detail)}

    fields: dict[str, list[str]] = {}
    for path, message in islice(flatten_errors(error.detail), MAX_FIELD_ERROR_COUNT):
        fields.setdefault(path, []).append(message)
    return {"code": code, "detail": f"Invalid fields: {', '.join(fields)}.", "fields": fields}


def flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (path, message) pairs, with paths such as `moves.0.roll`."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from flatten_errors(value, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            yield from flatten_errors(item, path if isinstance(item, str) else (*path, str(index)))
    else:
        yield ".".join(path) or api_settings.NON_FIELD_ERRORS_KEY, sanitize_message(detail)


def sanitize_message(message: object) -> str:
    # DRF quotes rejected input, which can be long or contain a lone surrogate.
    return str(message)[:MAX_MESSAGE_LENGTH].encode(errors="backslashreplace").decode()

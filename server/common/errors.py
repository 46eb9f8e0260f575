from rest_framework.exceptions import APIException


class ApiError(APIException):
    """Rendered as `{ code, detail }`. Subclasses set the three attributes below."""

    status_code: int = 400
    default_code = "bad_request"
    default_detail = "The request is malformed."


class PayloadTooLargeError(ApiError):
    status_code = 413
    default_code = "payload_too_large"
    default_detail = "The request body exceeds 1 MB."


class ServerError(ApiError):
    status_code = 500
    default_code = "server_error"
    default_detail = "The server failed to process the request."


class ServiceUnavailableError(ApiError):
    status_code = 503
    default_code = "service_unavailable"
    default_detail = "The database is unavailable. Retry later."

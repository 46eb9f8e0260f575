from common.errors import ApiError


class CodeInvalidError(ApiError):
    default_code = "code_invalid"
    default_detail = "code is not the latest unused code for email."


class CodeExpiredError(ApiError):
    default_code = "code_expired"
    default_detail = "code has expired. Request a new one."


class CodeAttemptsExceededError(ApiError):
    default_code = "code_attempts_exceeded"
    default_detail = "Too many wrong codes were submitted for email. Request a new one."


class EmailUnavailableError(ApiError):
    status_code = 503
    default_code = "email_unavailable"
    default_detail = "The email queue is unavailable. Retry later."


class ProviderTokenInvalidError(ApiError):
    default_code = "provider_token_invalid"
    default_detail = "idToken failed verification."


class ProviderUnavailableError(ApiError):
    status_code = 503
    default_code = "provider_unavailable"
    default_detail = "The provider's signing keys could not be fetched. Retry later."

from common.errors import ApiError


class JourneyConflictError(ApiError):
    status_code = 409
    default_code = "journey_conflict"
    default_detail = "The upload does not continue the stored journey."


class IdConflictError(ApiError):
    status_code = 409
    default_code = "id_conflict"
    default_detail = "An id in the request belongs to another journey."


class ReflectionConflictError(ApiError):
    status_code = 409
    default_code = "reflection_conflict"
    default_detail = "baseUpdatedAt is not the updatedAt of the stored reflection."


class JourneyDeletedError(ApiError):
    status_code = 410
    default_code = "journey_deleted"
    default_detail = "The journey was deleted."


class ReflectionDeletedError(ApiError):
    status_code = 410
    default_code = "reflection_deleted"
    default_detail = "The reflection was deleted."

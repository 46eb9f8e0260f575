from common.errors import ApiError


class BoardLockedError(ApiError):
    status_code = 403
    default_code = "board_locked"
    default_detail = "The user has no unlock for boardId."

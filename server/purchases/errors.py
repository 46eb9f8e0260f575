from common.errors import ApiError


class ReceiptInvalidError(ApiError):
    default_code = "receipt_invalid"
    default_detail = "receipt is not a valid purchase of productId."


class PurchasePendingError(ApiError):
    status_code = 409
    default_code = "purchase_pending"
    default_detail = "The store has not received the payment yet. Retry later."


class StoreUnavailableError(ApiError):
    status_code = 503
    default_code = "store_unavailable"
    default_detail = "The store could not verify receipt. Retry later."

from purchases.errors import ReceiptInvalidError


class FakeReceiptVerifier:
    """Accepts the receipt `dev:<productId>:<transactionId>` on both platforms."""

    def verify_receipt(self, platform: str, product_id: str, receipt: str) -> str:
        prefix = f"dev:{product_id}:"
        if not receipt.startswith(prefix) or receipt == prefix:
            raise ReceiptInvalidError(f"receipt must have the form {prefix}<transactionId>.")
        return receipt

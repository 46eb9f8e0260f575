PRODUCT_ID = "aroha.board.taoist"
STORE_VERIFIER = "purchases.verification.StoreReceiptVerifier"


def post_receipt(client, product_id=PRODUCT_ID, **overrides):
    body = {
        "platform": "ios",
        "productId": product_id,
        "receipt": f"dev:{product_id}:1",
        "source": "purchase",
    }
    return client.post("/unlocks/verify", {**body, **overrides})


def fetch_unlocked_board_ids(client):
    return [unlock["boardId"] for unlock in client.get("/unlocks").json()["unlocks"]]


def request_paid_reading(client):
    body = {"boardId": "taoist", "squareNumber": 1, "language": "en", "intention": "Should I go?"}
    return client.post("/readings", body)

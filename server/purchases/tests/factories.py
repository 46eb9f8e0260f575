import uuid

from django.utils import timezone


def create_purchase(user, product_id="aroha.board.taoist"):
    return user.purchases.create(
        platform="ios",
        transaction_hash=uuid.uuid4().hex,
        product_id=product_id,
        source="purchase",
        granted_at=timezone.now(),
    )


def create_user_data(user):
    create_purchase(user)

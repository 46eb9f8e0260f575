from rest_framework import serializers

from boards.fields import BoardIdField
from common.fields import TextField, TimestampField
from common.serializers import CamelCaseSerializer
from purchases.models import Platform, UnlockSource
from purchases.products import get_product_ids

# A signed App Store transaction includes three certificates.
MAX_RECEIPT_LENGTH = 20_000


class ReceiptSerializer(CamelCaseSerializer):
    platform = serializers.ChoiceField(Platform.choices)
    product_id = serializers.ChoiceField(get_product_ids())
    receipt = TextField(max_length=MAX_RECEIPT_LENGTH)
    source = serializers.ChoiceField(UnlockSource.choices)  # type: ignore[assignment]


class UnlockSerializer(CamelCaseSerializer):
    board_id = BoardIdField()
    source = serializers.ChoiceField(UnlockSource.choices)  # type: ignore[assignment]
    granted_at = TimestampField()


class UnlockListSerializer(CamelCaseSerializer):
    unlocks = UnlockSerializer(many=True)

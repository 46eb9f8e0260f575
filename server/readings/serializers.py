from typing import Any

from rest_framework import serializers

from boards.catalog import Board, get_board
from boards.fields import BoardIdField, LanguageField, TopicField
from common.serializers import CamelCaseSerializer
from journeys.fields import IntentionField


def validate_square_number(board: Board, field_path: str, number: int | None) -> None:
    if number is not None and number > board.square_count:
        message = f"{number} exceeds squareCount={board.square_count} of boardId={board.id}."
        raise serializers.ValidationError({field_path: message})


class GuideRequestSerializer(CamelCaseSerializer):
    """The fields that reading and reply requests share."""

    board_id = BoardIdField()
    language = LanguageField()
    topic = TopicField(required=False, allow_null=True)
    visit_count = serializers.IntegerField(
        min_value=0, required=False, help_text="Visits to the square, including this one."
    )


class ReadingRequestSerializer(GuideRequestSerializer):
    square_number = serializers.IntegerField(min_value=1)
    intention = IntentionField()
    seq = serializers.IntegerField(min_value=0, required=False)
    jumped_from = serializers.IntegerField(min_value=1, required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        board = get_board(attrs["board_id"])
        square_number, jumped_from = attrs["square_number"], attrs.get("jumped_from")
        validate_square_number(board, "squareNumber", square_number)
        if jumped_from is not None and board.jumps.get(jumped_from) != square_number:
            message = f"Square {jumped_from} has no jump to squareNumber={square_number}."
            raise serializers.ValidationError({"jumpedFrom": message})
        return attrs


class ReadingSerializer(CamelCaseSerializer):
    text = serializers.CharField()
    topic = TopicField()
    requires_support_message = serializers.BooleanField()

from typing import Any

from rest_framework import serializers

from boards.catalog import Board, get_board
from boards.die import DIE_FACE_COUNT
from common.fields import TextField
from common.serializers import CamelCaseSerializer
from conversation.types import Intent, NarratedMove, PathMove, RecentMessage
from journeys.fields import MAX_GUIDE_TEXT_LENGTH, MAX_USER_TEXT_LENGTH, IntentionField
from journeys.models import MessageRole, MoveOutcome
from readings.serializers import GuideRequestSerializer, validate_square_number

MAX_RECENT_MESSAGE_COUNT = 20
MAX_PATH_LENGTH = 500


class RecentMessageSerializer(CamelCaseSerializer):
    role = serializers.ChoiceField(MessageRole.choices)
    text = TextField(allow_blank=True, max_length=MAX_GUIDE_TEXT_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> RecentMessage:
        return RecentMessage(**attrs)


class PathMoveSerializer(CamelCaseSerializer):
    landed = serializers.IntegerField(min_value=0)
    jumped_to = serializers.IntegerField(min_value=1, required=False, allow_null=True)
    outcome = serializers.ChoiceField(MoveOutcome.choices)

    def validate(self, attrs: dict[str, Any]) -> PathMove:
        return PathMove(**attrs)


class NarratedMoveSerializer(PathMoveSerializer):
    seq = serializers.IntegerField(min_value=1)
    roll = serializers.IntegerField(min_value=1, max_value=DIE_FACE_COUNT)
    from_ = serializers.IntegerField(min_value=0)

    def validate(self, attrs: dict[str, Any]) -> NarratedMove:
        return NarratedMove(**attrs)


class ReplyRequestSerializer(GuideRequestSerializer):
    position = serializers.IntegerField(min_value=0)
    text = TextField(max_length=MAX_USER_TEXT_LENGTH, required=False)
    move = NarratedMoveSerializer(required=False)
    intention = IntentionField(required=False, allow_null=True)
    pending_intent = serializers.ChoiceField(
        choices=[Intent.FINISH.value], required=False, allow_null=True
    )
    recent_messages = serializers.ListSerializer[Any](
        child=RecentMessageSerializer(),
        max_length=MAX_RECENT_MESSAGE_COUNT,
        required=False,
        help_text="The latest messages, oldest first.",
    )
    path = serializers.ListSerializer[Any](
        child=PathMoveSerializer(),
        max_length=MAX_PATH_LENGTH,
        required=False,
        help_text="The latest moves, oldest first and including `move`, for the recap.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("text" in attrs) == ("move" in attrs):
            raise serializers.ValidationError({"text": "Exactly one of text and move is required."})
        board = get_board(attrs["board_id"])
        validate_square_number(board, "position", attrs["position"])
        if "move" in attrs:
            if not attrs.get("intention"):
                raise serializers.ValidationError({"intention": "Required together with move."})
            validate_move(board, "move", attrs["move"])
        for index, move in enumerate(attrs.get("path", ())):
            validate_move(board, f"path.{index}", move)
        return attrs


class ReplySerializer(CamelCaseSerializer):
    intent = serializers.ChoiceField(choices=[intent.value for intent in Intent])
    text = serializers.CharField()
    requires_support_message = serializers.BooleanField()


def validate_move(board: Board, field_path: str, move: PathMove) -> None:
    validate_square_number(board, f"{field_path}.landed", move.landed)
    is_failed_entry = move.outcome == MoveOutcome.NOT_ENTERED
    if move.outcome != MoveOutcome.CANCELLED and is_failed_entry != (move.landed == 0):
        message = f"landed={move.landed} is impossible with outcome={move.outcome}."
        raise serializers.ValidationError({f"{field_path}.landed": message})
    if move.jumped_to not in (None, board.jumps.get(move.landed)):
        message = f"Square {move.landed} has no jump to jumpedTo={move.jumped_to}."
        raise serializers.ValidationError({f"{field_path}.jumpedTo": message})

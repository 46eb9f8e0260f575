from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from boards.die import DIE_FACE_COUNT
from boards.fields import BoardIdField, LanguageField, TopicField
from common.fields import IdField, TextField, TimestampField
from common.serializers import CamelCaseSerializer
from journeys import models
from journeys.fields import MAX_GUIDE_TEXT_LENGTH, MAX_USER_TEXT_LENGTH, IntentionField
from journeys.services.upload import JourneyUpload
from journeys.validation import validate_moves, validate_unique_ids

MAX_BATCH_SIZE = 100
MAX_DELETED_MOVE_COUNT = 1000
MAX_SEQ = 100_000


class MoveSerializer(CamelCaseSerializer):
    id = IdField()
    seq = serializers.IntegerField(min_value=1, max_value=MAX_SEQ)
    roll = serializers.IntegerField(min_value=1, max_value=DIE_FACE_COUNT, allow_null=True)
    from_ = serializers.IntegerField(source="from_square", min_value=0)
    landed = serializers.IntegerField(min_value=0)
    jumped_to = serializers.IntegerField(min_value=1, allow_null=True, default=None)
    outcome = serializers.ChoiceField(models.MoveOutcome.choices)
    reading_text = TextField(allow_blank=True, default="", max_length=MAX_GUIDE_TEXT_LENGTH)
    requires_support_message = serializers.BooleanField(default=False)
    created_at = TimestampField()


class ChatMessageSerializer(CamelCaseSerializer):
    id = IdField()
    role = serializers.ChoiceField(models.MessageRole.choices)
    text = TextField(
        max_length=MAX_GUIDE_TEXT_LENGTH,
        help_text=f"At most {MAX_USER_TEXT_LENGTH} code points when role is `user`.",
    )
    via_voice = serializers.BooleanField(default=False)
    move_id = IdField(allow_null=True, default=None)
    created_at = TimestampField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["role"] == models.MessageRole.USER and len(attrs["text"]) > MAX_USER_TEXT_LENGTH:
            message = f"Must have at most {MAX_USER_TEXT_LENGTH} characters when role is user."
            raise ValidationError({"text": message})
        return attrs


class ReflectionSerializer(CamelCaseSerializer):
    id = IdField()
    journey_id = IdField()
    move_id = IdField(allow_null=True, default=None)
    text = TextField(max_length=MAX_USER_TEXT_LENGTH)
    updated_at = TimestampField()


class ReflectionUploadSerializer(ReflectionSerializer):
    base_updated_at = TimestampField(allow_null=True, default=None)


class BaseJourneySerializer(CamelCaseSerializer):
    board_id = BoardIdField()
    mode = serializers.ChoiceField(models.JourneyMode.choices)
    intention = IntentionField()
    intention_updated_at = TimestampField(allow_null=True, default=None)
    topic = TopicField(allow_null=True, default=None)
    status = serializers.ChoiceField(models.JourneyStatus.choices)
    language = LanguageField()
    started_at = TimestampField()
    ended_at = TimestampField(allow_null=True, default=None)


class JourneyUploadSerializer(BaseJourneySerializer):
    moves = serializers.ListSerializer[Any](child=MoveSerializer(), max_length=MAX_BATCH_SIZE)
    messages = serializers.ListSerializer[Any](
        child=ChatMessageSerializer(), max_length=MAX_BATCH_SIZE, default=list
    )
    deleted_move_ids = serializers.ListField(
        child=IdField(), max_length=MAX_DELETED_MOVE_COUNT, default=list
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_unique_ids("moves", attrs["moves"])
        validate_unique_ids("messages", attrs["messages"])
        validate_moves(attrs["moves"], attrs["board_id"], attrs["mode"])
        return attrs


class JourneyHeaderSerializer(BaseJourneySerializer):
    id = IdField()
    position = serializers.IntegerField()
    session_id = IdField(allow_null=True)


class JourneySerializer(JourneyHeaderSerializer):
    moves = MoveSerializer(many=True)
    reflections = ReflectionSerializer(many=True)
    messages = ChatMessageSerializer(many=True)
    deleted_move_ids = serializers.ListField(child=IdField())


class JourneyFeedPageSerializer(CamelCaseSerializer):
    journeys = JourneySerializer(many=True)
    deleted_journey_ids = serializers.ListField(child=IdField())
    cursor = TextField()
    has_more = serializers.BooleanField()


class PathIdSerializer(CamelCaseSerializer):
    id = IdField()


def parse_path_id(value: str) -> UUID:
    path_id: UUID = PathIdSerializer.parse_data({"id": value})["id"]
    return path_id


def parse_journey_upload(journey_id: UUID, body: Any) -> JourneyUpload:
    data = JourneyUploadSerializer.parse_data(body)
    moves = [models.Move(**move) for move in data.pop("moves")]
    messages = [models.ChatMessage(**message) for message in data.pop("messages")]
    deleted_move_ids = set(data.pop("deleted_move_ids"))
    return JourneyUpload(
        header=models.Journey(id=journey_id, **data),
        moves=sorted(moves, key=lambda move: move.seq),
        messages=messages,
        deleted_move_ids=deleted_move_ids,
    )

from typing import Any

from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH
from boards.fields import BoardIdField, TopicField
from common.fields import IdField, TextField
from common.serializers import CamelCaseSerializer
from journeys.fields import IntentionField
from multiplayer.codes import normalize_code
from multiplayer.models import SessionStatus

MAX_CODE_INPUT_LENGTH = 64


class CreatePayloadSerializer(CamelCaseSerializer):
    board_id = BoardIdField()
    name = TextField(max_length=MAX_DISPLAY_NAME_LENGTH)


class JoinPayloadSerializer(CamelCaseSerializer):
    code = TextField(max_length=MAX_CODE_INPUT_LENGTH)
    name = TextField(max_length=MAX_DISPLAY_NAME_LENGTH)

    def validate_code(self, code: str) -> str:
        return normalize_code(code)


class RejoinPayloadSerializer(CamelCaseSerializer):
    session_id = IdField(allow_null=True, default=None)


class ReadyPayloadSerializer(CamelCaseSerializer):
    ready = serializers.BooleanField()


class IntentionPayloadSerializer(CamelCaseSerializer):
    intention = IntentionField()
    topic = TopicField(allow_null=True, default=None)


class RemovePayloadSerializer(CamelCaseSerializer):
    user_id = IdField()


def parse_expected_seq(payload: Any) -> int:
    expected_seq = payload.get("expectedSeq") if isinstance(payload, dict) else None
    if type(expected_seq) is not int or expected_seq < 0:
        raise serializers.ValidationError({"expectedSeq": "Must be a non-negative integer."})
    return expected_seq


class SessionSummarySerializer(CamelCaseSerializer):
    id = IdField()
    code = serializers.CharField()
    board_id = BoardIdField()
    status = serializers.ChoiceField(SessionStatus.choices)


class CurrentSessionSerializer(CamelCaseSerializer):
    session = SessionSummarySerializer(allow_null=True)

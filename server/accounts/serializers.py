from rest_framework import serializers

from accounts.models import MAX_DISPLAY_NAME_LENGTH, Provider
from boards.fields import BoardIdField, LanguageField
from common.serializers import CamelCaseSerializer, IdField, TextField, TimestampField


class UserSerializer(CamelCaseSerializer):
    id = IdField()
    display_name = TextField(allow_blank=True, max_length=MAX_DISPLAY_NAME_LENGTH)
    language = LanguageField()
    default_board_id = BoardIdField()
    is_guest = serializers.BooleanField()
    email = TextField(allow_null=True)
    providers = serializers.ListField(child=serializers.ChoiceField(Provider.choices))
    merged_user_ids = serializers.ListField(child=IdField())
    created_at = TimestampField()


class SignInResponseSerializer(CamelCaseSerializer):
    token = TextField()
    user = UserSerializer()


class GuestSignInRequestSerializer(CamelCaseSerializer):
    language = LanguageField()

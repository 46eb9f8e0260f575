from typing import Any

from rest_framework import serializers

from accounts.fields import EmailAddressField, EmailCodeField
from accounts.models import MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, Provider
from boards.fields import BoardIdField, LanguageField
from common.fields import IdField, TextField, TimestampField
from common.serializers import CamelCaseSerializer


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


class EmailCodeRequestSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=MAX_EMAIL_LENGTH)
    language = LanguageField()


class EmailSignInRequestSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=MAX_EMAIL_LENGTH)
    code = EmailCodeField(help_text="Six digits. Spaces and hyphens are ignored.")


class ProviderSignInRequestSerializer(CamelCaseSerializer):
    provider = serializers.ChoiceField(Provider.choices)
    id_token = TextField(max_length=8192)
    nonce = TextField(max_length=256, help_text="Its SHA-256 hex digest is the nonce claim.")


class ProviderListSerializer(CamelCaseSerializer):
    providers = serializers.ListField(child=serializers.ChoiceField(Provider.choices))


class ProfileUpdateSerializer(CamelCaseSerializer):
    display_name = TextField(
        required=False, allow_blank=True, allow_null=True, max_length=MAX_DISPLAY_NAME_LENGTH
    )
    language = LanguageField(required=False)
    default_board_id = BoardIdField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "display_name" in attrs:
            attrs["display_name"] = attrs["display_name"] or ""
        return attrs

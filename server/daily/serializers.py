import datetime

from django.core.validators import MinValueValidator
from rest_framework import serializers

from common.fields import MIN_YEAR, IdField
from common.serializers import CamelCaseSerializer


class DailyRecordPathSerializer(CamelCaseSerializer):
    date = serializers.DateField(validators=[MinValueValidator(datetime.date(MIN_YEAR, 1, 1))])


class DailyRecordUploadSerializer(CamelCaseSerializer):
    journey_id = IdField(allow_null=True, default=None)


class DailyRecordSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    journey_id = IdField(allow_null=True)
    streak = serializers.IntegerField()


class DailyRecordListSerializer(CamelCaseSerializer):
    records = DailyRecordSerializer(many=True)

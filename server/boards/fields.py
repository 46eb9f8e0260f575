from typing import Any

from rest_framework import serializers

from boards.catalog import get_board_ids
from boards.languages import LANGUAGES
from boards.topics import TOPICS


class BoardIdField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=get_board_ids(), **kwargs)


class LanguageField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=LANGUAGES, **kwargs)


class TopicField(serializers.ChoiceField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=TOPICS, **kwargs)

from typing import Any

from common.fields import TextField
from journeys.models import MAX_INTENTION_LENGTH, MIN_INTENTION_LENGTH

MAX_USER_TEXT_LENGTH = 2000
MAX_GUIDE_TEXT_LENGTH = 8000


class IntentionField(TextField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=MIN_INTENTION_LENGTH, max_length=MAX_INTENTION_LENGTH, **kwargs)

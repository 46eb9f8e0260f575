import re
from collections.abc import Sequence
from functools import cache

from conversation.types import RecentMessage
from journeys.models import MessageRole

PLACEHOLDER = re.compile(r"\{\w+\}")


class ReplyHistory:
    """The guide's recent replies. The server keeps no conversation state of its own."""

    def __init__(self, messages: Sequence[RecentMessage]) -> None:
        self.replies = [message.text for message in messages if message.role == MessageRole.GUIDE]
        self.last_reply = self.replies[-1] if self.replies else ""
        self.text = "\n".join(self.replies)

    def find_last_use(self, template: str) -> int:
        """Return the offset of the latest use of `template` in `self.text`, or -1."""
        return self.text.rfind(get_longest_literal(template))

    def sort_by_last_use(self, templates: Sequence[str], seed: int) -> list[str]:
        """Return unused templates, rotated by `seed`, then the least recently used."""
        offset = seed % len(templates)
        return sorted([*templates[offset:], *templates[:offset]], key=self.find_last_use)


@cache
def get_longest_literal(template: str) -> str:
    literals: list[str] = PLACEHOLDER.split(template)
    return max(literals, key=len)

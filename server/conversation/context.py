import zlib
from collections.abc import Mapping, Sequence
from functools import cached_property
from itertools import product

from boards.catalog import get_board
from boards.texts import SquareText, get_square_texts
from conversation.dialogue import get_dialogue
from conversation.history import ReplyHistory
from conversation.types import ReplyRequest
from readings.classification import TextAnalysis
from readings.guide import get_guide
from readings.passages import get_passages

# Interchangeable wordings of one part of a reply, in order of preference.
Variants = Sequence[str]

PARAGRAPH_BREAK = "\n\n"


class ReplyContext:
    """The content and history that apply to one request, and the rendering of its reply."""

    def __init__(self, request: ReplyRequest) -> None:
        self.request = request
        self.board = get_board(request.board_id)
        self.squares = get_square_texts(request.board_id, request.language)
        self.guide = get_guide(request.language)
        self.dialogue = get_dialogue(request.language)
        self.history = ReplyHistory(request.recent_messages)
        self.position = request.move.position if request.move else request.position
        self._seed = request.move.seq if request.move else zlib.crc32(request.text.encode())
        self._values = {
            "entryRoll": self.board.entry_roll,
            "goal": self.board.goal_square,
            "intention": self.guide.shorten_quote(request.intention or ""),
            "number": self.position,
            "square": self.square.name if self.position else "",
        }

    @property
    def square(self) -> SquareText:
        return self.squares[self.position]

    @property
    def passages(self) -> Mapping[str, str]:
        return get_passages(self.board.id, self.request.language)[self.position]

    @cached_property
    def intention(self) -> TextAnalysis:
        return TextAnalysis(self.guide, self.request.intention or "")

    @cached_property
    def topic(self) -> str:
        return self.request.topic or self.intention.classify_topic()

    @cached_property
    def is_support_active(self) -> bool:
        """Whether topic passages and the language model are withheld."""
        return (
            self.guide.contains_support_message(self.history.text)
            or self.intention.requires_support_message
        )

    def render_variants(self, key: str, **values: object) -> Variants:
        return self.render_templates(self.dialogue.templates[key], **values)

    def render_templates(self, templates: Sequence[str], **values: object) -> Variants:
        all_values = self._values | values
        sorted_templates = self.history.sort_by_last_use(templates, self._seed)
        return [template.format_map(all_values) for template in sorted_templates]

    def compose_text(self, *parts: Variants) -> str:
        """Join one variant of each part, in the first combination that is not a recent reply."""
        for sentences in product(*parts):
            text = self._join_paragraphs(*sentences)
            if text not in self.history.replies:
                return text
        return self._join_paragraphs(*(variants[0] for variants in parts))

    def _join_paragraphs(self, *sentences: str) -> str:
        paragraphs = self.guide.join_sentences(*sentences).split(PARAGRAPH_BREAK)
        return PARAGRAPH_BREAK.join(paragraph.strip() for paragraph in paragraphs)

    def compose_from_keys(self, *keys: str) -> str:
        return self.compose_text(*map(self.render_variants, keys))

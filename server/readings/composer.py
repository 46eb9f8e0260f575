from collections.abc import Sequence
from dataclasses import dataclass

from boards.texts import get_square_texts
from readings.classification import TextAnalysis
from readings.guide import Guide, get_guide
from readings.language_model import READING_INSTRUCTION, generate_text
from readings.passages import get_passages


@dataclass(frozen=True)
class ReadingRequest:
    board_id: str
    square_number: int
    language: str
    intention: str
    topic: str | None = None
    seq: int = 1
    jumped_from: int | None = None
    visit_count: int = 1


@dataclass(frozen=True)
class Reading:
    text: str
    topic: str
    requires_support_message: bool


def compose_reading(request: ReadingRequest) -> Reading:
    guide = get_guide(request.language)
    intention = TextAnalysis(guide, request.intention)
    topic = request.topic or intention.classify_topic()
    if intention.requires_support_message:
        message = select_variant(guide.support_messages, request.seq)
        return Reading(message, topic, requires_support_message=True)

    opening = select_variant(guide.reading_templates["openings"], request.seq)
    draft = guide.join_sentences(
        opening.format(intention=guide.shorten_quote(request.intention)),
        get_passages(request.board_id, request.language)[request.square_number][topic],
        describe_arrival(guide, request),
    )
    text = generate_text(
        READING_INSTRUCTION,
        draft=draft,
        language=request.language,
        intention=request.intention,
        square=get_square_texts(request.board_id, request.language)[request.square_number],
    )
    return Reading(text, topic, requires_support_message=False)


def describe_arrival(guide: Guide, request: ReadingRequest) -> str:
    """Return the sentence on a jump or a repeat visit, or "" if neither applies."""
    if request.jumped_from is not None:
        key = "arrow" if request.jumped_from < request.square_number else "snake"
        source = get_square_texts(request.board_id, request.language)[request.jumped_from]
        return select_variant(guide.reading_templates[key], request.seq).format(source=source.name)
    if request.visit_count > 1:
        return select_variant(guide.reading_templates["repeatVisit"], request.seq)
    return ""


def select_variant(variants: Sequence[str], seq: int) -> str:
    return variants[(seq - 1) % len(variants)]

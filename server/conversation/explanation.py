"""Divides a square's text between its narration and later replies."""

from itertools import accumulate

from boards.topics import TOPICS
from conversation.context import ReplyContext, Variants
from readings.classification import DEFAULT_TOPIC
from readings.excerpts import split_sentences

MIN_LEAD_FRACTION = 0.25


def split_meaning(context: ReplyContext) -> tuple[str, str]:
    """Return the lead of the square's meaning and the remainder, split between sentences."""
    sentences = split_sentences(context.square.meaning)
    min_length = len(context.square.meaning) * MIN_LEAD_FRACTION
    lead_count = 1 + sum(length < min_length for length in accumulate(map(len, sentences)))
    join_sentences = context.guide.join_sentences
    return join_sentences(*sentences[:lead_count]), join_sentences(*sentences[lead_count:])


def list_unused_topics(context: ReplyContext) -> list[str]:
    """Return the topics whose passage is in no recent reply, the default topic first."""
    if context.is_support_active:
        return []
    return [
        topic
        for topic in sorted(TOPICS, key=lambda topic: topic != DEFAULT_TOPIC)
        if topic != context.topic and context.passages[topic] not in context.history.text
    ]


def explain_square(context: ReplyContext) -> str:
    if not context.position:
        prompt_key = "supportFollowUps" if context.is_support_active else "entryPrompts"
        return context.compose_from_keys("positionOutside", prompt_key)
    return context.compose_text(*render_unused_text(context))


def render_unused_text(context: ReplyContext) -> list[Variants]:
    """Return the next part of the square's text that is not in the recent replies."""
    _, remainder = split_meaning(context)
    if remainder not in context.history.text:
        return [context.render_variants("explanationLead"), [remainder]]
    if topics := list_unused_topics(context):
        return [context.render_variants(f"otherTopic.{topics[0]}"), [context.passages[topics[0]]]]
    return [context.render_variants("explanationExhausted"), context.render_variants("followUps")]

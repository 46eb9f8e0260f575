"""Divides a square's text between its narration and later replies."""

from itertools import accumulate

from boards.topics import TOPICS
from conversation.context import ReplyContext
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
    """Return the topics whose passage the player has not heard, the default topic first."""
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
    _, remainder = split_meaning(context)
    if remainder not in context.history.text:
        return context.compose_text(context.render_variants("explanationLead"), [remainder])
    if topics := list_unused_topics(context):
        lead = context.render_variants(f"otherTopic.{topics[0]}")
        return context.compose_text(lead, [context.passages[topics[0]]])
    return context.compose_from_keys("explanationExhausted", "followUps")

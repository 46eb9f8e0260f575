"""Answers a reflection with a response to its kind and a follow-up from the current square."""

from conversation.classification import DEFAULT_KIND, THANKS_KIND, classify_reflection
from conversation.context import ReplyContext, Variants
from conversation.dialogue import ReflectionKind
from conversation.explanation import list_unused_topics
from readings.classification import DEFAULT_TOPIC, TextAnalysis
from readings.excerpts import split_sentences
from readings.language_model import REFLECTION_INSTRUCTION, generate_text

FULL_STOPS = ".\N{DEVANAGARI DANDA}\N{IDEOGRAPHIC FULL STOP}"
# After sadness, anger, disagreement, relief or an insight, a further passage reads as a lecture.
KINDS_WITH_PASSAGE = frozenset({"question", "uncertainty", "fear", DEFAULT_KIND})


def answer_reflection(context: ReplyContext, reflection: TextAnalysis) -> str:
    if requires_support_follow_up(context):
        return context.compose_from_keys("supportAcknowledgement", "supportFollowUps")

    kind = classify_reflection(context.dialogue, reflection.normalized_text)
    draft = context.compose_text(
        context.render_templates(kind.replies, words=select_quote(context, kind, reflection.text)),
        *render_follow_up(context, kind, reflection),
    )
    if context.is_support_active:
        return draft
    return generate_text(
        REFLECTION_INSTRUCTION,
        draft=draft,
        language=context.request.language,
        intention=context.intention.text,
        reflection=reflection.text,
        square=context.square if context.position else None,
    )


def requires_support_follow_up(context: ReplyContext) -> bool:
    """Whether the intention requires support, or a message did and no move has followed it."""
    find_last_use = context.history.find_last_use
    support_offset = max(map(find_last_use, context.guide.support_messages))
    move_offset = max(map(find_last_use, context.dialogue.templates["rolled"]))
    return support_offset > move_offset or context.intention.requires_support_message


def select_quote(context: ReplyContext, kind: ReflectionKind, text: str) -> str:
    """Return the first sentence that has a phrase of `kind`, or else the longest sentence."""
    sentences = split_sentences(text)
    quote = max(sentences, key=len)
    if kind.name != DEFAULT_KIND and len(sentences) > 1:
        normalize_text = context.guide.matcher.normalize_text
        matches = (item for item in sentences if kind.phrases.has_match(normalize_text(item)))
        quote = next(matches, quote)
    return context.guide.shorten_quote(quote.rstrip(FULL_STOPS) or quote)


def render_follow_up(
    context: ReplyContext, kind: ReflectionKind, reflection: TextAnalysis
) -> list[Variants]:
    if kind.name == THANKS_KIND:
        return [context.render_variants("rollInvitation")]
    if not context.position:
        return [context.render_variants("entryPrompts")]

    if kind.name in KINDS_WITH_PASSAGE and (unused_topics := list_unused_topics(context)):
        for topic in (reflection.classify_topic(), DEFAULT_TOPIC):
            if topic in unused_topics:
                key = "reflectionLead" if topic == DEFAULT_TOPIC else f"otherTopic.{topic}"
                return [context.render_variants(key), [context.passages[topic]]]

    unused_follow_ups = [
        item for item in kind.follow_ups if context.history.find_last_use(item) < 0
    ]
    return [context.render_templates(unused_follow_ups or context.dialogue.templates["followUps"])]

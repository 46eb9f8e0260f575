"""Interprets a request and selects the reply. Nothing here rolls or changes a journey."""

from conversation.classification import (
    THANKS_KIND,
    classify_command,
    classify_reflection,
    match_whole_command,
)
from conversation.context import ReplyContext
from conversation.dialogue import ACKNOWLEDGE_COMMAND, GREET_COMMAND
from conversation.explanation import explain_square
from conversation.narration import narrate_move
from conversation.recap import render_recap
from conversation.reflection import answer_reflection
from conversation.types import Intent, Reply, ReplyRequest
from journeys.models import MAX_INTENTION_LENGTH, MIN_INTENTION_LENGTH
from readings.classification import TextAnalysis

TEMPLATE_KEYS_BY_COMMAND: dict[str, tuple[str, ...]] = {
    Intent.ROLL: ("rollAccepted", "rolling"),
    Intent.HELP: ("help", "rollInvitation"),
    Intent.PAUSE: ("pause", "resumeInvitation"),
    Intent.FINISH: ("finishQuestion", "finishHint"),
    Intent.CANCEL: ("finishCancelled", "rollInvitation"),
    GREET_COMMAND: ("greeting", "rollInvitation"),
}


def compose_reply(request: ReplyRequest) -> Reply:
    context = ReplyContext(request)
    if request.move:
        intent, text = Intent.ROLL, narrate_move(context, request.move)
    else:
        message = TextAnalysis(context.guide, request.text)
        answer = answer_message if request.intention else answer_opening_message
        intent, text = answer(context, message)
    return Reply(intent, text, context.guide.contains_support_message(text))


def answer_opening_message(context: ReplyContext, message: TextAnalysis) -> tuple[Intent, str]:
    # Confirmation phrases are included so that "not yet" does not become the intention.
    command = match_whole_command(context.dialogue, message.text, has_pending_intent=True)
    is_intention = not command and MIN_INTENTION_LENGTH <= len(message.text) <= MAX_INTENTION_LENGTH
    intent = Intent.SET_INTENTION if is_intention else Intent.HELP
    if message.requires_support_message:
        return intent, compose_support_message(context)
    if is_intention:
        quote = context.guide.shorten_quote(message.text)
        variants = context.render_variants("intentionAccepted", intention=quote)
        return intent, context.compose_text(variants)
    if len(message.text) > MAX_INTENTION_LENGTH:
        return intent, context.compose_from_keys("intentionTooLong", "intentionRequest")
    lead_key = "greeting" if command == GREET_COMMAND else "intentionMissing"
    return intent, context.compose_from_keys(lead_key, "intentionRequest")


def answer_message(context: ReplyContext, message: TextAnalysis) -> tuple[Intent, str]:
    # Checked first: "I want to end it" also matches the confirmation of a finish.
    if message.requires_support_message:
        return Intent.REFLECT, compose_support_message(context)
    command = classify_command(
        context.dialogue, message.text, has_pending_intent=bool(context.request.pending_intent)
    )
    if command is None:
        return Intent.REFLECT, answer_reflection(context, message)
    if command == ACKNOWLEDGE_COMMAND:
        return Intent.HELP, answer_acknowledgement(context, message)
    intent = Intent.HELP if command == GREET_COMMAND else Intent(command)
    return intent, answer_command(context, command)


def answer_command(context: ReplyContext, command: str) -> str:
    match command:
        case Intent.EXPLAIN:
            return explain_square(context)
        case Intent.REPEAT:
            return context.history.last_reply or describe_position(context)
        case Intent.GET_POSITION:
            return describe_position(context)
        case Intent.CONFIRM:
            return context.compose_text(*render_recap(context))
        case _:
            return context.compose_from_keys(*TEMPLATE_KEYS_BY_COMMAND[command])


def answer_acknowledgement(context: ReplyContext, message: TextAnalysis) -> str:
    kind = classify_reflection(context.dialogue, message.normalized_text)
    if kind.name != THANKS_KIND:
        return context.compose_from_keys("acknowledgement", "rollInvitation")
    invitation = context.render_variants("rollInvitation")
    return context.compose_text(context.render_templates(kind.replies), invitation)


def describe_position(context: ReplyContext) -> str:
    key = "position" if context.position else "positionOutside"
    return context.compose_from_keys(key, "rollInvitation")


def compose_support_message(context: ReplyContext) -> str:
    return context.compose_text(context.render_templates(context.guide.support_messages))

"""Narrates a move. The text is spoken aloud, so it relies on nothing that is on screen."""

from collections.abc import Iterator

from boards.die import EXTRA_ROLL_VALUE
from conversation.context import PARAGRAPH_BREAK, ReplyContext, Variants
from conversation.explanation import render_unused_text, split_meaning
from conversation.recap import render_recap
from conversation.types import NarratedMove
from journeys.models import MoveOutcome


def narrate_move(context: ReplyContext, move: NarratedMove) -> str:
    parts = [context.render_variants("rolled", roll=move.roll), *render_outcome(context, move)]
    is_turn_over = (
        move.outcome == MoveOutcome.CANCELLED or move.position == context.board.goal_square
    )
    if move.roll == EXTRA_ROLL_VALUE and not is_turn_over:
        parts.append(context.render_variants("extraRoll"))
    if context.intention.requires_support_message:
        parts.append(context.render_templates(context.guide.support_messages))
    return context.compose_text(*parts)


def render_outcome(context: ReplyContext, move: NarratedMove) -> Iterator[Variants]:
    if not move.position:
        is_cancelled = move.outcome == MoveOutcome.CANCELLED
        yield context.render_variants("cancelledEntry" if is_cancelled else "notEntered")
        # Entry prompts ("Which answer are you hoping for?") are unsafe for such a question.
        if not context.is_support_active:
            yield context.render_variants("entryPrompts")
    elif move.outcome in (MoveOutcome.CANCELLED, MoveOutcome.OVERSHOOT):
        distance = context.board.goal_square - move.position
        yield context.render_variants(move.outcome, distance=distance)
        yield context.render_variants("followUps")
    else:
        yield render_arrival(context, move)
        is_goal = move.position == context.board.goal_square
        yield from render_goal(context) if is_goal else render_square(context)


def render_arrival(context: ReplyContext, move: NarratedMove) -> Variants:
    if move.jumped_to is None:
        return context.render_variants(
            "entered" if move.outcome == MoveOutcome.ENTERED else "moved"
        )
    return context.render_variants(
        "arrow" if move.jumped_to > move.landed else "snake",
        source=context.squares[move.landed].name,
        sourceNumber=move.landed,
    )


def render_square(context: ReplyContext) -> Iterator[Variants]:
    if context.request.visit_count > 1:
        yield context.render_variants("repeatVisit")
    elif context.position > context.board.goal_square:
        yield context.render_variants("pastGoal")
    lead, _ = split_meaning(context)
    yield [PARAGRAPH_BREAK]
    if lead in context.history.text:
        yield from render_unused_text(context)
        return
    yield [lead]
    yield from render_passage(context, "passageLead")
    yield [PARAGRAPH_BREAK]
    yield context.render_variants("questionLead")
    yield [context.square.question]


def render_goal(context: ReplyContext) -> Iterator[Variants]:
    yield context.render_variants("goal")
    yield [PARAGRAPH_BREAK]
    # The whole meaning, because no `explain` request can follow the last move.
    yield [context.square.meaning]
    yield from render_passage(context, "goalPassageLead")
    yield [PARAGRAPH_BREAK]
    yield from render_recap(context)


def render_passage(context: ReplyContext, lead_key: str) -> Iterator[Variants]:
    if not context.is_support_active:
        yield [PARAGRAPH_BREAK]
        yield context.render_variants(lead_key)
        yield [context.passages[context.topic]]

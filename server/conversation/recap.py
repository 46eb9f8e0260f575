from collections import Counter
from collections.abc import Iterator, Sequence

from conversation.context import ReplyContext, Variants
from conversation.types import PathMove
from journeys.models import MoveOutcome


def render_recap(context: ReplyContext) -> Iterator[Variants]:
    yield context.render_variants("recapIntention")
    if context.position:
        yield from render_path(context, remove_cancelled_moves(context.request.path))
        yield context.render_variants("recapPosition")
        yield [context.square.question]
    else:
        yield context.render_variants("recapOutside")
    yield context.render_variants("farewell")


def remove_cancelled_moves(path: Sequence[PathMove]) -> list[PathMove]:
    """Drop each third six together with the two moves that it undoes."""
    moves: list[PathMove] = []
    for move in path:
        if move.outcome == MoveOutcome.CANCELLED:
            del moves[-2:]
        else:
            moves.append(move)
    return moves


def render_path(context: ReplyContext, path: Sequence[PathMove]) -> Iterator[Variants]:
    moves = [move for move in path if move.outcome in (MoveOutcome.ENTERED, MoveOutcome.MOVED)]
    if not moves:
        return
    if moves[0].outcome == MoveOutcome.ENTERED:
        yield render_move(context, "recapEntry", moves[0])

    moves_by_jump = sorted(moves, key=lambda move: move.position - move.landed)
    lowest, highest = moves_by_jump[0], moves_by_jump[-1]
    if lowest.position < lowest.landed:
        yield render_move(context, "recapSnake", lowest)
    if highest.position > highest.landed:
        yield render_move(context, "recapArrow", highest)

    [(position, visit_count)] = Counter(move.position for move in moves).most_common(1)
    if visit_count > 1:
        yield context.render_variants("recapRepeatVisit", square=context.squares[position].name)


def render_move(context: ReplyContext, key: str, move: PathMove) -> Variants:
    source, target = context.squares[move.landed], context.squares[move.position]
    return context.render_variants(key, source=source.name, square=target.name)

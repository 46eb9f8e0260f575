"""One roll of the die. src/game/applyRoll.js is the app's version; both run rollVectors.json."""

import secrets
from dataclasses import dataclass

from boards.catalog import Board
from boards.die import DIE_FACE_COUNT, EXTRA_ROLL_VALUE
from journeys.models import MoveOutcome

CANCELLING_SIX_COUNT = 3


@dataclass(frozen=True)
class GameState:
    position: int = 0
    six_count: int = 0
    position_before_sixes: int = 0


@dataclass(frozen=True)
class RollResult:
    outcome: MoveOutcome
    landed: int
    jumped_to: int | None = None


def roll_die() -> int:
    return secrets.randbelow(DIE_FACE_COUNT) + 1


def apply_roll(board: Board, state: GameState, roll: int) -> tuple[GameState, RollResult]:
    if not 1 <= roll <= DIE_FACE_COUNT:
        raise ValueError(f"roll={roll} is not between 1 and {DIE_FACE_COUNT}")
    if state.position == board.goal_square:
        raise ValueError(f"position={state.position} is the goal square and accepts no roll")

    result = resolve_roll(board, state, roll)
    position = result.landed if result.jumped_to is None else result.jumped_to
    if roll != EXTRA_ROLL_VALUE or result.outcome == MoveOutcome.CANCELLED:
        return GameState(position), result
    position_before_sixes = state.position_before_sixes if state.six_count else state.position
    return GameState(position, state.six_count + 1, position_before_sixes), result


def resolve_roll(board: Board, state: GameState, roll: int) -> RollResult:
    if roll == EXTRA_ROLL_VALUE and state.six_count + 1 == CANCELLING_SIX_COUNT:
        return RollResult(MoveOutcome.CANCELLED, state.position_before_sixes)
    if state.position == 0:
        if roll == board.entry_roll:
            return RollResult(MoveOutcome.ENTERED, board.entry_square)
        return RollResult(MoveOutcome.NOT_ENTERED, 0)
    if board.exact_finish and state.position + roll > board.goal_square:
        return RollResult(MoveOutcome.OVERSHOOT, state.position)
    landed = min(state.position + roll, board.square_count)
    return RollResult(MoveOutcome.MOVED, landed, board.jumps.get(landed))

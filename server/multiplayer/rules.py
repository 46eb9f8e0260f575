"""One roll of the die. src/game/applyRoll.js is the app's version; both run rollVectors.json."""

import secrets
from dataclasses import dataclass

from boards.catalog import Board
from journeys.models import MoveOutcome

DIE_FACE_COUNT = 6
EXTRA_ROLL_VALUE = 6
CANCELLING_SIX_COUNT = 3


@dataclass(frozen=True)
class GameState:
    position: int = 0
    six_count: int = 0
    position_before_sixes: int = 0


@dataclass(frozen=True)
class Landing:
    outcome: MoveOutcome
    landed: int
    jumped_to: int | None = None


def roll_die() -> int:
    return secrets.randbelow(DIE_FACE_COUNT) + 1


def apply_roll(board: Board, state: GameState, roll: int) -> tuple[GameState, Landing]:
    if not 1 <= roll <= DIE_FACE_COUNT:
        raise ValueError(f"roll={roll} is not between 1 and {DIE_FACE_COUNT}")
    if state.position == board.goal_square:
        raise ValueError(f"position={state.position} is the goal square and accepts no roll")

    landing = resolve_landing(board, state, roll)
    position = landing.landed if landing.jumped_to is None else landing.jumped_to
    if roll != EXTRA_ROLL_VALUE or landing.outcome == MoveOutcome.CANCELLED:
        return GameState(position), landing
    position_before_sixes = state.position_before_sixes if state.six_count else state.position
    return GameState(position, state.six_count + 1, position_before_sixes), landing


def resolve_landing(board: Board, state: GameState, roll: int) -> Landing:
    if roll == EXTRA_ROLL_VALUE and state.six_count + 1 == CANCELLING_SIX_COUNT:
        return Landing(MoveOutcome.CANCELLED, state.position_before_sixes)
    if state.position == 0:
        if roll == board.entry_roll:
            return Landing(MoveOutcome.ENTERED, board.entry_square)
        return Landing(MoveOutcome.NOT_ENTERED, 0)
    if board.exact_finish and state.position + roll > board.goal_square:
        return Landing(MoveOutcome.OVERSHOOT, state.position)
    landed = min(state.position + roll, board.square_count)
    return Landing(MoveOutcome.MOVED, landed, board.jumps.get(landed))

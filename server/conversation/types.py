from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto


class Intent(StrEnum):
    SET_INTENTION = auto()
    ROLL = auto()
    EXPLAIN = auto()
    REPEAT = auto()
    GET_POSITION = auto()
    REFLECT = auto()
    HELP = auto()
    PAUSE = auto()
    FINISH = auto()
    CONFIRM = auto()
    CANCEL = auto()


@dataclass(frozen=True, kw_only=True)
class PathMove:
    landed: int
    outcome: str
    jumped_to: int | None = None

    @property
    def position(self) -> int:
        return self.landed if self.jumped_to is None else self.jumped_to


@dataclass(frozen=True, kw_only=True)
class NarratedMove(PathMove):
    seq: int
    roll: int
    from_: int


@dataclass(frozen=True)
class RecentMessage:
    role: str
    text: str


@dataclass(frozen=True)
class ReplyRequest:
    board_id: str
    language: str
    position: int
    text: str = ""
    move: NarratedMove | None = None
    intention: str | None = None
    topic: str | None = None
    visit_count: int = 1
    pending_intent: str | None = None
    recent_messages: Sequence[RecentMessage] = ()
    path: Sequence[PathMove] = ()


@dataclass(frozen=True)
class Reply:
    intent: Intent
    text: str
    requires_support_message: bool

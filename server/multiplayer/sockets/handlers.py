"""One synchronous handler per client event: it validates the payload and calls a service."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from rest_framework.exceptions import APIException, ValidationError

from common.error_handlers import build_error_body, convert_exception
from common.errors import ServerError
from multiplayer import serializers
from multiplayer.effects import Effect
from multiplayer.errors import EventError
from multiplayer.services import departure, ending, joining, lobby, turns

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    sid: str


def handle_create(caller: Caller, payload: Any) -> list[Effect]:
    data = serializers.CreatePayloadSerializer.parse_data(payload)
    return joining.create_session(caller.user_id, caller.sid, **data)


def handle_join(caller: Caller, payload: Any) -> list[Effect]:
    if session_id := serializers.RejoinPayloadSerializer.parse_data(payload)["session_id"]:
        return joining.rejoin_session(caller.user_id, caller.sid, session_id)
    data = serializers.JoinPayloadSerializer.parse_data(payload)
    return joining.join_session(caller.user_id, caller.sid, **data)


def handle_ready(caller: Caller, payload: Any) -> list[Effect]:
    ready = serializers.ReadyPayloadSerializer.parse_data(payload)["ready"]
    data = serializers.IntentionPayloadSerializer.parse_data(payload) if ready else {}
    return lobby.set_ready(caller.user_id, ready, **data)


def handle_remove(caller: Caller, payload: Any) -> list[Effect]:
    data = serializers.RemovePayloadSerializer.parse_data(payload)
    return lobby.remove_player(caller.user_id, data["user_id"])


def handle_skip(caller: Caller, payload: Any) -> list[Effect]:
    return turns.skip_turn(caller.user_id, serializers.parse_expected_seq(payload))


# The gateway passes `turn:roll` to RollBatcher instead.
HANDLERS: dict[str, Callable[[Caller, Any], list[Effect]]] = {
    "session:create": handle_create,
    "session:join": handle_join,
    "session:ready": handle_ready,
    "session:remove": handle_remove,
    "session:start": lambda caller, _: lobby.start_session(caller.user_id),
    "session:leave": lambda caller, _: departure.leave_session(caller.user_id),
    "session:end": lambda caller, _: ending.end_session(caller.user_id),
    "turn:skip": handle_skip,
}


def dispatch_event(caller: Caller, event: str, payload: Any) -> list[Effect]:
    if event not in HANDLERS:
        raise ValidationError("The event name is unknown.")
    return HANDLERS[event](caller, payload)


def report_error(error: Exception) -> str:
    """Log `error` if it is unexpected, and return the code that the client receives."""
    if isinstance(error, EventError):
        return error.code
    if isinstance(error, ValidationError):
        return "invalid_payload"
    if isinstance(api_error := convert_exception(error), APIException):
        return str(build_error_body(api_error)["code"])
    logger.error("A socket handler failed.", exc_info=error)
    return ServerError.default_code

"""Socket operations that a service returns and its caller applies after the commit.

`call_server` takes a socketio.Server or AsyncServer; with the latter, await its result.
"""

from dataclasses import dataclass
from typing import Any


@dataclass(frozen=True)
class Emit:
    event: str
    payload: Any
    # A room or a socket id.
    recipient: str

    def call_server(self, server: Any) -> Any:
        return server.emit(self.event, self.payload, to=self.recipient)


@dataclass(frozen=True)
class EnterRoom:
    sid: str
    room: str

    def call_server(self, server: Any) -> Any:
        return server.enter_room(self.sid, self.room)


@dataclass(frozen=True)
class LeaveRoom:
    sid: str
    room: str

    def call_server(self, server: Any) -> Any:
        return server.leave_room(self.sid, self.room)


@dataclass(frozen=True)
class Disconnect:
    sid: str

    def call_server(self, server: Any) -> Any:
        return server.disconnect(self.sid)


Effect = Emit | EnterRoom | LeaveRoom | Disconnect

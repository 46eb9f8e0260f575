"""Connects the sockets of one worker process to the synchronous handlers."""

import logging
from typing import Any

import socketio
from rest_framework.exceptions import NotAuthenticated

from multiplayer.effects import Effect
from multiplayer.serializers import parse_expected_seq
from multiplayer.services import leases
from multiplayer.sockets.executor import run_in_thread
from multiplayer.sockets.handlers import Caller, dispatch_event, report_error
from multiplayer.sockets.roll_batcher import RollBatcher

logger = logging.getLogger(__name__)


class SocketGateway(socketio.AsyncNamespace):  # type: ignore[misc]  # socketio has no type hints.
    def __init__(self) -> None:
        super().__init__("/")
        self.callers: dict[str, Caller] = {}
        self.roll_batcher = RollBatcher()

    async def trigger_event(self, event: Any, sid: str, *arguments: Any) -> Any:
        # The socket's state selects the handler, because a client can name an event "disconnect".
        if sid in self.callers and self.server.manager.is_connected(sid, self.namespace):
            return await self.handle_client_event(str(event), sid, *arguments[:1])
        return await super().trigger_event(event, sid, *arguments)

    async def on_connect(self, sid: str, environ: dict[str, Any], auth: Any) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise socketio.exceptions.ConnectionRefusedError(NotAuthenticated.default_code)
        try:
            user_id = await run_in_thread(leases.open_lease, sid, token)
        except Exception as error:
            raise socketio.exceptions.ConnectionRefusedError(report_error(error)) from error
        self.callers[sid] = Caller(user_id, sid)

    async def on_disconnect(self, sid: str, reason: str) -> None:
        self.callers.pop(sid, None)
        try:
            await self.apply_effects(await run_in_thread(leases.release_lease, sid))
        except Exception:
            # The library frees the socket only if this handler returns. The lease will expire.
            logger.exception("Releasing the lease of sid=%s failed.", sid)

    async def handle_client_event(
        self, event: str, sid: str, payload: Any = None
    ) -> dict[str, Any]:
        """Run the handler of `event`, which commits, then broadcast. Return the acknowledgement."""
        try:
            effects = await self.run_handler(self.callers[sid], event, payload)
        except Exception as error:
            code = report_error(error)
            await self.server.emit("error", code, to=sid, ignore_queue=True)
            return {"ok": False, "code": code}
        await self.apply_effects(effects)
        return {"ok": True}

    async def run_handler(self, caller: Caller, event: str, payload: Any) -> list[Effect]:
        if event == "turn:roll":
            return await self.roll_batcher.submit_roll(caller.user_id, parse_expected_seq(payload))
        return await run_in_thread(dispatch_event, caller, event, payload)

    async def apply_effects(self, effects: list[Effect]) -> None:
        for effect in effects:
            await effect.call_server(self.server)

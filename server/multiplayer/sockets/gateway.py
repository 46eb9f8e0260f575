"""Connects the sockets of one worker process to the synchronous handlers."""

import asyncio
import logging
from typing import Any

import socketio
from rest_framework.exceptions import NotAuthenticated

from multiplayer.effects import Effect
from multiplayer.serializers import parse_expected_seq
from multiplayer.services import leases, presence
from multiplayer.sockets.executor import run_in_thread
from multiplayer.sockets.handlers import Caller, dispatch_event, report_error
from multiplayer.sockets.roll_batcher import RollBatcher

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL_SECONDS = 5


class SocketGateway:
    def __init__(self, server: socketio.AsyncServer) -> None:
        self.server = server
        self.callers: dict[str, Caller] = {}
        self.roll_batcher = RollBatcher()
        server.on("connect", self.handle_connect)
        server.on("disconnect", self.handle_disconnect)
        server.on("*", self.handle_event)

    async def handle_connect(self, sid: str, environ: dict[str, Any], auth: Any = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise socketio.exceptions.ConnectionRefusedError(NotAuthenticated.default_code)
        try:
            user_id = await run_in_thread(leases.open_lease, sid, token)
        except Exception as error:
            raise socketio.exceptions.ConnectionRefusedError(report_error(error)) from error
        self.callers[sid] = Caller(user_id, sid)

    async def handle_disconnect(self, sid: str, reason: str) -> None:
        # The library also routes a client event named "disconnect" here.
        if self.server.manager.is_connected(sid, "/"):
            return
        self.callers.pop(sid, None)
        try:
            await self.apply_effects(await run_in_thread(leases.release_lease, sid))
        except Exception:
            # The library frees the socket only if this handler returns. The lease will expire.
            logger.exception("Releasing the lease of sid=%s failed.", sid)

    async def handle_event(
        self, event: str, sid: str, payload: Any = None, *extra_arguments: Any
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
            await effect.apply(self.server)

    def start_maintenance(self) -> None:
        self.maintenance_task = asyncio.create_task(self.repeat_maintenance())

    def stop_maintenance(self) -> None:
        self.maintenance_task.cancel()

    async def repeat_maintenance(self) -> None:
        while True:
            try:
                await self.run_maintenance()
            except Exception:
                logger.exception("Socket maintenance failed.")
            await asyncio.sleep(MAINTENANCE_INTERVAL_SECONDS)

    async def run_maintenance(self) -> None:
        """Renew this worker's leases, then apply the timeouts of every worker's sessions."""
        sids = list(self.callers)
        await run_in_thread(leases.renew_leases, sids)
        await self.apply_effects(await run_in_thread(leases.close_revoked_sockets, sids))
        for session_id in await run_in_thread(presence.find_outdated_session_ids):
            await self.apply_effects(await run_in_thread(presence.refresh_presence, session_id))

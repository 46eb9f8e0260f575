"""The periodic task of each worker process that keeps leases and presence current."""

import asyncio
import logging

from multiplayer.services import leases, presence
from multiplayer.sockets.executor import run_in_thread
from multiplayer.sockets.gateway import SocketGateway

logger = logging.getLogger(__name__)

MAINTENANCE_INTERVAL_SECONDS = 5


class MaintenanceLoop:
    def __init__(self, gateway: SocketGateway) -> None:
        self.gateway = gateway

    def start_task(self) -> None:
        self.task = asyncio.create_task(self.repeat_maintenance())

    def cancel_task(self) -> None:
        self.task.cancel()

    async def repeat_maintenance(self) -> None:
        while True:
            try:
                await run_maintenance(self.gateway)
            except Exception:
                logger.exception("Socket maintenance failed.")
            await asyncio.sleep(MAINTENANCE_INTERVAL_SECONDS)


async def run_maintenance(gateway: SocketGateway) -> None:
    """Renew this worker's leases, then apply the timeouts of every worker's sessions."""
    sids = list(gateway.callers)
    await run_in_thread(leases.renew_leases, sids)
    await gateway.apply_effects(await run_in_thread(leases.close_revoked_sockets, sids))
    for session_id in await run_in_thread(presence.find_outdated_session_ids):
        await gateway.apply_effects(await run_in_thread(presence.refresh_presence, session_id))

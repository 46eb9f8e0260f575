from typing import Any

import socketio
from django.conf import settings

from common.asgi import Application
from multiplayer.publishing import get_channel_name, get_redis_options
from multiplayer.sockets.gateway import SocketGateway
from multiplayer.sockets.maintenance import MaintenanceLoop

# A phone that loses its network sends no close frame. It is disconnected after the sum of these.
PING_INTERVAL_SECONDS = 10
PING_TIMEOUT_SECONDS = 15
MAX_MESSAGE_SIZE = 64 * 1024


def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
    # React Native sends the API's own origin.
    own_origins = [f"{scheme}://{environ.get('HTTP_HOST')}" for scheme in ("http", "https")]
    allowed_origins = [*own_origins, *settings.CORS_ALLOWED_ORIGINS]
    return settings.CORS_ALLOW_ALL_ORIGINS or origin in allowed_origins


def create_application(http_application: Application) -> socketio.ASGIApp:
    """Serve Socket.IO at /socket.io/, and pass every other request to `http_application`."""
    server = socketio.AsyncServer(
        async_mode="asgi",
        client_manager=socketio.AsyncRedisManager(
            settings.REDIS_URL, channel=get_channel_name(), redis_options=get_redis_options()
        ),
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # Handles each socket's events in order, so one socket occupies at most one thread.
        async_handlers=False,
        cors_allowed_origins=is_origin_allowed,
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
        max_http_buffer_size=MAX_MESSAGE_SIZE,
    )
    gateway = SocketGateway()
    server.register_namespace(gateway)
    maintenance_loop = MaintenanceLoop(gateway)
    return socketio.ASGIApp(
        server,
        http_application,
        on_startup=maintenance_loop.start_task,
        on_shutdown=maintenance_loop.cancel_task,
    )

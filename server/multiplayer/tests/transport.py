"""Real uvicorn workers on loopback, and Socket.IO clients for them."""

import asyncio
import os
import socket
import subprocess
import sys
from pathlib import Path
from urllib.parse import urlsplit

import httpx
import socketio
from django.db import connection

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 30


class UvicornWorker:
    """The test owns the listening socket, so the port survives a restart of the process."""

    def __init__(self, **environment):
        self.environment = environment
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self.listener.getsockname()[1]}"

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *exception_details):
        self.kill_process()
        self.listener.close()

    def start_process(self):
        database_url = urlsplit(os.environ["DATABASE_URL"])
        test_database_url = database_url._replace(path=connection.settings_dict["NAME"])
        descriptor = self.listener.fileno()
        arguments = ["config.asgi:application", f"--fd={descriptor}", "--log-level=warning"]
        self.process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *arguments],
            cwd=SERVER_DIRECTORY,
            pass_fds=[descriptor],
            env={
                **os.environ,
                "DJANGO_SETTINGS_MODULE": "multiplayer.tests.worker_settings",
                "DATABASE_URL": test_database_url.geturl(),
                **self.environment,
            },
        )

    def kill_process(self):
        self.process.kill()
        self.process.wait()

    async def send_request(self, method, path, token=None, body=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        async with httpx.AsyncClient(base_url=self.url, timeout=TIMEOUT_SECONDS) as client:
            response = await client.request(method, path, headers=headers, json=body)
        return response.raise_for_status()

    async def create_token(self):
        response = await self.send_request("POST", "/auth/anonymous", body={"language": "en"})
        return response.json()["token"]


class SocketClient:
    def __init__(self, token):
        self.token = token
        self.events = asyncio.Queue()
        self.socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.socket.on("*", self.record_event)
        self.socket.on("connect_error", lambda error: self.record_event("connect_error", error))
        self.socket.on("disconnect", lambda reason: self.record_event("disconnect", reason))

    def record_event(self, event, payload):
        self.events.put_nowait((event, payload))

    async def open_socket(self, worker, origin=None):
        await self.socket.connect(
            worker.url,
            auth={"token": self.token},
            headers={"Origin": origin or worker.url},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )

    async def send_event(self, event, payload=None):
        return await self.socket.call(event, payload, timeout=TIMEOUT_SECONDS)

    async def wait_for_event(self, expected_event, predicate=lambda payload: True):
        """Return the payload of the next matching event, and discard the events before it."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                event, payload = await self.events.get()
                if event == expected_event and predicate(payload):
                    return payload


async def start_socket_game(host, guest):
    """Start a game of two clients and return its state."""
    await host.send_event("session:create", {"boardId": "classic", "name": "Ann"})
    code = (await host.wait_for_event("session:state"))["code"]
    await guest.send_event("session:join", {"code": code, "name": "Ben"})
    for client in (host, guest):
        await client.send_event("session:ready", {"ready": True, "intention": "Should I move?"})
    assert await host.send_event("session:start") == {"ok": True}
    return await host.wait_for_event("session:state", lambda state: state["status"] == "playing")

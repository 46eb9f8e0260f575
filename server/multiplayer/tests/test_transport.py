import asyncio

import httpx
import pytest
import socketio
from asgiref.sync import sync_to_async
from django.db import connections
from django.utils import timezone

from accounts.models import User
from multiplayer.models import SocketLease
from multiplayer.publishing import get_channel_name
from multiplayer.tests.transport import SocketClient, UvicornWorker, start_socket_game

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def worker_pair(django_db_setup):
    with UvicornWorker() as first_worker, UvicornWorker() as second_worker:
        yield first_worker, second_worker


@pytest.fixture
async def connect_client():
    clients = []

    async def create_client(worker, token=None, origin=None):
        client = SocketClient(token or await worker.create_token())
        clients.append(client)
        await client.open_socket(worker, origin)
        return client

    yield create_client
    await asyncio.gather(*(client.socket.disconnect() for client in clients))
    await sync_to_async(connections.close_all)()


@pytest.fixture
async def socket_game(worker_pair, connect_client):
    """(host, guest, state) of a started game whose players use different workers."""
    host, guest = [await connect_client(worker) for worker in worker_pair]
    return host, guest, await start_socket_game(host, guest)


async def get_handshake_error(worker, token):
    client = SocketClient(token)
    with pytest.raises(socketio.exceptions.ConnectionError):
        await client.open_socket(worker)
    return (await client.wait_for_event("connect_error"))["message"]


def is_guest_disconnected(state):
    return not state["players"][1]["isConnected"]


async def test_a_double_tap_broadcasts_one_move_to_both_workers(socket_game):
    host, guest, _ = socket_game

    results = await asyncio.gather(
        *(host.send_event("turn:roll", {"expectedSeq": 0}) for _ in range(2))
    )

    assert results == [{"ok": True}, {"ok": False, "code": "stale_seq"}]
    assert await guest.wait_for_event("turn:moved") == await host.wait_for_event("turn:moved")


async def test_an_error_is_both_acknowledged_and_emitted(worker_pair, connect_client):
    client = await connect_client(worker_pair[0])

    result = await client.send_event("session:join", {"code": "ZZZZZZ", "name": "Ann"})

    assert result == {"ok": False, "code": "session_not_found"}
    assert await client.wait_for_event("error") == "session_not_found"


async def test_malformed_payloads_leave_the_socket_usable(socket_game):
    host, _, _ = socket_game

    for payload in (None, b"\x00", (1, 2, 3)):
        assert (await host.send_event("turn:roll", payload))["code"] == "invalid_payload"

    assert await host.send_event("turn:roll", {"expectedSeq": 0}) == {"ok": True}


@pytest.mark.parametrize("event", ["connect", "disconnect", "*", ["turn:roll"]], ids=str)
async def test_rejects_a_reserved_or_non_string_event_name(worker_pair, connect_client, event):
    client = await connect_client(worker_pair[0])

    assert await client.send_event(event, {}) == {"ok": False, "code": "invalid_payload"}


async def test_the_handshake_needs_a_valid_token(worker_pair):
    errors = [await get_handshake_error(worker_pair[0], token) for token in (None, 1, "unknown")]

    assert errors == ["not_authenticated"] * 3


async def test_accepts_only_its_own_origin_and_the_listed_ones(worker_pair, connect_client):
    for origin in (worker_pair[0].url, "https://app.example.com"):
        assert (await connect_client(worker_pair[0], origin=origin)).socket.connected

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_client(worker_pair[0], origin="https://other.example.com")


async def test_rejects_the_polling_transport(worker_pair):
    with pytest.raises(httpx.HTTPStatusError, match="400 Bad Request"):
        await worker_pair[0].send_request("GET", "/socket.io/?EIO=4&transport=polling")


async def test_signing_out_closes_only_that_tokens_socket_on_another_worker(
    worker_pair, socket_game
):
    host, guest, _ = socket_game
    await User.objects.aupdate(is_guest=False)

    await worker_pair[0].send_request("POST", "/auth/signout", guest.token)

    assert await guest.wait_for_event("error") == "not_authenticated"
    assert await guest.wait_for_event("disconnect") == "server disconnect"
    assert await get_handshake_error(worker_pair[1], guest.token) == "not_authenticated"
    state = await host.wait_for_event("session:state", is_guest_disconnected)
    assert state["players"][1]["hasLeft"] is False


async def test_deleting_an_account_closes_its_socket_and_passes_the_turn(worker_pair, socket_game):
    host, guest, state = socket_game
    guest_id = state["turnOrder"][1]

    await worker_pair[1].send_request("DELETE", "/me", host.token)

    assert await host.wait_for_event("disconnect") == "server disconnect"
    await guest.wait_for_event("session:state", lambda state: state["turnOrder"] == [guest_id])
    assert await guest.send_event("turn:roll", {"expectedSeq": 0}) == {"ok": True}


async def test_the_players_of_a_killed_worker_become_disconnected(worker_pair, socket_game):
    host, guest, _ = socket_game
    guest_lease = SocketLease.objects.filter(sid=guest.socket.get_sid())

    worker_pair[1].kill_process()
    worker_pair[1].start_process()
    await guest_lease.aupdate(expires_at=timezone.now())

    state = await host.wait_for_event("session:state", is_guest_disconnected)
    assert [player["isConnected"] for player in state["players"]] == [True, False]


async def test_a_game_continues_after_a_server_restart(worker_pair, socket_game, connect_client):
    host, guest, state = socket_game
    await host.send_event("turn:roll", {"expectedSeq": 0})
    move = await host.wait_for_event("turn:moved")

    for worker in worker_pair:
        worker.kill_process()
        worker.start_process()
    await worker_pair[0].send_request("GET", "/health")
    client = await connect_client(worker_pair[0], [host, guest][move["currentTurn"]].token)
    await client.send_event("session:join", {"sessionId": state["id"]})

    state = await client.wait_for_event("session:state")
    assert state["players"][0]["lastMove"]["moveId"] == move["moveId"]
    assert await client.send_event("turn:roll", {"expectedSeq": 1}) == {"ok": True}


async def test_players_on_one_worker_can_play_while_redis_is_down(closed_port, connect_client):
    with UvicornWorker(REDIS_URL=f"redis://127.0.0.1:{closed_port}/0") as worker:
        host, guest = [await connect_client(worker) for _ in range(2)]
        await start_socket_game(host, guest)

        assert await host.send_event("turn:roll", {"expectedSeq": 0}) == {"ok": True}
        assert (await guest.wait_for_event("turn:moved"))["seq"] == 1


def test_the_channel_name_includes_the_key_prefix_and_the_database_number(settings, closed_port):
    settings.REDIS_KEY_PREFIX = "staging:"
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}/3"

    assert get_channel_name() == "staging:socketio:3"

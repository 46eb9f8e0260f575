import pytest
from django.db import OperationalError

from multiplayer.sockets.handlers import report_error

PAYLOAD_EVENTS = [
    "session:create",
    "session:join",
    "session:ready",
    "session:remove",
    "turn:roll",
    "turn:skip",
]


@pytest.mark.parametrize("event", PAYLOAD_EVENTS)
def test_rejects_a_payload_that_is_empty_or_not_an_object(socket_server, event):
    client = socket_server.connect_client()

    results = {client.send_event(event, payload) for payload in (None, {}, [], "text", 1, b"\x00")}

    assert results == {"invalid_payload"}


@pytest.mark.parametrize(
    ("event", "payload"),
    [
        ("session:create", {"boardId": "chess", "name": "Ann"}),
        ("session:create", {"boardId": ["classic"], "name": "Ann"}),
        ("session:create", {"boardId": "classic", "name": "  "}),
        ("session:create", {"boardId": "classic", "name": "a" * 25}),
        ("session:create", {"boardId": "classic", "name": "\ud83c"}),
        ("session:join", {"code": 234567, "name": "Ann"}),
        ("session:join", {"code": "A" * 65, "name": "Ann"}),
        ("session:join", {"code": "ABC234"}),
        ("session:join", {"sessionId": "1"}),
        ("session:ready", {"ready": True}),
        ("session:ready", {"ready": [], "intention": "Why?"}),
        ("session:ready", {"ready": True, "intention": " ab "}),
        ("session:ready", {"ready": True, "intention": "a" * 501}),
        ("session:ready", {"ready": True, "intention": "Why?", "topic": "weather"}),
        ("session:remove", {"userId": 1}),
        ("turn:roll", {"expectedSeq": "0"}),
        ("turn:roll", {"expectedSeq": False}),
        ("turn:roll", {"expectedSeq": 0.5}),
        ("turn:skip", {"expectedSeq": -1}),
        ("session:unknown", {}),
    ],
)
def test_rejects_an_invalid_field_or_event_name(socket_server, event, payload):
    assert socket_server.connect_client().send_event(event, payload) == "invalid_payload"


def test_lengths_count_code_points(socket_server):
    client = socket_server.connect_client("🌱" * 24)

    assert client.create_session() == "ok"
    assert client.send_event("session:ready", {"ready": True, "intention": "🌱" * 500}) == "ok"


def test_a_client_cannot_choose_the_roll(game_clients):
    game_clients[0].send_event("turn:roll", {"expectedSeq": 0, "roll": 6})

    assert game_clients[0].get_payloads("turn:moved")[0]["roll"] == 1


def test_reports_a_database_outage_as_service_unavailable():
    assert report_error(OperationalError()) == "service_unavailable"

from datetime import UTC, datetime

import pytest

from multiplayer.tests.factories import create_lobby, start_game
from multiplayer.tests.fake_sockets import FakeSocketServer


@pytest.fixture
def socket_server(db, monkeypatch, time_machine):
    """An in-process socket server with a frozen clock. It also receives published effects."""
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC), tick=False)
    server = FakeSocketServer()
    monkeypatch.setattr("multiplayer.publishing._create_write_only_server", lambda *_: server)
    return server


@pytest.fixture
def lobby_clients(socket_server):
    """The clients of Ann (the host), Ben and Cai."""
    return create_lobby(socket_server)


@pytest.fixture
def queued_rolls(monkeypatch):
    """The queue of the server's next rolls. The die shows 1 while it is empty."""
    rolls = []
    monkeypatch.setattr("multiplayer.rules.roll_die", lambda: rolls.pop(0) if rolls else 1)
    return rolls


@pytest.fixture
def game_clients(lobby_clients, queued_rolls):
    return start_game(lobby_clients)


@pytest.fixture
def roll_to_goal(queued_rolls):
    """A function that completes the current player's journey with a roll of 6."""

    def complete_journey(client, expected_seq):
        client.user.journeys.update(position=62)
        queued_rolls.append(6)
        assert client.roll_die(expected_seq) == "ok"

    return complete_journey

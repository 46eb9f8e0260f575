from datetime import UTC, datetime

import pytest

from multiplayer.tests.factories import FakeSocketServer, create_lobby, start_game


@pytest.fixture
def server(db, monkeypatch, time_machine):
    """An in-process socket server with a frozen clock. It also receives published effects."""
    time_machine.move_to(datetime(2027, 1, 8, 12, tzinfo=UTC), tick=False)
    server = FakeSocketServer()
    monkeypatch.setattr("multiplayer.publishing._create_write_only_server", lambda *_: server)
    return server


@pytest.fixture
def lobby(server):
    """The clients of Ann (the host), Ben and Cai."""
    return create_lobby(server)


@pytest.fixture
def rolls(monkeypatch):
    """The queue of the server's next rolls. The die shows 1 while it is empty."""
    rolls = []
    monkeypatch.setattr("multiplayer.rules.roll_die", lambda: rolls.pop(0) if rolls else 1)
    return rolls


@pytest.fixture
def game(lobby, rolls):
    return start_game(lobby)


@pytest.fixture
def roll_to_goal(rolls):
    """A function that completes the current player's journey with a roll of 6."""

    def complete_journey(client, expected_seq):
        client.user.journeys.update(position=62)
        rolls.append(6)
        assert client.roll_die(expected_seq) == "ok"

    return complete_journey

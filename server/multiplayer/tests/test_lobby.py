import pytest

from multiplayer.models import Session
from multiplayer.tests.factories import create_lobby, start_game
from purchases.tests.factories import create_purchase


def test_broadcasts_that_a_player_is_ready(lobby_clients):
    ann, ben, _ = lobby_clients

    ben.set_ready()

    assert ann.get_player_values("ready") == [False, True, False]


def test_broadcasts_that_a_player_is_no_longer_ready(lobby_clients):
    ann, ben, _ = lobby_clients
    ben.set_ready()

    ben.send_event("session:ready", {"ready": False, "intention": ""})

    assert ann.get_player_values("ready") == [False, False, False]


@pytest.mark.parametrize("event", ["session:start", "session:end", "session:remove"])
def test_a_guest_cannot_use_a_host_event(lobby_clients, event):
    assert lobby_clients[1].send_event(event, {"userId": lobby_clients[2].user_id}) == "not_host"


def test_the_start_needs_two_players(socket_server):
    [host] = create_lobby(socket_server, 1)
    host.set_ready()

    assert host.send_event("session:start") == "not_enough_players"


def test_the_start_needs_every_player_ready(lobby_clients):
    ann, ben, _ = lobby_clients
    ann.set_ready()
    ben.set_ready()

    assert ann.send_event("session:start") == "players_not_ready"


@pytest.fixture
def paid_board_clients(lobby_clients):
    """The ready clients of a lobby on a board that none of them owns."""
    Session.objects.update(board_id="taoist")
    for client in lobby_clients:
        client.set_ready()
    return lobby_clients


def test_the_start_needs_a_player_who_owns_the_board(paid_board_clients):
    assert paid_board_clients[0].send_event("session:start") == "board_locked"


def test_the_unlock_of_any_player_allows_the_start(paid_board_clients):
    create_purchase(paid_board_clients[2].user)

    assert paid_board_clients[0].send_event("session:start") == "ok"


def test_the_start_creates_each_players_journey(lobby_clients):
    ben = lobby_clients[1]
    ben.api_client.patch("/me", {"language": "lt"})

    start_game(lobby_clients)

    expected_fields = {
        "mode": "multiplayer",
        "status": "awaiting_entry",
        "intention": "Secret of Ben",
        "topic": "decision",
        "language": "lt",
        "sessionId": ben.state["id"],
    }
    assert expected_fields.items() <= ben.fetch_journey().items()


@pytest.mark.parametrize("event", ["session:start", "session:ready", "session:remove"])
def test_a_lobby_event_is_rejected_after_the_start(game_clients, event):
    payload = {"userId": game_clients[1].user_id, "ready": False}

    assert game_clients[0].send_event(event, payload) == "session_started"


def test_a_removed_player_is_notified_and_receives_no_more_state(lobby_clients):
    ann, ben, _ = lobby_clients
    ben.events.clear()

    ann.send_event("session:remove", {"userId": ben.user_id})

    assert ann.get_player_values("name") == ["Ann", "Cai"]
    assert ben.events == [("session:ended", {"id": ann.state["id"], "reason": "removed"})]
    assert ben.rejoin_session(ann.state["id"]) == "session_not_found"


def test_the_host_can_remove_only_another_member(socket_server, lobby_clients):
    ann = lobby_clients[0]
    [other_host] = create_lobby(socket_server, 1)

    assert ann.send_event("session:remove", {"userId": ann.user_id}) == "player_not_found"
    assert ann.send_event("session:remove", {"userId": other_host.user_id}) == "player_not_found"


def test_the_host_role_passes_on_when_the_host_leaves_the_lobby(lobby_clients):
    ann, ben, cai = lobby_clients

    ann.send_event("session:leave")

    assert cai.state["hostId"] == ben.user_id
    assert cai.state["turnOrder"] == [ben.user_id, cai.user_id]


def test_the_code_expires_when_the_last_player_leaves(socket_server):
    [host] = create_lobby(socket_server, 1)

    host.send_event("session:leave")

    assert host.join_session(host.state["code"]) == "session_not_found"

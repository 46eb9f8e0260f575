from unittest.mock import ANY, Mock

import pytest

from multiplayer.codes import generate_code
from multiplayer.tests.factories import create_lobby, start_game
from purchases.tests.clients import request_paid_reading
from purchases.tests.factories import create_purchase


@pytest.fixture
def fixed_codes(monkeypatch):
    codes = ["ABC234", "ABC234", "XYZ789"]
    monkeypatch.setattr("multiplayer.services.joining.generate_code", Mock(side_effect=codes))


@pytest.fixture
def paid_game_guest(socket_server):
    """The client of a player without an unlock in a game on the Taoist board."""
    host, guest = socket_server.connect_client(), socket_server.connect_client()
    create_purchase(host.user)
    host.create_session("taoist")
    guest.join_session(host.state["code"])
    start_game([host, guest])
    return guest


def test_the_creator_receives_the_state_of_a_lobby(socket_server, fixed_codes):
    ann = socket_server.connect_client("  Ann 🌱 ")

    ann.create_session()

    assert ann.state == {
        "id": ANY,
        "code": "ABC234",
        "boardId": "classic",
        "hostId": ann.user_id,
        "status": "lobby",
        "turnOrder": [ann.user_id],
        "currentTurn": 0,
        "seq": 0,
        "version": 1,
        "serverTime": "2027-01-08T12:00:00.000Z",
        "players": [
            {
                "userId": ann.user_id,
                "name": "Ann 🌱",
                "position": 0,
                "ready": False,
                "journeyId": None,
                "isConnected": True,
                "disconnectedAt": None,
                "isFinished": False,
                "hasLeft": False,
                "lastMove": None,
            }
        ],
    }


def test_codes_have_six_unambiguous_characters():
    codes = [generate_code() for _ in range(500)]

    assert {len(code) for code in codes} == {6}
    assert set("".join(codes)) == set("23456789ABCDEFGHJKMNPQRSTUVWXYZ")


def test_a_code_in_use_is_not_assigned_again(socket_server, fixed_codes):
    codes = [create_lobby(socket_server, 1)[0].state["code"] for _ in range(2)]

    assert codes == ["ABC234", "XYZ789"]


def test_earlier_players_see_a_player_join(lobby_clients):
    ann, _, cai = lobby_clients

    assert [player["name"] for player in ann.get_payloads("player:joined")] == ["Ben", "Cai"]
    assert cai.get_payloads("player:joined") == []
    assert cai.get_player_values("name") == ["Ann", "Ben", "Cai"]
    assert ann.state == cai.state


@pytest.mark.parametrize(
    "code", ["abc234", " ABC 234\n", "abc–234", "ＡＢＣ２３４", "\u200fABC٢٣٤"]
)
def test_accepts_a_code_as_people_type_it(socket_server, fixed_codes, code):
    create_lobby(socket_server, 1)

    assert socket_server.connect_client().join_session(code) == "ok"


@pytest.mark.parametrize("code", ["ZZZZZZ", "O0I1L0", "ABC23", "ÁBC234", "---", "🎲"])
def test_an_unknown_code_is_not_found(socket_server, fixed_codes, code):
    create_lobby(socket_server, 1)

    assert socket_server.connect_client().join_session(code) == "session_not_found"


def test_rejects_a_ninth_player(socket_server):
    host, *_ = create_lobby(socket_server, 8)

    assert socket_server.connect_client().join_session(host.state["code"]) == "session_full"


def test_rejects_a_new_player_after_the_start(socket_server, game_clients):
    assert (
        socket_server.connect_client().join_session(game_clients[0].state["code"])
        == "session_started"
    )


def test_a_member_can_join_by_code_after_the_start(socket_server, game_clients):
    second_device = socket_server.connect_client("Another name", game_clients[1].user)

    assert second_device.join_session(game_clients[0].state["code"]) == "ok"
    assert second_device.get_player_values("name") == ["Ann", "Ben", "Cai"]


def test_a_session_id_admits_only_members(socket_server, lobby_clients):
    client = socket_server.connect_client()

    assert client.rejoin_session(lobby_clients[0].state["id"]) == "session_not_found"
    assert client.events == []


def test_join_attempts_are_rate_limited(settings, socket_server):
    settings.RATE_LIMITS = {"session_entry": "1/minute"}
    client = socket_server.connect_client()

    results = [client.join_session("000000") for _ in range(2)]

    assert results == ["session_not_found", "rate_limited"]


def test_a_rejoin_is_not_rate_limited(settings, lobby_clients):
    settings.RATE_LIMITS = {"session_entry": "0/minute"}

    assert lobby_clients[1].rejoin_session() == "ok"


def test_joining_another_session_leaves_the_lobby(socket_server, lobby_clients):
    ann, ben, _ = lobby_clients
    [other_host] = create_lobby(socket_server, 1)

    ben.join_session(other_host.state["code"])
    ann.set_ready()

    assert ann.get_player_values("name") == ["Ann", "Cai"]
    assert ben.state == other_host.state


def test_a_failed_join_keeps_the_current_lobby(lobby_clients):
    ann, ben, _ = lobby_clients

    ben.join_session("000000")

    assert ben.fetch_current_session()["id"] == ann.state["id"]


def test_a_player_in_a_game_can_neither_create_nor_join(socket_server, game_clients):
    [other_host] = create_lobby(socket_server, 1)

    assert game_clients[1].create_session() == "already_in_session"
    assert game_clients[1].join_session(other_host.state["code"]) == "already_in_session"


def test_a_finished_player_can_create_another_session(game_clients, roll_to_goal):
    ann, ben, _ = game_clients
    roll_to_goal(ann, 0)

    assert ann.create_session() == "ok"
    assert ben.get_player_values("hasLeft") == [True, False, False]


def test_a_locked_board_cannot_be_hosted(socket_server):
    assert socket_server.connect_client().create_session("taoist") == "board_locked"


def test_a_guest_gets_readings_on_the_hosts_unlock(paid_game_guest):
    assert request_paid_reading(paid_game_guest.api_client).status_code == 200


def test_a_guest_cannot_host_the_board_of_an_earlier_game(paid_game_guest):
    paid_game_guest.send_event("session:leave")

    assert paid_game_guest.create_session("taoist") == "board_locked"


def test_the_current_session_is_the_users_live_session(fixed_codes, game_clients):
    assert game_clients[1].fetch_current_session() == {
        "id": game_clients[1].state["id"],
        "code": "ABC234",
        "boardId": "classic",
        "status": "playing",
    }


def test_a_non_member_has_no_current_session(socket_server, game_clients):
    assert socket_server.connect_client().fetch_current_session() is None

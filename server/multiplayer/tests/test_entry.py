from unittest.mock import ANY, Mock

import pytest

from multiplayer.codes import generate_code
from multiplayer.tests.factories import create_lobby, start_game
from purchases.tests.clients import request_paid_reading
from purchases.tests.factories import create_purchase


@pytest.fixture
def fixed_codes(monkeypatch):
    codes = ["ABC234", "ABC234", "XYZ789"]
    monkeypatch.setattr("multiplayer.services.entry.generate_code", Mock(side_effect=codes))


def test_the_creator_receives_the_state_of_a_lobby(server, fixed_codes):
    ann = server.connect("  Ann 🌱 ")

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


def test_a_code_in_use_is_not_assigned_again(server, fixed_codes):
    codes = [create_lobby(server, 1)[0].state["code"] for _ in range(2)]

    assert codes == ["ABC234", "XYZ789"]


def test_earlier_players_see_a_player_join(lobby):
    ann, _, cai = lobby

    assert [player["name"] for player in ann.get_payloads("player:joined")] == ["Ben", "Cai"]
    assert cai.get_payloads("player:joined") == []
    assert cai.get_player_values("name") == ["Ann", "Ben", "Cai"]
    assert ann.state == cai.state


@pytest.mark.parametrize(
    "code", ["abc234", " ABC 234\n", "abc–234", "ＡＢＣ２３４", "\u200fABC٢٣٤"]
)
def test_accepts_a_code_as_people_type_it(server, fixed_codes, code):
    create_lobby(server, 1)

    assert server.connect().join_session(code) == "ok"


@pytest.mark.parametrize("code", ["ZZZZZZ", "O0I1L0", "ABC23", "ÁBC234", "---", "🎲"])
def test_an_unknown_code_is_not_found(server, fixed_codes, code):
    create_lobby(server, 1)

    assert server.connect().join_session(code) == "session_not_found"


def test_rejects_a_ninth_player(server):
    host, *_ = create_lobby(server, 8)

    assert server.connect().join_session(host.state["code"]) == "session_full"


def test_rejects_a_new_player_after_the_start(server, game):
    assert server.connect().join_session(game[0].state["code"]) == "session_started"


def test_a_member_can_join_by_code_after_the_start(server, game):
    second_device = server.connect("Another name", game[1].user)

    assert second_device.join_session(game[0].state["code"]) == "ok"
    assert second_device.get_player_values("name") == ["Ann", "Ben", "Cai"]


def test_a_session_id_admits_only_members(server, lobby):
    client = server.connect()

    assert client.rejoin_session(lobby[0].state["id"]) == "session_not_found"
    assert client.events == []


def test_join_attempts_are_rate_limited_but_a_rejoin_is_not(settings, lobby):
    settings.RATE_LIMITS = {"session_entry": "2/minute"}
    ben = lobby[1]

    assert [ben.join_session("000000") for _ in range(2)] == ["session_not_found", "rate_limited"]
    assert ben.rejoin_session() == "ok"


def test_joining_another_session_leaves_the_lobby(server, lobby):
    ann, ben, _ = lobby
    [other_host] = create_lobby(server, 1)

    ben.join_session(other_host.state["code"])
    ann.set_ready()

    assert ann.get_player_values("name") == ["Ann", "Cai"]
    assert ben.state == other_host.state


def test_a_failed_join_keeps_the_current_lobby(lobby):
    ann, ben, _ = lobby

    ben.join_session("000000")

    assert ben.fetch_current_session()["id"] == ann.state["id"]


def test_a_player_in_a_game_can_neither_create_nor_join(server, game):
    [other_host] = create_lobby(server, 1)

    assert game[1].create_session() == "already_in_session"
    assert game[1].join_session(other_host.state["code"]) == "already_in_session"


def test_a_finished_player_can_create_another_session(game, roll_to_goal):
    ann, ben, _ = game
    roll_to_goal(ann, 0)

    assert ann.create_session() == "ok"
    assert ben.get_player_values("hasLeft") == [True, False, False]


def test_a_locked_board_cannot_be_hosted(server):
    assert server.connect().create_session("taoist") == "board_locked"


def test_a_guest_gets_readings_on_the_hosts_unlock_but_cannot_host_the_board(server):
    host, guest = server.connect(), server.connect()
    create_purchase(host.user)
    host.create_session("taoist")
    guest.join_session(host.state["code"])
    start_game([host, guest])
    guest.send_event("session:leave")

    assert request_paid_reading(guest.api_client).status_code == 200
    assert guest.create_session("taoist") == "board_locked"


def test_the_current_session_is_the_users_live_session(server, fixed_codes, game):
    assert game[1].fetch_current_session() == {
        "id": game[1].state["id"],
        "code": "ABC234",
        "boardId": "classic",
        "status": "playing",
    }
    assert server.connect().fetch_current_session() is None

import json

import pytest

from multiplayer.models import SessionPlayer


def get_move_values(client, field):
    return [move[field] for move in client.get_payloads("turn:moved")]


def test_every_player_receives_the_move_that_the_journey_stores(game_clients, queued_rolls):
    ann = game_clients[0]
    queued_rolls += [6, 4]

    ann.roll_die(0)
    ann.roll_die(1)

    journey = ann.fetch_journey()
    move = {"seq": 2, "roll": 4, "from": 6, "landed": 10, "jumpedTo": 23, "outcome": "moved"}
    ids = {"userId": ann.user_id, "moveId": journey["moves"][1]["id"]}
    expected_event = ("turn:moved", {**move, **ids, "moveSeq": 2, "currentTurn": 1})
    assert [client.events[-1] for client in game_clients] == [expected_event] * 3
    assert move.items() <= journey["moves"][1].items()
    assert (journey["position"], journey["status"]) == (23, "in_progress")


def test_a_move_appears_in_the_change_feed(game_clients):
    ann = game_clients[0]
    cursor = ann.api_client.get("/journeys").json()["cursor"]

    ann.roll_die(0)

    page = ann.api_client.get("/journeys", {"cursor": cursor}).json()
    assert [move["outcome"] for move in page["journeys"][0]["moves"]] == ["not_entered"]
    assert ann.api_client.get("/journeys", {"cursor": page["cursor"]}).json()["journeys"] == []


def test_the_turn_cycles_through_the_players(game_clients):
    for seq in range(4):
        game_clients[seq % 3].roll_die(seq)

    assert get_move_values(game_clients[0], "currentTurn") == [1, 2, 0, 1]
    assert get_move_values(game_clients[0], "moveSeq") == [1, 1, 1, 2]


def test_only_the_current_player_can_roll(game_clients):
    assert game_clients[1].roll_die(0) == "not_your_turn"


def test_a_user_without_a_session_cannot_roll(socket_server, game_clients):
    assert socket_server.connect_client().roll_die(0) == "session_not_found"


@pytest.mark.parametrize("event", ["turn:roll", "turn:skip"])
def test_a_lobby_has_no_turns(lobby_clients, event):
    assert lobby_clients[0].send_event(event, {"expectedSeq": 0}) == "session_not_started"


def test_a_double_tap_after_a_6_rolls_once(game_clients, queued_rolls):
    ann = game_clients[0]
    queued_rolls.append(6)

    assert [ann.roll_die(0), ann.roll_die(0)] == ["ok", "stale_seq"]
    assert len(ann.fetch_journey()["moves"]) == 1


def test_the_third_6_cancels_the_moves_and_ends_the_turn(game_clients, queued_rolls):
    ann = game_clients[0]
    queued_rolls += [6, 6, 6]

    for seq in range(3):
        ann.roll_die(seq)

    assert get_move_values(ann, "outcome") == ["entered", "moved", "cancelled"]
    assert get_move_values(ann, "currentTurn") == [0, 0, 1]
    assert ann.fetch_journey()["status"] == "awaiting_entry"


def test_sixes_do_not_carry_over_a_skip(game_clients, queued_rolls):
    ann, ben, _ = game_clients
    queued_rolls += [6, 6, 6]
    ann.roll_die(0)
    ann.roll_die(1)
    ann.skip_turn(2)

    ben.roll_die(3)

    assert get_move_values(ben, "outcome") == ["entered", "moved", "entered"]


def test_a_finished_player_takes_no_turn_and_still_receives_moves(game_clients, roll_to_goal):
    ann, ben, cai = game_clients

    roll_to_goal(ann, 0)
    ben.roll_die(1)
    cai.roll_die(2)

    assert get_move_values(ann, "currentTurn") == [1, 2, 1]


def test_the_goal_move_completes_the_journey(game_clients, roll_to_goal):
    roll_to_goal(game_clients[0], 0)

    journey = game_clients[0].fetch_journey()
    assert (journey["status"], journey["endedAt"]) == ("completed", "2027-01-08T12:00:00.000Z")


def test_the_host_can_skip_a_connected_player(game_clients):
    ann, _, cai = game_clients
    ann.roll_die(0)

    assert [ann.skip_turn(1), ann.skip_turn(1)] == ["ok", "stale_seq"]
    assert (cai.state["seq"], cai.state["currentTurn"]) == (2, 2)


def test_a_guest_cannot_skip_a_connected_player(game_clients, time_machine):
    time_machine.shift(600)

    assert game_clients[1].skip_turn(0) == "skip_not_allowed"


@pytest.mark.parametrize(("seconds", "expected_result"), [(59, "skip_not_allowed"), (60, "ok")])
def test_a_guest_can_skip_a_player_who_is_disconnected_for_60_seconds(
    game_clients, time_machine, seconds, expected_result
):
    game_clients[0].close_socket()
    time_machine.shift(seconds)

    assert game_clients[2].skip_turn(0) == expected_result


def test_a_reconnect_after_missed_moves_restores_the_state(game_clients, queued_rolls):
    ann, ben, cai = game_clients
    cai.close_socket()
    queued_rolls += [6, 4, 2]
    for seq, client in enumerate([ann, ann, ben]):
        client.roll_die(seq)

    cai = cai.open_another_socket()

    assert (cai.state["seq"], cai.state["currentTurn"]) == (3, 2)
    assert cai.get_player_values("position") == [23, 0, 0]
    assert [move and move["roll"] for move in cai.get_player_values("lastMove")] == [4, 2, None]
    assert cai.roll_die(3) == "ok"


def test_no_event_contains_an_intention_or_topic(game_clients):
    ann, ben, cai = game_clients
    ann.roll_die(0)
    ann.skip_turn(1)
    ben.rejoin_session()
    cai.send_event("session:leave")
    ann.send_event("session:end")

    events = [event for client in game_clients for event in client.events]
    expected_names = {"session:state", "player:joined", "turn:moved", "session:ended"}
    assert {name for name, _ in events} == expected_names
    assert "Secret" not in json.dumps(events)
    assert "decision" not in json.dumps(events)


def test_a_player_cannot_fetch_another_players_journey(game_clients):
    assert game_clients[0].api_client.get(game_clients[1].journey_path).status_code == 404


def test_the_journey_holds_the_only_copy_of_the_intention(game_clients):
    assert set(SessionPlayer.objects.values_list("intention", "topic")) == {("", "")}

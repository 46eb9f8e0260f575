from datetime import timedelta

from multiplayer.models import Session, SocketLease
from multiplayer.tasks import clean_up_sessions
from multiplayer.tests.factories import create_lobby


def test_the_host_leaving_on_their_own_turn_passes_the_role_and_the_turn(game_clients):
    ann, ben, cai = game_clients

    ann.send_event("session:leave")

    assert (cai.state["hostId"], cai.state["currentTurn"]) == (ben.user_id, 1)
    assert cai.get_player_values("hasLeft") == [True, False, False]
    assert ben.roll_die(0) == "ok"


def test_leaving_abandons_the_journey(game_clients):
    game_clients[1].send_event("session:leave")

    assert game_clients[1].fetch_journey()["status"] == "abandoned"


def test_leaving_ends_the_membership(game_clients):
    _, ben, _ = game_clients

    ben.send_event("session:leave")

    assert (ben.fetch_current_session(), ben.rejoin_session()) == (None, "session_not_found")


def test_leaving_stops_the_broadcasts_to_every_device(game_clients):
    ann, ben, _ = game_clients
    second_device = ben.open_another_socket()

    ben.send_event("session:leave")
    ann.roll_die(0)

    assert second_device.events[-1] == ("session:ended", {"id": ann.state["id"], "reason": "left"})


def test_the_game_ends_when_the_last_player_finishes(game_clients, roll_to_goal):
    for seq, client in enumerate(game_clients):
        roll_to_goal(client, seq)

    ann = game_clients[0]
    assert [name for name, _ in ann.events[-3:]] == ["turn:moved", "session:state", "session:ended"]
    assert ann.get_player_values("isFinished") == [True, True, True]
    assert ann.get_player_values("position") == [68, 68, 68]
    assert (ann.state["status"], ann.get_end_reasons()) == ("ended", ["finished"])


def test_the_game_ends_when_the_last_unfinished_player_leaves(game_clients, roll_to_goal):
    ann, ben, cai = game_clients
    roll_to_goal(ann, 0)

    ben.send_event("session:leave")
    cai.send_event("session:leave")

    assert ann.get_end_reasons() == ["finished"]


def test_ending_the_game_abandons_the_unfinished_journeys(game_clients, roll_to_goal):
    roll_to_goal(game_clients[0], 0)

    game_clients[0].send_event("session:end")

    statuses = [client.fetch_journey()["status"] for client in game_clients]
    assert statuses == ["completed", "abandoned", "abandoned"]
    assert game_clients[2].get_end_reasons() == ["ended_by_host"]


def test_the_code_expires_when_the_session_ends(socket_server, lobby_clients):
    lobby_clients[0].send_event("session:end")

    assert (
        socket_server.connect_client().join_session(lobby_clients[0].state["code"])
        == "session_not_found"
    )


def test_a_member_who_missed_the_end_receives_the_final_state(game_clients):
    ann, ben, _ = game_clients
    ben.close_socket()
    ann.send_event("session:end")

    assert ben.open_another_socket().state["status"] == "ended"


def test_a_session_is_not_found_after_two_idle_hours(socket_server, game_clients, time_machine):
    ann = game_clients[0]

    time_machine.shift(timedelta(hours=2))

    assert socket_server.connect_client().join_session(ann.state["code"]) == "session_not_found"
    assert ann.roll_die(0) == "session_not_found"
    assert ann.fetch_current_session() is None


def test_a_player_of_an_idle_game_can_create_another_session(game_clients, time_machine):
    time_machine.shift(timedelta(hours=2))

    assert game_clients[0].create_session() == "ok"


def test_a_roll_restarts_the_idle_timeout(game_clients, time_machine):
    for seq, client in enumerate(game_clients):
        time_machine.shift(timedelta(minutes=119))

        assert client.roll_die(seq) == "ok"


def test_a_rejoin_does_not_restart_the_idle_timeout(game_clients, time_machine):
    ann, ben, _ = game_clients
    for _ in range(2):
        time_machine.shift(timedelta(hours=1))
        ann.rejoin_session()

    assert (ann.state["status"], ben.get_end_reasons()) == ("ended", ["expired"])


def test_the_cleanup_task_ends_only_idle_sessions(
    socket_server, game_clients, time_machine, django_capture_on_commit_callbacks
):
    time_machine.shift(timedelta(hours=2))
    [other_host] = create_lobby(socket_server, 1)

    with django_capture_on_commit_callbacks(execute=True):
        clean_up_sessions()

    assert game_clients[1].get_end_reasons() == ["expired"]
    assert game_clients[1].fetch_journey()["status"] == "abandoned"
    assert other_host.fetch_current_session()["status"] == "lobby"


def test_the_cleanup_task_deletes_old_sessions_and_keeps_their_journeys(game_clients, time_machine):
    time_machine.shift(timedelta(days=7))

    clean_up_sessions()

    assert (Session.objects.count(), SocketLease.objects.count()) == (0, 0)
    assert game_clients[0].fetch_journey()["intention"] == "Secret of Ann"

import pytest

from multiplayer.services.leases import close_revoked_sockets, renew_leases
from multiplayer.services.presence import find_outdated_session_ids, refresh_presence


def run_maintenance(server, live_clients):
    renew_leases([client.sid for client in live_clients])
    for session_id in find_outdated_session_ids():
        server.apply_effects(refresh_presence(session_id))
    assert find_outdated_session_ids() == set()


def test_a_disconnect_is_broadcast_and_keeps_the_membership(game):
    ann, ben, _ = game

    ben.close_socket()
    assert ann.get_player_values("isConnected") == [True, False, True]
    assert ann.get_player_values("disconnectedAt") == [None, "2027-01-08T12:00:00.000Z", None]

    ben.open_another_socket()
    assert ann.get_player_values("disconnectedAt") == [None, None, None]


def test_a_player_with_two_sockets_is_connected_until_both_close(game):
    ann, ben, _ = game
    second_device = ben.open_another_socket()

    ben.close_socket()
    assert ann.get_player_values("isConnected") == [True, True, True]

    second_device.close_socket()
    assert ann.get_player_values("isConnected") == [True, False, True]


def test_a_rejoin_that_changes_nothing_is_not_broadcast(game):
    ann, ben, _ = game
    ann.events.clear()

    ben.rejoin_session()

    assert ann.events == []


def test_each_state_broadcast_has_the_next_version(lobby):
    lobby[1].close_socket()

    assert [state["version"] for state in lobby[0].get_payloads("session:state")] == [1, 2, 3, 4]


def test_a_player_is_disconnected_while_the_lease_is_not_renewed(server, game, time_machine):
    ann, _, cai = game
    time_machine.shift(20)

    run_maintenance(server, [ann, cai])
    assert ann.get_player_values("isConnected") == [True, False, True]

    run_maintenance(server, game)
    assert ann.get_player_values("isConnected") == [True, True, True]


@pytest.mark.parametrize(("seconds", "expected_host_index"), [(299, 0), (300, 2)])
def test_the_next_connected_player_replaces_a_host_who_is_disconnected_for_five_minutes(
    server, game, time_machine, seconds, expected_host_index
):
    ann, ben, cai = game
    ann.close_socket()
    ben.close_socket()
    time_machine.shift(seconds)

    run_maintenance(server, [cai])

    assert cai.state["hostId"] == game[expected_host_index].user_id


def test_the_first_player_to_reconnect_replaces_an_absent_host(server, game, time_machine):
    for client in game:
        client.close_socket()
    time_machine.shift(300)
    run_maintenance(server, [])

    assert game[2].open_another_socket().state["hostId"] == game[2].user_id


def test_a_leaving_host_is_replaced_by_a_connected_player(game):
    ann, ben, cai = game
    ben.close_socket()

    ann.send_event("session:leave")

    assert cai.state["hostId"] == cai.user_id


def test_maintenance_closes_a_socket_whose_revocation_message_was_lost(server, game):
    ann, ben, _ = game
    ben.user.tokens.all().delete()

    server.apply_effects(close_revoked_sockets([client.sid for client in game]))

    assert ben.events[-1] == ("error", "not_authenticated")
    assert ann.get_player_values("isConnected") == [True, False, True]

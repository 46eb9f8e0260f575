import pytest

from multiplayer.services.leases import close_revoked_sockets, renew_leases
from multiplayer.services.presence import find_outdated_session_ids, refresh_presence


def run_maintenance(server, live_clients):
    renew_leases([client.sid for client in live_clients])
    for session_id in find_outdated_session_ids():
        server.apply_effects(refresh_presence(session_id))
    assert find_outdated_session_ids() == set()


def test_a_disconnect_is_broadcast(game_clients):
    ann, ben, _ = game_clients

    ben.close_socket()

    assert ann.get_player_values("isConnected") == [True, False, True]
    assert ann.get_player_values("disconnectedAt") == [None, "2027-01-08T12:00:00.000Z", None]


def test_a_reconnect_is_broadcast(game_clients):
    ann, ben, _ = game_clients
    ben.close_socket()

    ben.open_another_socket()

    assert ann.get_player_values("disconnectedAt") == [None, None, None]


def test_a_player_with_two_sockets_is_connected_until_both_close(game_clients):
    ann, ben, _ = game_clients
    second_device = ben.open_another_socket()

    ben.close_socket()
    assert ann.get_player_values("isConnected") == [True, True, True]

    second_device.close_socket()
    assert ann.get_player_values("isConnected") == [True, False, True]


def test_a_rejoin_that_changes_nothing_is_not_broadcast(game_clients):
    ann, ben, _ = game_clients
    ann.events.clear()

    ben.rejoin_session()

    assert ann.events == []


def test_each_state_broadcast_has_the_next_version(lobby_clients):
    lobby_clients[1].close_socket()

    assert [state["version"] for state in lobby_clients[0].get_payloads("session:state")] == [
        1,
        2,
        3,
        4,
    ]


def test_a_player_is_disconnected_while_the_lease_is_not_renewed(
    socket_server, game_clients, time_machine
):
    ann, _, cai = game_clients
    time_machine.shift(20)

    run_maintenance(socket_server, [ann, cai])

    assert ann.get_player_values("isConnected") == [True, False, True]


def test_renewing_an_expired_lease_reconnects_the_player(socket_server, game_clients, time_machine):
    ann, _, cai = game_clients
    time_machine.shift(20)
    run_maintenance(socket_server, [ann, cai])

    run_maintenance(socket_server, game_clients)

    assert ann.get_player_values("isConnected") == [True, True, True]


@pytest.mark.parametrize(("seconds", "expected_host_index"), [(299, 0), (300, 2)])
def test_the_next_connected_player_replaces_a_host_who_is_disconnected_for_five_minutes(
    socket_server, game_clients, time_machine, seconds, expected_host_index
):
    ann, ben, cai = game_clients
    ann.close_socket()
    ben.close_socket()
    time_machine.shift(seconds)

    run_maintenance(socket_server, [cai])

    assert cai.state["hostId"] == game_clients[expected_host_index].user_id


def test_the_first_player_to_reconnect_replaces_a_disconnected_host(
    socket_server, game_clients, time_machine
):
    for client in game_clients:
        client.close_socket()
    time_machine.shift(300)
    run_maintenance(socket_server, [])

    assert game_clients[2].open_another_socket().state["hostId"] == game_clients[2].user_id


def test_a_leaving_host_is_replaced_by_a_connected_player(game_clients):
    ann, ben, cai = game_clients
    ben.close_socket()

    ann.send_event("session:leave")

    assert cai.state["hostId"] == cai.user_id


def test_maintenance_closes_a_socket_whose_revocation_message_was_lost(socket_server, game_clients):
    ann, ben, _ = game_clients
    ben.user.tokens.all().delete()

    socket_server.apply_effects(close_revoked_sockets([client.sid for client in game_clients]))

    assert ben.events[-1] == ("error", "not_authenticated")
    assert ann.get_player_values("isConnected") == [True, False, True]

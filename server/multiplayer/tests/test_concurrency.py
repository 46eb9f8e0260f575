from functools import partial

import pytest

from accounts.models import User
from accounts.tests.clients import EMAIL, receive_code, verify_code
from common.tests.concurrency import run_concurrently
from journeys.models import Journey, Move
from multiplayer.models import Session
from multiplayer.tests.factories import create_lobby

pytestmark = pytest.mark.django_db(transaction=True)


def test_simultaneous_rolls_commit_one_move(game_clients, queued_rolls):
    ann = game_clients[0]
    queued_rolls += [6, 6, 6, 6]

    results = run_concurrently(
        [partial(client.roll_die, 0) for client in [ann, ann, *game_clients]]
    )

    assert sorted(results[:3]) == ["ok", "stale_seq", "stale_seq"]
    assert set(results[3:]) <= {"not_your_turn", "stale_seq"}
    assert Move.objects.count() == 1


def test_simultaneous_joins_admit_only_an_eighth_player(socket_server):
    code = create_lobby(socket_server, 7)[0].state["code"]

    results = run_concurrently(
        [partial(socket_server.connect_client().join_session, code) for _ in range(3)]
    )

    assert sorted(results) == ["ok", "session_full", "session_full"]


def test_simultaneous_creates_of_one_user_leave_one_session(socket_server, guest_user):
    results = run_concurrently(
        [socket_server.connect_client(user=guest_user).create_session for _ in range(3)]
    )

    assert (results, Session.objects.count()) == (["ok"] * 3, 1)


def test_two_players_can_swap_lobbies_simultaneously(socket_server):
    first, second = [create_lobby(socket_server, 2)[1] for _ in range(2)]

    results = run_concurrently(
        [
            partial(first.join_session, second.state["code"]),
            partial(second.join_session, first.state["code"]),
        ]
    )

    assert results == ["ok", "ok"]


def test_a_roll_and_a_departure_that_race_the_end_leave_no_open_journey(game_clients):
    ann, ben, cai = game_clients
    ann.roll_die(0)

    results = run_concurrently(
        [
            partial(ann.send_event, "session:end"),
            partial(ben.roll_die, 1),
            partial(cai.send_event, "session:leave"),
        ]
    )

    assert set(results) <= {"ok", "session_not_found"}
    assert list(Journey.objects.values_list("status", flat=True)) == ["abandoned"] * 3


@pytest.mark.parametrize("iteration", range(5))
def test_a_guest_merge_and_the_end_of_the_game_do_not_deadlock(game_clients, iteration):
    # The guest's id sorts first, so a merge that locked the account first would invert the order.
    guest, account = sorted(game_clients[1:], key=lambda client: client.user_id)
    User.objects.filter(pk=account.user_id).update(is_guest=False, email=EMAIL)
    sign_in = partial(verify_code, guest.api_client, receive_code(guest.api_client))

    response, result = run_concurrently(
        [sign_in, partial(game_clients[0].send_event, "session:end")]
    )

    assert (response.status_code, result) == (200, "ok")

from datetime import timedelta
from functools import partial

import pytest
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from common.tests.concurrency import run_concurrently
from multiplayer.models import Session
from multiplayer.services.turns import play_roll_batch
from multiplayer.tests.factories import create_lobby, start_game


@pytest.fixture
def host_clients(socket_server, queued_rolls):
    """The current players of three games."""
    return [start_game(create_lobby(socket_server, 2))[0] for _ in range(3)]


def build_batch(clients):
    return {client.user.pk: 0 for client in clients}


def test_stores_and_broadcasts_each_games_own_move(socket_server, host_clients, queued_rolls):
    queued_rolls += [2, 4, 6]

    for effects in play_roll_batch(build_batch(host_clients)).values():
        socket_server.apply_effects(effects)

    moves = [move for host in host_clients for move in host.get_payloads("turn:moved")]
    stored_moves = [move for host in host_clients for move in host.fetch_journey()["moves"]]
    assert [move["moveId"] for move in moves] == [move["id"] for move in stored_moves]
    assert {(move["roll"], move["currentTurn"]) for move in moves} == {(2, 1), (4, 1), (6, 0)}


@pytest.mark.parametrize("roll_count", [1, 3])
def test_the_query_count_is_constant(host_clients, django_assert_num_queries, roll_count):
    # Eight statements, and the savepoint's creation and release.
    with django_assert_num_queries(10):
        play_roll_batch(build_batch(host_clients[:roll_count]))


def test_omits_the_players_whose_turn_it_is_not(game_clients):
    assert list(play_roll_batch(build_batch(game_clients))) == [game_clients[0].user.pk]


def test_omits_a_stale_seq(game_clients, queued_rolls):
    queued_rolls.append(6)
    game_clients[0].roll_die(0)

    assert play_roll_batch(build_batch(game_clients)) == {}


def test_omits_a_player_whose_journey_is_deleted(game_clients):
    game_clients[0].user.journeys.all().delete()

    assert play_roll_batch(build_batch(game_clients)) == {}


def test_omits_a_deleted_account(game_clients):
    User.objects.filter(pk=game_clients[0].user_id).update(deletion_requested_at=timezone.now())

    assert play_roll_batch(build_batch(game_clients)) == {}


def test_omits_an_idle_session(host_clients, time_machine):
    time_machine.shift(timedelta(hours=2))

    assert play_roll_batch(build_batch(host_clients)) == {}


@pytest.mark.django_db(transaction=True)
def test_a_locked_user_or_session_does_not_stall_another_game(host_clients):
    with transaction.atomic():
        User.objects.select_for_update().get(pk=host_clients[0].user_id)
        Session.objects.select_for_update().get(pk=host_clients[1].state["id"])

        [results] = run_concurrently([partial(play_roll_batch, build_batch(host_clients))])

    assert list(results) == [host_clients[2].user.pk]

"""Account deletion, journey deletion and a guest's sign-in during a session."""

import pytest

from accounts.models import User
from accounts.tests.clients import EMAIL, sign_in_by_email
from multiplayer.models import Session
from multiplayer.tests.factories import create_lobby, start_game


@pytest.fixture
def delete_resource(django_capture_on_commit_callbacks):
    def send_delete(client, path):
        with django_capture_on_commit_callbacks(execute=True):
            assert client.api_client.delete(path).status_code == 204

    return send_delete


@pytest.fixture
def merge_guest(django_capture_on_commit_callbacks):
    def sign_in_to_account(guest, account):
        User.objects.filter(pk=account.user_id).update(is_guest=False, email=EMAIL)
        with django_capture_on_commit_callbacks(execute=True):
            sign_in_by_email(guest.api_client)

    return sign_in_to_account


def test_a_deleted_account_is_erased_from_the_state(game_clients, delete_resource):
    delete_resource(game_clients[0], "/me")

    assert game_clients[2].get_player_values("name") == ["Ben", "Cai"]


def test_the_socket_of_a_deleted_account_receives_not_authenticated(game_clients, delete_resource):
    delete_resource(game_clients[0], "/me")

    assert game_clients[0].events[-1] == ("error", "not_authenticated")


def test_the_game_continues_after_the_hosts_account_is_deleted(game_clients, delete_resource):
    ann, ben, cai = game_clients

    delete_resource(ann, "/me")

    assert (cai.state["hostId"], cai.state["currentTurn"]) == (ben.user_id, 0)
    assert ben.roll_die(0) == "ok"


def test_a_deleted_account_leaves_before_its_purge_runs(game_clients, delete_resource, monkeypatch):
    monkeypatch.setattr("accounts.tasks.purge_deleted_user.delay", lambda user_id: None)

    delete_resource(game_clients[0], "/me")

    assert game_clients[1].get_player_values("hasLeft") == [True, False, False]


def test_the_session_is_deleted_with_its_last_account(game_clients, delete_resource):
    for client in game_clients:
        delete_resource(client, "/me")

    assert (Session.objects.count(), User.objects.count()) == (0, 0)


def test_deleting_the_journey_leaves_the_game(game_clients, delete_resource):
    ann, ben, _ = game_clients

    delete_resource(ann, ann.journey_path)

    assert ann.get_end_reasons() == ["left"]
    assert ben.state["currentTurn"] == 1


def test_deleting_the_journey_of_an_earlier_game_keeps_the_current_one(
    game_clients, delete_resource
):
    ann = game_clients[0]
    earlier_journey_path = ann.journey_path
    ann.send_event("session:leave")
    ann.create_session()

    delete_resource(ann, earlier_journey_path)

    assert ann.fetch_current_session()["status"] == "lobby"


def test_a_roll_that_races_the_journeys_deletion_leaves_the_game(game_clients):
    ann, ben, _ = game_clients
    ann.user.journeys.all().delete()

    ann.roll_die(0)

    assert ben.get_payloads("turn:moved") == []
    assert ben.get_player_values("hasLeft") == [True, False, False]


def test_a_guest_continues_the_game_after_signing_in(socket_server, game_clients, merge_guest):
    ann, ben, _ = game_clients
    account = socket_server.connect_client()

    merge_guest(ann, account)

    assert ben.state["hostId"] == account.user_id
    assert account.rejoin_session(ben.state["id"]) == "ok"
    assert account.roll_die(0) == "ok"
    assert account.fetch_journey()["intention"] == "Secret of Ann"


def test_the_guests_game_replaces_the_accounts_lobby(socket_server, game_clients, merge_guest):
    [account] = create_lobby(socket_server, 1)

    merge_guest(game_clients[0], account)

    assert account.fetch_current_session()["id"] == game_clients[1].state["id"]


def test_the_guest_leaves_if_the_account_is_in_another_game(
    socket_server, game_clients, merge_guest
):
    account, _ = start_game(create_lobby(socket_server, 2))

    merge_guest(game_clients[0], account)

    assert game_clients[1].get_player_values("hasLeft") == [True, False, False]
    assert account.roll_die(0) == "ok"
    journeys = account.api_client.get("/journeys").json()["journeys"]
    assert [journey["status"] for journey in journeys] == ["abandoned", "awaiting_entry"]


def test_a_guest_and_an_account_in_the_same_game_become_one_player(game_clients, merge_guest):
    ann, ben, cai = game_clients

    merge_guest(ann, ben)

    assert cai.state["turnOrder"] == [ben.user_id, cai.user_id]
    assert ben.roll_die(0) == "ok"

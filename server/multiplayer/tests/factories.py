from multiplayer.tests.fake_sockets import FakeSocketServer


def create_lobby(server, player_count=3):
    names = ["Ann", "Ben", "Cai", "Dev", "Eva", "Fay", "Gus", "Hal"]
    host, *guests = [server.connect_client(name) for name in names[:player_count]]
    assert host.create_session() == "ok"
    for guest in guests:
        assert guest.join_session(host.state["code"]) == "ok"
    return [host, *guests]


def start_game(clients):
    for client in clients:
        assert client.set_ready() == "ok"
    assert clients[0].send_event("session:start") == "ok"
    return clients


def create_user_data(user):
    assert FakeSocketServer().connect_client(user=user).create_session() == "ok"

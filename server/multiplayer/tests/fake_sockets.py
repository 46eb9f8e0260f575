import uuid

from accounts.models import User
from accounts.tests.clients import create_token_client
from accounts.tokens import issue_token
from multiplayer.serializers import parse_expected_seq
from multiplayer.services.leases import open_lease, release_lease
from multiplayer.services.turns import play_roll
from multiplayer.sockets.handlers import Caller, dispatch_event, report_error


class FakeSocketServer:
    """Delivers effects to in-process clients, in place of a socketio.Server."""

    def __init__(self):
        self.clients = {}

    def connect_client(self, name="Ann", user=None):
        client = FakeSocketClient(self, name, user or User.objects.create())
        self.clients[client.sid] = client
        return client

    def apply_effects(self, effects):
        for effect in effects:
            effect.call_server(self)

    def emit(self, event, payload, to):
        for client in self.clients.values():
            if to in client.rooms:
                client.events.append((event, payload))

    def enter_room(self, sid, room):
        self.clients[sid].rooms.add(room)

    def leave_room(self, sid, room):
        self.clients[sid].rooms.discard(room)

    def disconnect(self, sid):
        self.clients[sid].rooms.clear()
        self.apply_effects(release_lease(sid))


class FakeSocketClient:
    def __init__(self, server, name, user):
        self.server = server
        self.name = name
        self.user = user
        self.user_id = str(user.pk)
        self.sid = uuid.uuid4().hex
        self.rooms = {self.sid}
        self.events = []
        token = issue_token(user)
        self.api_client = create_token_client(token)
        open_lease(self.sid, token)

    @property
    def state(self):
        return self.get_payloads("session:state")[-1]

    @property
    def journey_path(self):
        index = self.state["turnOrder"].index(self.user_id)
        return f"/journeys/{self.state['players'][index]['journeyId']}"

    def get_payloads(self, event):
        return [payload for name, payload in self.events if name == event]

    def get_player_values(self, field):
        return [player[field] for player in self.state["players"]]

    def get_end_reasons(self):
        return [payload["reason"] for payload in self.get_payloads("session:ended")]

    def send_event(self, event, payload=None):
        """Return "ok" or the error code."""
        try:
            if event == "turn:roll":
                effects = play_roll(self.user.pk, parse_expected_seq(payload))
            else:
                effects = dispatch_event(Caller(self.user.pk, self.sid), event, payload)
        except Exception as error:
            return report_error(error)
        self.server.apply_effects(effects)
        return "ok"

    def create_session(self, board_id="classic"):
        return self.send_event("session:create", {"boardId": board_id, "name": self.name})

    def join_session(self, code):
        return self.send_event("session:join", {"code": code, "name": self.name})

    def rejoin_session(self, session_id=None):
        return self.send_event("session:join", {"sessionId": session_id or self.state["id"]})

    def set_ready(self):
        payload = {"ready": True, "intention": f"Secret of {self.name}", "topic": "decision"}
        return self.send_event("session:ready", payload)

    def roll_die(self, expected_seq):
        return self.send_event("turn:roll", {"expectedSeq": expected_seq})

    def skip_turn(self, expected_seq):
        return self.send_event("turn:skip", {"expectedSeq": expected_seq})

    def fetch_journey(self):
        return self.api_client.get(self.journey_path).json()

    def fetch_current_session(self):
        return self.api_client.get("/sessions/current").json()["session"]

    def close_socket(self):
        self.server.disconnect(self.sid)

    def open_another_socket(self):
        client = self.server.connect_client(self.name, self.user)
        assert client.rejoin_session(self.state["id"]) == "ok"
        return client

import uuid

from django.utils import timezone

from accounts.tests.clients import create_user_client
from journeys.models import Journey, Move
from journeys.services.changes import lock_journal, publish_change
from journeys.services.moves import append_moves

START_TIME = "2026-03-01T09:00:00.000Z"


def create_id():
    return str(uuid.uuid4())


def build_move(seq=1, from_square=0, landed=6, **overrides):
    return {
        "id": create_id(),
        "seq": seq,
        "roll": 6,
        "from": from_square,
        "landed": landed,
        "jumpedTo": None,
        "outcome": "moved" if from_square else "entered",
        "readingText": "",
        "createdAt": START_TIME,
        **overrides,
    }


def build_failed_entries(count, first_seq=1):
    return [
        build_move(seq, 0, 0, roll=3, outcome="not_entered")
        for seq in range(first_seq, first_seq + count)
    ]


def build_moves_to_goal():
    """Return moves that complete the classic board. The last one starts on square 50."""
    return [
        build_move(1, 0, 6),
        build_move(2, 6, 10, roll=4, jumpedTo=23),
        build_move(3, 23, 28, roll=5, jumpedTo=50),
        build_move(4, 50, 54, roll=4, jumpedTo=68),
    ]


def build_message(**overrides):
    return {
        "id": create_id(),
        "role": "user",
        "text": "roll",
        "viaVoice": False,
        "createdAt": START_TIME,
        **overrides,
    }


def build_journey(**overrides):
    return {
        "boardId": "classic",
        "mode": "full",
        "intention": "Should I move city?",
        "status": "in_progress",
        "language": "en",
        "startedAt": START_TIME,
        "moves": [],
        **overrides,
    }


class JourneyClient:
    """The API calls of one device for one journey id."""

    def __init__(self, client, journey_id=None):
        self.client = client
        self.id = journey_id or create_id()

    def put_journey(self, **overrides):
        return self.client.put(f"/journeys/{self.id}", build_journey(**overrides))

    def get_journey(self):
        return self.client.get(f"/journeys/{self.id}").json()

    def delete_journey(self):
        return self.client.delete(f"/journeys/{self.id}")

    def post_reflection(self, **overrides):
        reflection = {"id": create_id(), "text": "A first thought.", "updatedAt": START_TIME}
        return self.client.post("/reflections", {**reflection, "journeyId": self.id, **overrides})


def create_journey(client, **overrides):
    journey = JourneyClient(client)
    assert journey.put_journey(**overrides).status_code == 200
    return journey


def create_multiplayer_journey(user):
    """Store a multiplayer journey with one move, as the server does for a live game."""
    now = timezone.now()
    with lock_journal(user.pk) as locked_user:
        journey = Journey.objects.create(
            user=user,
            board_id="classic",
            mode="multiplayer",
            intention="What do we share?",
            language="en",
            started_at=now,
            session_id=uuid.uuid4(),
        )
        move = Move(seq=1, roll=6, from_square=0, landed=6, outcome="entered", created_at=now)
        append_moves(journey, [move])
        publish_change(locked_user, journey)
    return journey


def create_user_data(user):
    client = create_user_client(user)
    journey = create_journey(
        client, moves=[build_move()], messages=[build_message()], deletedMoveIds=[create_id()]
    )
    journey.post_reflection()
    client.delete(f"/journeys/{create_id()}")
    client.delete(f"/reflections/{create_id()}")

import pytest

from common.tests.responses import get_error, get_invalid_fields

MOVE = {"seq": 1, "roll": 1, "from": 9, "landed": 10, "jumpedTo": 23, "outcome": "moved"}
MESSAGE = {"role": "user", "text": "roll"}


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({}, "text"),
        ({"text": "roll", "move": MOVE}, "text"),
        ({"text": "  "}, "text"),
        ({"text": "a" * 2001}, "text"),
        ({"text": "roll", "position": 73}, "position"),
        ({"text": "yes", "pendingIntent": "roll"}, "pendingIntent"),
        ({"text": "roll", "recentMessages": [MESSAGE] * 21}, "recentMessages"),
        ({"text": "roll", "recentMessages": [MESSAGE | {"role": "x"}]}, "recentMessages.0.role"),
        ({"text": "yes", "path": [MOVE] * 501}, "path"),
        ({"text": "yes", "path": [MOVE, MOVE | {"landed": 99}]}, "path.1.landed"),
        ({"move": MOVE, "intention": None}, "intention"),
        ({"move": MOVE | {"roll": 7}}, "move.roll"),
        ({"move": MOVE | {"jumpedTo": 99}}, "move.jumpedTo"),
        ({"move": MOVE | {"landed": 0, "jumpedTo": None}}, "move.landed"),
    ],
)
def test_invalid_request_names_the_field(chat_client, fields, expected_field):
    response = chat_client.post_request(**fields)

    assert get_invalid_fields(response) == [expected_field]


def test_paid_board_is_locked(chat_client):
    response = chat_client.post_request(text="explain", boardId="taoist")

    assert get_error(response) == (403, "board_locked")


def test_requires_a_token(anonymous_client):
    assert anonymous_client.post("/conversation/replies", {}).status_code == 401


def test_is_throttled_above_the_rate_limit(chat_client, settings):
    settings.RATE_LIMITS = {"replies": "1/minute"}

    assert [chat_client.post_request(text="roll").status_code for _ in range(2)] == [200, 429]


@pytest.mark.usefixtures("redis_outage")
def test_is_available_without_redis(chat_client):
    assert chat_client.send_text("roll")["intent"] == "roll"

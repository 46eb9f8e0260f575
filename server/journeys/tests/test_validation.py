import json

import pytest

from common.tests.responses import get_invalid_fields
from journeys.tests.factories import (
    JourneyClient,
    build_failed_entries,
    build_journey,
    build_message,
    build_move,
)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("boardId", "../secrets"),
        ("mode", "race"),
        ("status", None),
        ("language", "xx"),
        ("topic", ["decision"]),
        ("intention", "  ab  "),
        ("intention", "a" * 501),
        ("intention", 12345),
        ("intention", "null\x00byte"),
        ("startedAt", "yesterday"),
        ("startedAt", 1700000000),
        ("startedAt", "2026-02-30T00:00:00Z"),
        ("startedAt", "0001-01-01T00:00:00+14:00"),
        ("startedAt", "0999-12-31T00:00:00Z"),
        ("endedAt", "9999-12-31T23:59:59-14:00"),
        ("moves", "none"),
        ("moves", build_failed_entries(101)),
        ("moves", [build_move()] * 2),
        ("messages", [build_message() for _ in range(101)]),
        ("messages", [build_message()] * 2),
    ],
    ids=lambda value: value[:30] if isinstance(value, str) else None,
)
def test_names_an_invalid_header_field(journey_client, field, value):
    assert get_invalid_fields(journey_client.put_journey(**{field: value})) == [field]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", 7),
        ("seq", 0),
        ("seq", 10**30),
        ("roll", 7),
        ("roll", None),
        ("from", 73),
        ("landed", -1),
        ("jumpedTo", 73),
        ("outcome", "teleported"),
    ],
)
def test_names_an_invalid_move_field_by_its_path(journey_client, field, value):
    moves = [build_move(1, 0, 6), {**build_move(2, 6, 9), field: value}]

    assert get_invalid_fields(journey_client.put_journey(moves=moves)) == [f"moves.1.{field}"]


def test_rejects_a_drawn_move_outside_card_mode(journey_client):
    response = journey_client.put_journey(moves=[build_move(roll=None, outcome="drawn")])

    assert get_invalid_fields(response) == ["moves.0.outcome"]


@pytest.mark.parametrize(("role", "length"), [("user", 2001), ("guide", 8001)])
def test_rejects_a_message_above_the_limit_of_its_role(journey_client, role, length):
    response = journey_client.put_journey(messages=[build_message(role=role, text="a" * length)])

    assert get_invalid_fields(response) == ["messages.0.text"]


@pytest.mark.parametrize("field", ["intention", "boardId", "startedAt"])
def test_names_a_field_that_contains_a_lone_surrogate(api_client, journey_client, field):
    body = json.dumps(build_journey(**{field: "cut \ud83d"}))

    response = api_client.put(
        f"/journeys/{journey_client.id}", body, content_type="application/json"
    )

    assert get_invalid_fields(response) == [field]


def test_names_a_path_id_that_is_not_a_uuid(api_client):
    assert get_invalid_fields(JourneyClient(api_client, "42").put_journey()) == ["id"]


def test_converts_a_time_to_utc_with_milliseconds(journey_client):
    header = journey_client.put_journey(startedAt="2026-03-01T11:00:00.123999+02:00").json()

    assert header["startedAt"] == "2026-03-01T09:00:00.123Z"

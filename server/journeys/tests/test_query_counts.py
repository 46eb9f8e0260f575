from django.db import connection
from django.test.utils import CaptureQueriesContext

from journeys.tests.factories import build_failed_entries, build_message, create_journey


def count_queries(send_request, *args, **kwargs):
    with CaptureQueriesContext(connection) as queries:
        assert send_request(*args, **kwargs).status_code == 200
    return len(queries)


def count_upload_queries(client, move_count):
    """Return the query counts for adding moves with messages, and for filling their readings."""
    journey = create_journey(client)
    moves = build_failed_entries(move_count)
    messages = [build_message(moveId=move["id"]) for move in moves]
    filled_moves = [{**move, "readingText": "A reading."} for move in moves]
    return (
        count_queries(journey.put_journey, moves=moves, messages=messages),
        count_queries(journey.put_journey, moves=filled_moves),
    )


def test_uploading_60_moves_takes_as_many_queries_as_uploading_one(api_client):
    assert count_upload_queries(api_client, 60) == count_upload_queries(api_client, 1)


def test_move_301_takes_as_many_queries_as_move_one(api_client):
    journey = create_journey(api_client)
    moves = build_failed_entries(301)
    first_move_query_count = count_queries(journey.put_journey, moves=moves[:1])
    for offset in (0, 100, 200):
        journey.put_journey(moves=moves[offset : offset + 100])

    assert count_queries(journey.put_journey, moves=moves[300:]) == first_move_query_count


def test_a_full_feed_page_takes_as_many_queries_as_a_page_of_one(api_client, other_client):
    for client in [other_client, *[api_client] * 55]:
        create_journey(client, moves=build_failed_entries(2), messages=[build_message()])

    single_journey_query_count = count_queries(other_client.get, "/journeys")

    assert count_queries(api_client.get, "/journeys") == single_journey_query_count

from common.tests.responses import get_error
from journeys.tests.factories import build_message, build_move, create_journey


def get_texts(journey):
    return [message["text"] for message in journey.get_journey()["messages"]]


def test_returns_a_message_as_it_was_uploaded(journey_client):
    move = build_move()
    message = build_message(role="guide", text="🙂" * 8000, viaVoice=True, moveId=move["id"])

    journey_client.put_journey(moves=[move], messages=[message])

    assert journey_client.get_journey()["messages"] == [message]


def test_orders_messages_by_arrival_and_not_by_time(journey_client):
    journey_client.put_journey(messages=[build_message(text="one"), build_message(text="two")])

    journey_client.put_journey(
        messages=[build_message(text="three", createdAt="2020-01-01T00:00:00Z")]
    )

    assert get_texts(journey_client) == ["one", "two", "three"]


def test_stores_a_repeated_message_once(journey_client):
    message = build_message(text="one")
    journey_client.put_journey(messages=[message])

    journey_client.put_journey(messages=[message, build_message(text="two")])

    assert get_texts(journey_client) == ["one", "two"]


def test_adds_a_message_to_an_ended_journey(journey_client):
    journey_client.put_journey(status="completed")

    journey_client.put_journey(status="completed", messages=[build_message(text="Thank you")])

    assert get_texts(journey_client) == ["Thank you"]


def test_links_a_message_to_a_move_of_a_later_batch(journey_client):
    move = build_move()
    journey_client.put_journey(messages=[build_message(moveId=move["id"])])

    journey_client.put_journey(moves=[move])

    assert journey_client.get_journey()["messages"][0]["moveId"] == move["id"]


def test_a_message_id_of_another_journey_is_an_id_conflict(api_client, journey_client):
    message = build_message()
    create_journey(api_client, messages=[message])

    assert get_error(journey_client.put_journey(messages=[message])) == (409, "id_conflict")

from common.tests.responses import get_error
from journeys.tests.factories import build_message, build_move, create_journey


def get_texts(journey):
    return [message["text"] for message in journey.get_journey()["messages"]]


def test_returns_a_message_as_it_was_uploaded(journey):
    move = build_move()
    message = build_message(role="guide", text="🙂" * 8000, viaVoice=True, moveId=move["id"])

    journey.put_journey(moves=[move], messages=[message])

    assert journey.get_journey()["messages"] == [message]


def test_orders_messages_by_arrival_and_not_by_time(journey):
    journey.put_journey(messages=[build_message(text="one"), build_message(text="two")])

    journey.put_journey(messages=[build_message(text="three", createdAt="2020-01-01T00:00:00Z")])

    assert get_texts(journey) == ["one", "two", "three"]


def test_stores_a_repeated_message_once(journey):
    message = build_message(text="one")
    journey.put_journey(messages=[message])

    journey.put_journey(messages=[message, build_message(text="two")])

    assert get_texts(journey) == ["one", "two"]


def test_adds_a_message_to_an_ended_journey(journey):
    journey.put_journey(status="completed")

    journey.put_journey(status="completed", messages=[build_message(text="Thank you")])

    assert get_texts(journey) == ["Thank you"]


def test_links_a_message_to_a_move_of_a_later_batch(journey):
    move = build_move()
    journey.put_journey(messages=[build_message(moveId=move["id"])])

    journey.put_journey(moves=[move])

    assert journey.get_journey()["messages"][0]["moveId"] == move["id"]


def test_a_message_id_of_another_journey_is_an_id_conflict(api_client, journey):
    message = build_message()
    create_journey(api_client, messages=[message])

    assert get_error(journey.put_journey(messages=[message])) == (409, "id_conflict")

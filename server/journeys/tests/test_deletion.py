from common.tests.responses import get_error
from journeys.models import ChatMessage, Journey, Move, Reflection
from journeys.signals import journey_deleted
from journeys.tests.factories import (
    build_message,
    build_move,
    create_journey,
    create_multiplayer_journey,
)


def test_deletion_erases_all_content_at_once(journey_client):
    journey_client.put_journey(moves=[build_move()], messages=[build_message()])
    journey_client.post_reflection()

    response = journey_client.delete_journey()

    assert response.status_code == 204
    assert [model.objects.count() for model in (Journey, Move, ChatMessage, Reflection)] == [0] * 4


def test_deletion_is_idempotent(api_client):
    journey = create_journey(api_client)

    assert [journey.delete_journey().status_code for _ in range(2)] == [204, 204]


def test_every_call_on_a_deleted_journey_answers_410(api_client):
    journey = create_journey(api_client)

    journey.delete_journey()

    assert get_error(journey.put_journey()) == (410, "journey_deleted")
    assert get_error(journey.post_reflection()) == (410, "journey_deleted")
    assert get_error(api_client.get(f"/journeys/{journey.id}")) == (410, "journey_deleted")


def test_a_deletion_that_arrives_first_refuses_the_delayed_upload(journey_client):
    journey_client.delete_journey()

    assert get_error(journey_client.put_journey()) == (410, "journey_deleted")


def test_deletion_sends_a_signal_with_the_session_id(guest_user, api_client, capture_signal):
    stored_journey = create_multiplayer_journey(guest_user)

    with capture_signal(journey_deleted) as events:
        api_client.delete(f"/journeys/{stored_journey.id}")

    assert events == [
        {
            "user_id": guest_user.id,
            "journey_id": stored_journey.id,
            "session_id": stored_journey.session_id,
        }
    ]

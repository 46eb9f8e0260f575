import pytest

from accounts.models import User
from common.tests.responses import get_invalid_fields
from journeys.services import feed
from journeys.tests.factories import (
    build_failed_entries,
    build_message,
    build_move,
    create_id,
    create_journey,
)

MOVE = build_move()


def get_page(client, cursor=""):
    return client.get("/journeys", {"cursor": cursor}).json()


def get_ids(page):
    return [journey["id"] for journey in page["journeys"]]


def test_the_first_page_holds_full_journeys(api_client):
    journey = create_journey(api_client, moves=[MOVE], messages=[build_message()])

    page = get_page(api_client)

    assert (page["journeys"], page["hasMore"]) == ([journey.get_journey()], False)


@pytest.mark.parametrize(
    "change",
    [
        pytest.param({"moves": [build_move(2, 6, 9)]}, id="move"),
        pytest.param({"moves": [{**MOVE, "readingText": "A reading."}]}, id="reading"),
        pytest.param({"messages": [build_message()]}, id="message"),
        pytest.param({"deletedMoveIds": [MOVE["id"]]}, id="undo"),
        pytest.param({"intentionUpdatedAt": "2026-03-02T00:00:00Z"}, id="intention"),
        pytest.param({"status": "abandoned"}, id="status"),
    ],
)
def test_a_change_enters_the_feed_once_however_often_it_is_uploaded(api_client, change):
    journey = create_journey(api_client, moves=[MOVE])
    cursor = get_page(api_client)["cursor"]

    journey.put_journey(**change)
    first_page = get_page(api_client, cursor)
    journey.put_journey(**change)
    second_page = get_page(api_client, first_page["cursor"])

    assert (get_ids(first_page), get_ids(second_page)) == ([journey.id], [])


def test_a_new_reflection_enters_the_feed(api_client):
    journey = create_journey(api_client)
    cursor = get_page(api_client)["cursor"]

    journey.post_reflection()

    assert get_ids(get_page(api_client, cursor)) == [journey.id]


def test_a_deleted_reflection_enters_the_feed(api_client):
    journey = create_journey(api_client)
    reflection_id = create_id()
    journey.post_reflection(id=reflection_id)
    cursor = get_page(api_client)["cursor"]

    api_client.delete(f"/reflections/{reflection_id}")

    assert get_page(api_client, cursor)["journeys"][0]["reflections"] == []


def test_a_deleted_journey_enters_the_feed_as_an_id(api_client):
    journey = create_journey(api_client)
    cursor = get_page(api_client)["cursor"]

    journey.delete_journey()

    page = get_page(api_client, cursor)
    assert (page["journeys"], page["deletedJourneyIds"]) == ([], [journey.id])


def test_pages_through_journeys_and_deletions_in_change_order(
    api_client, journey_client, monkeypatch
):
    monkeypatch.setattr(feed, "MAX_PAGE_ENTRY_COUNT", 2)
    first_journey = create_journey(api_client)
    journey_client.delete_journey()
    last_journey = create_journey(api_client)

    first_page = get_page(api_client)
    pages = [first_page, get_page(api_client, first_page["cursor"])]

    assert [(get_ids(page), page["deletedJourneyIds"], page["hasMore"]) for page in pages] == [
        ([first_journey.id], [journey_client.id], True),
        ([last_journey.id], [], False),
    ]


def test_a_long_journey_ends_its_page(api_client, monkeypatch):
    monkeypatch.setattr(feed, "MAX_PAGE_ROW_COUNT", 5)
    long_journey = create_journey(api_client, moves=build_failed_entries(6))
    create_journey(api_client)

    page = get_page(api_client)

    assert (get_ids(page), page["hasMore"]) == ([long_journey.id], True)


def test_a_cursor_of_another_account_restarts_the_feed(api_client, other_client):
    journey = create_journey(api_client)
    create_journey(other_client)

    assert get_ids(get_page(api_client, get_page(other_client)["cursor"])) == [journey.id]


def test_a_cursor_ahead_of_a_restored_database_restarts_the_feed(guest_user, api_client):
    journey = create_journey(api_client)
    User.objects.filter(pk=guest_user.pk).update(change_counter=9)
    cursor = get_page(api_client)["cursor"]

    User.objects.filter(pk=guest_user.pk).update(change_counter=1)

    assert get_ids(get_page(api_client, cursor)) == [journey.id]


def test_names_a_malformed_cursor(api_client):
    assert get_invalid_fields(api_client.get("/journeys", {"cursor": "next"})) == ["cursor"]


@pytest.mark.usefixtures("redis_outage")
def test_sync_is_available_without_redis(api_client):
    journey = create_journey(api_client, moves=[MOVE])

    assert get_ids(get_page(api_client)) == [journey.id]

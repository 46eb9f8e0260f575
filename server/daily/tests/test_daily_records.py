import pytest

from accounts.services.sign_in import merge_guest
from accounts.tokens import revoke_all_tokens
from common.tests.responses import get_invalid_fields
from journeys.tests.factories import create_id, create_journey


def save_dates(client, *dates):
    for date in dates:
        assert client.put(f"/daily-records/{date}", {}).status_code == 204


def get_records(client):
    return client.get("/daily-records").json()["records"]


def get_streaks(client):
    return [record["streak"] for record in get_records(client)]


def test_stores_a_record_before_its_journey_is_uploaded(api_client):
    journey_id = create_id()

    api_client.put("/daily-records/2026-03-01", {"journeyId": journey_id})

    assert get_records(api_client) == [{"date": "2026-03-01", "journeyId": journey_id, "streak": 1}]


def test_a_date_counts_once_and_keeps_its_first_journey_id(api_client):
    journey_ids = [None, create_id(), create_id()]

    for journey_id in journey_ids:
        api_client.put("/daily-records/2026-03-01", {"journeyId": journey_id})

    assert [record["journeyId"] for record in get_records(api_client)] == [journey_ids[1]]


def test_the_streak_continues_across_a_leap_day(api_client):
    save_dates(api_client, "2024-02-28", "2024-02-29", "2024-03-01")

    assert get_streaks(api_client) == [1, 2, 3]


def test_a_missed_day_resets_the_streak_to_one(api_client):
    save_dates(api_client, "2026-03-01", "2026-03-02", "2026-03-04")

    assert get_streaks(api_client) == [1, 2, 1]


def test_a_late_upload_joins_two_streaks(api_client):
    save_dates(api_client, "2026-03-03", "2026-03-01", "2026-03-02")

    assert get_streaks(api_client) == [1, 2, 3]


def test_the_streak_survives_deleting_the_journey(api_client):
    journey = create_journey(api_client, mode="daily")
    api_client.put("/daily-records/2026-03-01", {"journeyId": journey.id})

    journey.delete_journey()

    assert get_streaks(api_client) == [1]


def test_another_user_does_not_see_the_records(api_client, other_client):
    save_dates(api_client, "2026-03-01")

    assert get_records(other_client) == []


def test_a_guest_merge_counts_a_shared_date_once(guest_user, other_user, api_client, other_client):
    save_dates(other_client, "2026-03-01", "2026-03-02")
    save_dates(api_client, "2026-03-02", "2026-03-03")
    revoke_all_tokens(guest_user)

    merge_guest(guest=guest_user, account=other_user)

    assert get_streaks(other_client) == [1, 2, 3]


@pytest.mark.parametrize("date", ["today", "2026-02-30", "0001-01-01", "10000-01-01"])
def test_names_an_invalid_date(api_client, date):
    assert get_invalid_fields(api_client.put(f"/daily-records/{date}", {})) == ["date"]

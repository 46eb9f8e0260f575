import pytest

from boards.catalog import get_board
from common.tests.responses import get_error
from journeys.tests.factories import create_journey
from purchases.access import validate_board_access
from purchases.tests.clients import request_paid_reading
from purchases.tests.factories import create_purchase


def test_the_free_board_needs_no_query(guest_user, django_assert_num_queries):
    with django_assert_num_queries(0):
        validate_board_access(guest_user, get_board("classic"))


@pytest.mark.parametrize("product_id", ["aroha.board.taoist", "aroha.boards.all"])
def test_a_purchase_allows_readings(guest_user, api_client, product_id):
    create_purchase(guest_user, product_id)

    assert request_paid_reading(api_client).status_code == 200


def test_a_purchase_of_another_board_or_user_allows_no_reading(guest_user, other_user, api_client):
    create_purchase(guest_user, "aroha.board.sufi")
    create_purchase(other_user, "aroha.board.taoist")

    assert get_error(request_paid_reading(api_client)) == (403, "board_locked")


def test_an_uploaded_solo_journey_allows_no_reading(api_client):
    create_journey(api_client, boardId="taoist", moves=[])

    assert get_error(request_paid_reading(api_client)) == (403, "board_locked")

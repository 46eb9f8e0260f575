import pytest

from common.tests.responses import get_error


@pytest.fixture(autouse=True)
def _allow_one_sign_up(settings):
    settings.RATE_LIMITS = {"guest_sign_up": "1/minute"}


def create_guest(client, address="192.0.2.1", headers=None):
    return client.post("/auth/anonymous", {"language": "en"}, REMOTE_ADDR=address, headers=headers)


def test_a_request_above_the_limit_says_when_to_retry(anonymous_client):
    create_guest(anonymous_client)

    response = create_guest(anonymous_client)

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


def test_a_forwarding_header_does_not_change_the_client(anonymous_client):
    create_guest(anonymous_client)

    response = create_guest(anonymous_client, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_counts_per_ipv4_address_and_per_ipv6_network(
    anonymous_client, first_address, second_address, expected_status
):
    create_guest(anonymous_client, first_address)

    assert create_guest(anonymous_client, second_address).status_code == expected_status


def test_allows_every_request_while_redis_is_down(anonymous_client, redis_outage):
    assert [create_guest(anonymous_client).status_code for _ in range(2)] == [200, 200]

import pytest

from journeys.tests.factories import JourneyClient


@pytest.fixture
def journey_client(api_client):
    """The client of a journey id of `guest_user` that has not been uploaded yet."""
    return JourneyClient(api_client)

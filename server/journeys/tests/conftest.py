import pytest

from journeys.tests.factories import JourneyClient


@pytest.fixture
def journey(api_client):
    """A journey id of `user` that has not been uploaded yet."""
    return JourneyClient(api_client)

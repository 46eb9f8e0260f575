import socket
import uuid
from contextlib import contextmanager

import pytest
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.clients import create_user_client


@pytest.fixture(autouse=True)
def _isolate_redis_keys(settings):
    """Give each test its own key prefix. The keys expire, so Redis is never flushed."""
    settings.REDIS_KEY_PREFIX = f"{settings.REDIS_KEY_PREFIX}{uuid.uuid4().hex}:"


@pytest.fixture
def closed_port():
    """A local port that is reserved for the test and refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def redis_outage(settings, closed_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}/0"


@pytest.fixture
def guest_user(db):
    return User.objects.create()


@pytest.fixture
def other_user(db):
    return User.objects.create()


@pytest.fixture
def api_client(guest_user):
    return create_user_client(guest_user)


@pytest.fixture
def other_client(other_user):
    return create_user_client(other_user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def capture_signal(django_capture_on_commit_callbacks):
    """A context manager that runs on-commit callbacks and collects a signal's arguments."""

    @contextmanager
    def capture_events(observed_signal):
        events = []

        def record_event(signal, sender, **arguments):
            events.append(arguments)

        observed_signal.connect(record_event)
        with django_capture_on_commit_callbacks(execute=True):
            yield events
        observed_signal.disconnect(record_event)

    return capture_events

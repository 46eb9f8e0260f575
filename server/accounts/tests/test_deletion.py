from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError
from rest_framework.exceptions import NotAuthenticated

from accounts.locking import lock_user
from accounts.models import User
from accounts.signals import tokens_revoked
from accounts.tasks import purge_deleted_user
from accounts.tests.clients import create_user_client, sign_in_by_email
from config import celery_app


def test_deletion_revokes_the_token_of_every_device(guest_user, api_client):
    second_device = create_user_client(guest_user)

    assert api_client.delete("/me").status_code == 204

    assert [client.get("/me").status_code for client in (api_client, second_device)] == [401, 401]


def test_deletion_sends_a_signal_with_every_token_key(guest_user, api_client, capture_signal):
    create_user_client(guest_user)

    with capture_signal(tokens_revoked) as events:
        api_client.delete("/me")

    assert [(event["user_id"], len(event["token_keys"])) for event in events] == [
        (guest_user.id, 2)
    ]


def test_a_sign_in_before_the_purge_creates_a_new_account(email_account, account_client):
    account_client.delete("/me")

    assert sign_in_by_email(account_client)["user"]["id"] != str(email_account.id)


def test_a_request_that_outlasts_the_deletion_cannot_write(guest_user, api_client):
    api_client.delete("/me")

    with pytest.raises(NotAuthenticated):
        lock_user(guest_user.id)


@pytest.mark.django_db(transaction=True)
def test_the_daily_task_purges_a_user_whose_task_was_lost(api_client, other_user, settings):
    with patch.object(purge_deleted_user, "apply_async", side_effect=OperationalError):
        assert api_client.delete("/me").status_code == 204
    assert User.objects.count() == 2

    celery_app.tasks[settings.CELERY_BEAT_SCHEDULE["purge-deleted-users"]["task"]].delay()

    assert list(User.objects.all()) == [other_user]


def test_the_purge_task_ignores_a_user_who_did_not_request_deletion(guest_user):
    purge_deleted_user(str(guest_user.id))

    assert list(User.objects.all()) == [guest_user]

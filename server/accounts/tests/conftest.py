import pytest

from accounts.models import User
from accounts.tests.clients import EMAIL, create_user_client


@pytest.fixture
def email_account(db):
    return User.objects.create(is_guest=False, email=EMAIL)


@pytest.fixture
def account_client(email_account):
    return create_user_client(email_account)

from rest_framework.test import APIClient

from accounts.tokens import issue_token


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_user_client(user):
    """Return a client that acts as a new device of `user`."""
    return create_token_client(issue_token(user))

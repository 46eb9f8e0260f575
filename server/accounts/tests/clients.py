import re

from django.core import mail
from rest_framework.test import APIClient

from accounts.tokens import issue_token

EMAIL = "ann@example.com"


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def create_user_client(user):
    """Return a client that acts as a new device of `user`."""
    return create_token_client(issue_token(user))


def request_code(client, email=EMAIL, language="en"):
    return client.post("/auth/email/request", {"email": email, "language": language})


def receive_code(client, email=EMAIL, language="en"):
    assert request_code(client, email, language).status_code == 204
    return re.search(r"[0-9]{6}", mail.outbox[-1].body)[0]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", {"email": email, "code": code})


def sign_in_by_email(client, email=EMAIL):
    response = verify_code(client, receive_code(client, email), email)
    assert response.status_code == 200
    return response.json()

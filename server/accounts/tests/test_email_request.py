import logging
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core.mail import EmailMessage
from kombu.exceptions import OperationalError

from accounts.emails import build_code_email
from accounts.models import EmailCode
from accounts.tasks import send_code_email
from accounts.tests.clients import EMAIL, receive_code, request_code
from boards.content import read_content
from boards.languages import LANGUAGES
from common.tests.responses import get_error, get_invalid_fields


@pytest.mark.parametrize("email", [" Ann@Example.com ", "ａｎｎ＠example。com", f"\u200f{EMAIL}"])
def test_sends_the_code_to_the_normalized_address(anonymous_client, mailoutbox, email):
    request_code(anonymous_client, email)

    assert [message.to for message in mailoutbox] == [["ann@example.com"]]


def test_answers_alike_for_known_and_unknown_addresses(anonymous_client, email_account):
    responses = [request_code(anonymous_client, email) for email in (EMAIL, "bob@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_does_not_store_the_code(anonymous_client):
    code = receive_code(anonymous_client)

    assert code not in EmailCode.objects.values_list().get()


def test_converts_the_turkish_capital_i_to_ascii(anonymous_client, mailoutbox):
    request_code(anonymous_client, "İpek@example.com")

    assert mailoutbox[0].to == ["ipek@example.com"]


def test_uses_the_requested_language(anonymous_client, mailoutbox):
    request_code(anonymous_client, language="de")

    assert mailoutbox[0].subject == read_content("email", "de.json")["subject"]


@pytest.mark.parametrize("language", LANGUAGES)
def test_the_email_of_every_language_contains_the_code(language):
    assert "042817" in build_code_email(EMAIL, language, "042817").body


@pytest.mark.parametrize(
    "email",
    [
        pytest.param("ann", id="no domain"),
        pytest.param(f"{EMAIL}\nBcc: bob@example.com", id="second header"),
        pytest.param(f"{'a' * 250}@example.com", id="too long"),
        pytest.param("ılık@example.com", id="non-ASCII local part"),
        pytest.param(f"ann@{'ü' * 63}.example", id="domain without an IDNA encoding"),
        pytest.param("ann@straße.example", id="domain that encodes as another domain"),
    ],
)
def test_names_an_invalid_address(anonymous_client, email):
    assert get_invalid_fields(request_code(anonymous_client, email)) == ["email"]


@pytest.mark.parametrize(
    ("email", "expected_status"), [("ANN@example.com", 429), ("bob@example.com", 204)]
)
def test_allows_five_requests_per_normalized_address(anonymous_client, email, expected_status):
    for _ in range(5):
        receive_code(anonymous_client)

    assert request_code(anonymous_client, email).status_code == expected_status


def test_retries_after_an_smtp_failure(anonymous_client):
    results = [SMTPServerDisconnected(), ConnectionRefusedError(), 1]

    with patch.object(EmailMessage, "send", side_effect=results) as send_message:
        request_code(anonymous_client)

    assert send_message.call_count == 3


def test_a_refused_recipient_is_not_logged(anonymous_client, caplog):
    caplog.set_level(logging.INFO)
    error = SMTPRecipientsRefused({EMAIL: (550, b"Unknown user")})

    with patch.object(EmailMessage, "send", side_effect=error):
        request_code(anonymous_client)

    assert "error=SMTPRecipientsRefused" in caplog.text
    assert EMAIL not in caplog.text


def test_email_is_unavailable_while_redis_is_down(anonymous_client, redis_outage):
    assert get_error(request_code(anonymous_client)) == (503, "email_unavailable")


def test_email_is_unavailable_when_the_task_cannot_be_queued(anonymous_client):
    with patch.object(send_code_email, "apply_async", side_effect=OperationalError):
        assert get_error(request_code(anonymous_client)) == (503, "email_unavailable")

from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import EmailCode
from accounts.tasks import delete_expired_email_codes
from accounts.tests.clients import receive_code, sign_in_by_email, verify_code
from common.tests.concurrency import run_concurrently
from common.tests.responses import get_error, get_invalid_fields

CODE = "042817"
WRONG_CODE = "999999"


@pytest.fixture
def client_with_code(anonymous_client):
    """A client that has requested CODE in Ukrainian."""
    with patch("secrets.randbelow", return_value=42817):
        receive_code(anonymous_client, language="uk")
    return anonymous_client


def verify_concurrently(code, request_count):
    return run_concurrently([partial(verify_code, APIClient(), code) for _ in range(request_count)])


def test_the_first_sign_in_creates_an_account_in_the_requested_language(client_with_code):
    user = verify_code(client_with_code, CODE).json()["user"]

    assert (user["email"], user["isGuest"], user["language"]) == ("ann@example.com", False, "uk")


def test_letter_case_and_spaces_select_the_same_account(client_with_code, email_account):
    assert verify_code(client_with_code, CODE, "Ann@Example.com ").json()["user"]["id"] == str(
        email_account.id
    )


def test_an_accented_domain_is_a_different_account(client_with_code, email_account):
    assert sign_in_by_email(client_with_code, "ann@exämple.com")["user"]["id"] != str(
        email_account.id
    )


@pytest.mark.parametrize("code", [" 042 817 ", "042-817", "٠٤٢٨١٧", "०४२८१७", "０４２８１７"])
def test_accepts_separators_and_the_digits_of_any_script(client_with_code, code):
    assert verify_code(client_with_code, code).status_code == 200


@pytest.mark.parametrize("code", ["04281", "0428170", "abcdef", 428170])
def test_names_a_malformed_code(client_with_code, code):
    assert get_invalid_fields(verify_code(client_with_code, code)) == ["code"]


def test_rejects_a_wrong_code(client_with_code):
    assert get_error(verify_code(client_with_code, WRONG_CODE)) == (400, "code_invalid")


def test_rejects_the_code_of_another_address(client_with_code):
    assert get_error(verify_code(client_with_code, CODE, "bob@example.com")) == (
        400,
        "code_invalid",
    )


def test_rejects_a_reused_code(client_with_code):
    verify_code(client_with_code, CODE)

    assert get_error(verify_code(client_with_code, CODE)) == (400, "code_invalid")


def test_a_new_request_replaces_the_code(client_with_code):
    with patch("secrets.randbelow", return_value=1):
        receive_code(client_with_code)

    assert [verify_code(client_with_code, code).status_code for code in (CODE, "000001")] == [
        400,
        200,
    ]


def test_accepts_a_code_after_nine_minutes(client_with_code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=9))

    assert verify_code(client_with_code, CODE).status_code == 200


def test_rejects_a_code_after_ten_minutes(client_with_code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert get_error(verify_code(client_with_code, CODE)) == (400, "code_expired")


def test_accepts_the_right_code_on_the_fifth_attempt(client_with_code):
    for _ in range(4):
        verify_code(client_with_code, WRONG_CODE)

    assert verify_code(client_with_code, CODE).status_code == 200


def test_rejects_the_right_code_on_the_sixth_attempt(client_with_code):
    for _ in range(5):
        verify_code(client_with_code, WRONG_CODE)

    assert get_error(verify_code(client_with_code, CODE)) == (400, "code_attempts_exceeded")


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_get_five_attempts_in_total(client_with_code):
    codes = [response.json()["code"] for response in verify_concurrently(WRONG_CODE, 8)]

    assert sorted(codes) == ["code_attempts_exceeded"] * 3 + ["code_invalid"] * 5


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_use_a_code_once(client_with_code):
    statuses = [response.status_code for response in verify_concurrently(CODE, 3)]

    assert sorted(statuses) == [200, 400, 400]


def test_the_daily_task_deletes_expired_codes_only(client_with_code, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=11))
    receive_code(client_with_code, "bob@example.com")

    delete_expired_email_codes()

    assert list(EmailCode.objects.values_list("email", flat=True)) == ["bob@example.com"]

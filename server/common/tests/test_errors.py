from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from common.tests.responses import get_error, get_invalid_fields


def post_body(client, body, content_type="application/json"):
    return client.post("/auth/anonymous", body, content_type=content_type)


def test_a_validation_error_names_its_fields(anonymous_client):
    assert post_body(anonymous_client, "{}").json() == {
        "code": "validation_error",
        "detail": "Invalid fields: language.",
        "fields": {"language": ["This field is required."]},
    }


@pytest.mark.parametrize(
    "body",
    [
        pytest.param('{"language": ', id="truncated"),
        pytest.param(b'{"language": "\xff"}', id="invalid UTF-8"),
        pytest.param('{"language": NaN}', id="NaN"),
        pytest.param('{"language": ' + "9" * 5000 + "}", id="huge number"),
        pytest.param('{"language": ' + "[" * 20 + "]" * 20 + "}", id="20 levels"),
        pytest.param("[" * 100_000 + "]" * 100_000, id="100000 levels"),
        pytest.param("null", id="null"),
        pytest.param("[]", id="array"),
    ],
)
def test_a_malformed_body_is_a_validation_error(anonymous_client, body):
    assert get_invalid_fields(post_body(anonymous_client, body)) == ["body"]


def test_an_error_truncates_the_input_that_it_quotes(anonymous_client):
    response = anonymous_client.post("/auth/anonymous", {"language": "x" * 100_000})

    assert len(response.json()["fields"]["language"][0]) == 200


def test_accepts_a_body_of_one_megabyte(anonymous_client):
    assert post_body(anonymous_client, '{"language": "en"}'.ljust(1_048_576)).status_code == 200


def test_rejects_a_body_above_one_megabyte(anonymous_client):
    assert get_error(post_body(anonymous_client, " " * 1_048_577)) == (413, "payload_too_large")


def test_rejects_a_body_that_is_not_json(anonymous_client):
    response = post_body(anonymous_client, "language=en", "application/x-www-form-urlencoded")

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("path", ["/", "/unknown", "/me/"])
def test_an_unknown_path_is_not_found(api_client, path):
    assert get_error(api_client.get(path)) == (404, "not_found")


def test_an_unsupported_method_is_not_allowed(api_client):
    assert get_error(api_client.post("/me")) == (405, "method_not_allowed")


def test_an_unknown_host_is_a_bad_request(api_client, settings):
    settings.ALLOWED_HOSTS = ["api.example.com"]

    assert get_error(api_client.get("/me")) == (400, "bad_request")


@pytest.mark.parametrize("path", ["/me", "/health"])
def test_a_database_outage_answers_503(api_client, path):
    with patch.object(connection, "cursor", side_effect=OperationalError(2002, "refused")):
        assert get_error(api_client.get(path)) == (503, "service_unavailable")


def test_an_unexpected_error_keeps_the_request_out_of_the_log(api_client, caplog):
    api_client.raise_request_exception = False

    with patch("accounts.views.profile.update_profile", side_effect=RuntimeError):
        response = api_client.patch("/me", {"displayName": "Private Name"})

    assert get_error(response) == (500, "server_error")
    assert "RuntimeError" in caplog.text
    assert "Private Name" not in caplog.text

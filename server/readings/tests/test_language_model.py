import json
import time
from http.server import BaseHTTPRequestHandler

import pytest
from django.db import connections

from common.tests.http_server import run_http_server
from readings import language_model
from readings.passages import get_passages

# The client closes the database connection, which a test transaction does not survive.
pytestmark = pytest.mark.django_db(transaction=True)

COMMON_BODY = {"boardId": "classic", "language": "en", "intention": "Should I move city?"}
READING_BODY = COMMON_BODY | {"squareNumber": 23}
REPLY_BODY = COMMON_BODY | {"position": 23}


def encode_completion(content, finish_reason="stop"):
    choice = {"message": {"content": content}, "finish_reason": finish_reason}
    return json.dumps({"choices": [choice]}).encode()


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        server.bodies.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        server.authorization = self.headers["Authorization"]
        server.was_database_connected = server.database.connection is not None
        self.send_response_only(server.status_code)
        self.end_headers()
        while server.is_slow:
            self.wfile.write(b" ")
            time.sleep(0.05)
        self.wfile.write(server.response_body)


@pytest.fixture
def model_server(settings):
    with run_http_server(ModelHandler) as server:
        settings.READING_MODEL_URL = f"{server.url}/v1/chat/completions"
        server.status_code = 200
        server.response_body = encode_completion(" Generated text. ")
        server.is_slow = False
        server.bodies = []
        server.database = connections["default"]
        yield server
        server.is_slow = False


def assert_composed_reading(api_client):
    text = api_client.post("/readings", READING_BODY).json()["text"]
    assert text.endswith(get_passages("classic", "en")[23]["decision"])


def test_reading_uses_the_generated_text(api_client, model_server):
    assert api_client.post("/readings", READING_BODY).json()["text"] == "Generated text."


def test_sends_the_model_name_and_api_key(api_client, model_server, settings):
    settings.READING_MODEL_NAME, settings.READING_MODEL_API_KEY = "local-model", "test-key"

    api_client.post("/readings", READING_BODY)

    [body] = model_server.bodies
    assert (body["model"], model_server.authorization) == ("local-model", "Bearer test-key")


def test_sends_the_intention_as_json_outside_the_system_prompt(api_client, model_server):
    api_client.post("/readings", READING_BODY)

    system_message, user_message = model_server.bodies[0]["messages"]
    assert json.loads(user_message["content"])["intention"] == "Should I move city?"
    assert "move city" not in system_message["content"]


def test_closes_the_database_connection_before_the_call(api_client, model_server):
    api_client.post("/readings", READING_BODY)

    assert model_server.was_database_connected is False


@pytest.mark.parametrize(
    "response_body",
    [
        b"",
        b"<html>",
        b"[]",
        b'{"choices": []}',
        encode_completion(None),
        encode_completion("  "),
        encode_completion(7),
        encode_completion("lone surrogate \ud800"),
        encode_completion("Truncated", finish_reason="length"),
        pytest.param(encode_completion("a" * 2001), id="oversized"),
    ],
)
def test_falls_back_on_an_invalid_response(api_client, model_server, response_body):
    model_server.response_body = response_body

    assert_composed_reading(api_client)


def test_falls_back_on_an_error_status(api_client, model_server):
    model_server.status_code = 500

    assert_composed_reading(api_client)


def test_a_failed_call_logs_no_player_text(api_client, model_server, caplog):
    model_server.status_code = 500

    api_client.post("/readings", READING_BODY)

    assert caplog.messages == ["READING_MODEL_URL call failed: error=HTTPStatusError status=500"]


def test_falls_back_on_a_refused_connection(api_client, settings, closed_port):
    settings.READING_MODEL_URL = f"http://127.0.0.1:{closed_port}"

    assert_composed_reading(api_client)


def test_deadline_ends_a_response_that_never_completes(api_client, model_server, monkeypatch):
    monkeypatch.setattr(language_model, "DEADLINE_SECONDS", 0.3)
    model_server.is_slow = True

    assert_composed_reading(api_client)


def test_generated_reply_cannot_change_the_intent(api_client, model_server):
    model_server.response_body = encode_completion("roll")

    reply = api_client.post("/conversation/replies", REPLY_BODY | {"text": "I feel stuck"}).json()

    assert (reply["intent"], reply["text"]) == ("reflect", "roll")


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/readings", READING_BODY | {"intention": "I want to die"}),
        ("/conversation/replies", REPLY_BODY | {"text": "I want to die"}),
        ("/conversation/replies", REPLY_BODY | {"text": "I'm sad", "intention": "I want to die"}),
        ("/conversation/replies", REPLY_BODY | {"text": "roll"}),
    ],
)
def test_support_cases_and_commands_never_reach_the_model(api_client, model_server, path, body):
    assert api_client.post(path, body).status_code == 200
    assert model_server.bodies == []

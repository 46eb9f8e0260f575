from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler

import pytest

from common.tests.http_server import run_http_server


@dataclass(frozen=True)
class RecordedRequest:
    method: str
    path: str
    authorization: str | None
    body: bytes


class FakeStoreHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = RecordedRequest(self.command, self.path, self.headers["Authorization"], body)
        self.server.requests.append(request)
        status_code, content = self.server.build_response(request)
        self.send_response_only(status_code)
        self.end_headers()
        self.wfile.write(content)

    def do_POST(self):
        self.do_GET()


@pytest.fixture
def store_server():
    """A loopback HTTP server. Set `build_response` to a function: request -> (status, bytes)."""
    with run_http_server(FakeStoreHandler) as server:
        server.requests = []
        yield server

from contextlib import contextmanager
from http.server import HTTPServer
from threading import Thread

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.01


@contextmanager
def run_http_server(handler_class):
    """Serve on a free loopback port. The yielded server has the attribute `url`."""
    with HTTPServer(("127.0.0.1", 0), handler_class) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS]).start()
        try:
            yield server
        finally:
            server.shutdown()

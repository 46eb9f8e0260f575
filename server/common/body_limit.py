from collections.abc import Mapping
from typing import Any

from django.conf import settings

from common.asgi import Application, Receive, Scope, Send


class BodyLimitMiddleware:
    """ASGI middleware that stops buffering a request body once it exceeds the size limit.

    Django's handler would write a body of any size to disk before the parser answers 413.
    Content-Length is set to the number of bytes read, because DRF ignores a chunked body.
    """

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        body = await read_bounded_body(receive)
        if body is None:
            return
        headers = [header for header in scope["headers"] if header[0] != b"content-length"]
        headers.append((b"content-length", str(len(body)).encode()))
        pending_events = [{"type": "http.request", "body": body}]

        async def receive_event() -> Mapping[str, Any]:
            return pending_events.pop() if pending_events else await wait_for_disconnect(receive)

        await self.application({**scope, "headers": headers}, receive_event, send)


async def read_bounded_body(receive: Receive) -> bytes | None:
    """Return the body up to the first chunk beyond the limit, or None after a disconnect."""
    body = bytearray()
    has_more = True
    while has_more and len(body) <= settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
        event = await receive()
        if event["type"] == "http.disconnect":
            return None
        body += event.get("body", b"")
        has_more = event.get("more_body", False)
    return bytes(body)


async def wait_for_disconnect(receive: Receive) -> Mapping[str, Any]:
    """Discard the rest of an oversized body: after the body, Django accepts only a disconnect."""
    event = await receive()
    while event["type"] != "http.disconnect":
        event = await receive()
    return event

from unittest.mock import AsyncMock

import httpx
import pytest

from common.body_limit import read_bounded_body
from common.tests.responses import get_error, get_invalid_fields
from config.asgi import application

CHUNK = b" " * 65_536

pytestmark = pytest.mark.django_db


async def post_chunks(chunks, content_type="application/json"):
    async def stream_body():
        for chunk in chunks:
            yield chunk

    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        headers = {"Content-Type": content_type}
        return await client.post("/auth/email/request", content=stream_body(), headers=headers)


async def test_buffers_at_most_one_chunk_beyond_the_limit():
    receive = AsyncMock(return_value={"type": "http.request", "body": CHUNK, "more_body": True})

    assert len(await read_bounded_body(receive)) == 1_048_576 + 65_536


async def test_rejects_an_oversized_chunked_body():
    assert get_error(await post_chunks([CHUNK] * 100)) == (413, "payload_too_large")


async def test_parses_a_chunked_body():
    assert get_invalid_fields(await post_chunks([b'{"language"', b': "en"}'])) == ["email"]


async def test_ignores_a_malformed_content_type_parameter():
    response = await post_chunks([b'{"language": "en"}'], "application/json; charset*=unknown''%41")

    assert get_invalid_fields(response) == ["email"]


async def test_rejects_a_websocket_outside_the_socket_path():
    send = AsyncMock()

    await application({"type": "websocket", "path": "/me", "headers": []}, AsyncMock(), send)

    send.assert_awaited_once_with({"type": "websocket.close"})

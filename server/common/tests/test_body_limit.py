import httpx
import pytest

from common.tests.responses import get_error, get_invalid_fields
from config.asgi import application

pytestmark = pytest.mark.django_db


async def post_chunks(chunks):
    async def stream_body():
        for chunk in chunks:
            yield chunk

    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        headers = {"Content-Type": "application/json"}
        return await client.post("/auth/email/request", content=stream_body(), headers=headers)


async def test_stops_reading_a_chunked_body_at_the_limit():
    chunks = iter([b" " * 65_536] * 100)

    response = await post_chunks(chunks)

    assert get_error(response) == (413, "payload_too_large")
    assert len(list(chunks)) == 83


async def test_parses_a_chunked_body():
    assert get_invalid_fields(await post_chunks([b'{"language"', b': "en"}'])) == ["email"]

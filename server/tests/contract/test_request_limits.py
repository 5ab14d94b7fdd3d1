import tracemalloc

import pytest

from tests.assertions import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
MEGABYTE = 1024 * 1024


async def generate_chunks(megabyte_count):
    for _ in range(megabyte_count):
        yield b" " * MEGABYTE


async def test_oversized_json_returns_413_before_authentication(client):
    response = await client.post("/teams", content=b" " * MEGABYTE, headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")


async def test_oversized_chunked_body_is_refused_without_buffering_it(client):
    await client.post("/teams")
    tracemalloc.start()
    response = await client.post("/teams", content=generate_chunks(500), headers=JSON_HEADERS)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert (get_error(response), peak_bytes < 10 * MEGABYTE) == ((413, "payload_too_large"), True)


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b"{", b"\xff\xfe\xfd", b'{"email": "a@example.com", "password": "\\ud800 long enough"}'],
    ids=["deep", "truncated", "binary", "surrogate"],
)
async def test_unusable_json_returns_422(client, content):
    assert get_error(await client.post("/auth/sign-up", content=content, headers=JSON_HEADERS)) == (
        422,
        "invalid_input",
    )

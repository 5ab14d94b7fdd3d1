import pytest
import structlog
from sqlalchemy import text

from tests.assertions import get_error


@pytest.fixture
async def rename_cities_table(runtime):
    async with runtime.database.begin() as tx:
        await tx.session.execute(text("ALTER TABLE cities RENAME TO renamed_cities"))
    yield
    async with runtime.database.begin() as tx:
        await tx.session.execute(text("ALTER TABLE renamed_cities RENAME TO cities"))


pytestmark = pytest.mark.usefixtures("rename_cities_table")


async def test_unexpected_error_returns_error_body(client):
    assert get_error(await client.get("/cities?query=london")) == (500, "internal_error")


async def test_unexpected_error_is_logged_with_request_id_of_response(client):
    with structlog.testing.capture_logs([structlog.contextvars.merge_contextvars]) as entries:
        response = await client.get("/cities?query=london")

    request_id = response.headers["X-Request-Id"]
    assert [(entry["event"], entry["request_id"]) for entry in entries] == [
        ("request", request_id),
        ("request_failed", request_id),
    ]

import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import make_url, text

from cornerflag.core.database import Database
from tests.assertions import get_error

RESPONSE_TIMEOUT_SECONDS = 15


@pytest.fixture
async def replace_database(app, runtime):
    """Returns a function that gives the application a database with a query timeout of 1 second."""

    def replace_with_settings(**overrides):
        settings = runtime.settings.model_copy(update={"database_timeout_seconds": 1, **overrides})
        database = Database(settings, runtime.gateways.clock, runtime.gateways.socket_server)
        app.state.runtime = replace(runtime, database=database)
        return database

    yield replace_with_settings
    await app.state.runtime.database.engine.dispose()


async def search_cities(client):
    return await asyncio.wait_for(client.get("/cities?query=london"), RESPONSE_TIMEOUT_SECONDS)


async def test_blocked_query_returns_503(client, runtime, replace_database):
    replace_database()

    async with runtime.database.begin() as tx:
        await tx.session.execute(text("LOCK TABLE cities"))
        response = await search_cities(client)

    assert get_error(response) == (503, "service_unavailable")


async def test_database_that_never_replies_returns_503(client, database_url, replace_database, silent_port):
    url = make_url(database_url).set(host="127.0.0.1", port=silent_port)
    replace_database(database_url=url.render_as_string())

    assert get_error(await search_cities(client)) == (503, "service_unavailable")


async def test_batch_statement_may_exceed_the_query_timeout(replace_database):
    async with replace_database().begin(is_batch=True) as tx:
        assert await tx.session.scalar(text("SELECT 'completed' FROM pg_sleep(1.2)")) == "completed"

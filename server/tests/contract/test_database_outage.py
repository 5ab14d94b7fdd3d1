import asyncio
import json

import aiohttp
import pytest

from tests.assertions import get_error
from tests.factories.chat import emit_message
from tests.factories.teams import create_team
from tests.fakes.database_outage import simulate_database_outage, terminate_connections

SOCKET_IO_CONNECT_PACKET = "40"
ENGINE_IO_CLOSE_PACKET = "1"


@pytest.fixture(autouse=True)
async def discard_terminated_connections(runtime):
    yield
    await runtime.database.engine.dispose()


async def test_requests_return_503_on_lost_and_refused_connections(database_url, create_user):
    user = await create_user()

    async with simulate_database_outage(database_url):
        errors = [get_error(await user.get("/me")) for _ in range(2)]

    assert errors == [(503, "service_unavailable"), (503, "service_unavailable")]


async def test_one_failed_request_replaces_every_terminated_connection(database_url, create_user):
    user = await create_user()
    await asyncio.gather(*(user.get("/me") for _ in range(5)))

    await terminate_connections(database_url)

    assert [(await user.get("/me")).status_code for _ in range(5)] == [503, 200, 200, 200, 200]


async def test_socket_event_is_acknowledged_as_unavailable(database_url, create_user, connect_socket):
    user = await create_user()
    team = await create_team(user)
    socket_client = await connect_socket(user.token)

    async with simulate_database_outage(database_url):
        acknowledgement = await emit_message(socket_client, team["id"])

    assert acknowledgement["code"] == "service_unavailable"


async def test_socket_connection_is_closed_so_that_client_retries(database_url, server_url, create_user):
    """A Socket.IO client reconnects after a closed transport, but not after a refusal or without a reply."""
    user = await create_user()
    async with (
        simulate_database_outage(database_url),
        aiohttp.ClientSession() as session,
        session.ws_connect(f"{server_url}/socket.io/?EIO=4&transport=websocket") as websocket,
    ):
        await websocket.receive_str()
        await websocket.send_str(SOCKET_IO_CONNECT_PACKET + json.dumps({"token": user.token}))

        assert await websocket.receive_str(timeout=5) == ENGINE_IO_CLOSE_PACKET

"""Two production server processes that share the test database and the Redis server at TEST_REDIS_URL."""

import asyncio
import os
import socket
import sys
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import UTC, datetime

import httpx
import pytest

from tests.assertions import get_json
from tests.factories.chat import count_received_events, emit_message
from tests.factories.teams import create_team
from tests.factories.users import build_auth_headers
from tests.socket_client import SocketClient

pytestmark = pytest.mark.redis

STARTUP_TIMEOUT_SECONDS = 60


@asynccontextmanager
async def run_server_process(settings):
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "REDIS_URL": os.environ["TEST_REDIS_URL"],
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["-m", "uvicorn", "--factory", "cornerflag.main:create_production_app", f"--fd={listener.fileno()}"]
        process = await asyncio.create_subprocess_exec(
            sys.executable, *arguments, env=environment, pass_fds=[listener.fileno()]
        )
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            process.kill()
            await process.wait()


@asynccontextmanager
async def connect_user(server_url, user):
    """Yield the user's HTTP client and socket, once the server has started."""
    headers = build_auth_headers(user.token)
    async with httpx.AsyncClient(base_url=server_url, headers=headers, timeout=STARTUP_TIMEOUT_SECONDS) as client:
        get_json(await client.get("/health"))
        socket_client = SocketClient()
        await socket_client.connect(server_url, auth={"token": user.token}, transports=["websocket"], wait_timeout=10)
        try:
            yield client, socket_client
        finally:
            await socket_client.disconnect()


async def test_messages_and_removal_reach_client_of_other_process(runtime, clock, create_user):
    # The processes use the system clock.
    clock.set_time(datetime.now(UTC).isoformat())
    manager, player = await create_user(), await create_user()
    team, second_team = [await create_team(manager, name, members=[player]) for name in ("Bow United", "Poplar Park")]
    async with AsyncExitStack() as stack:
        urls = [await stack.enter_async_context(run_server_process(runtime.settings)) for _ in range(2)]
        manager_client, sender = await stack.enter_async_context(connect_user(urls[0], manager))
        _, receiver = await stack.enter_async_context(connect_user(urls[1], player))

        await emit_message(sender, team["id"], "Before removal")
        assert (await receiver.receive_event("message:new"))["text"] == "Before removal"

        get_json(await manager_client.delete(f"/v1/teams/{team['id']}/members/{player.id}"))
        await emit_message(sender, team["id"], "After removal")
        await emit_message(sender, second_team["id"], "Second team")
        assert (await receiver.receive_event("message:new"))["text"] == "Second team"
        assert await count_received_events(receiver, "message:new") == 0

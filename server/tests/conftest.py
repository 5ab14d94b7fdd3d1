"""Each worker has one application and one migrated database. Both are reset before every test."""

import asyncio
import os
import socket

import httpx
import pytest
import uvicorn
from sqlalchemy import text

from cornerflag.app import create_app
from cornerflag.core.settings import Settings
from cornerflag.core.sockets import create_socket_server
from cornerflag.gateways import Gateways
from cornerflag.gateways.push import SocketPushGateway
from cornerflag.migration import migrate_database
from cornerflag.models.base import Base
from cornerflag.scheduler import run_all_jobs
from dev.databases import create_database, drop_database, get_database_url
from tests.factories.users import insert_signed_in_user
from tests.fakes.clock import FakeClock
from tests.fakes.mail import FakeMailGateway
from tests.fakes.payment import FakePaymentGateway
from tests.fakes.push import RecordingPushGateway
from tests.socket_client import SocketClient

REFERENCE_TABLES = {"cities", "city_names", "pro_players"}


@pytest.fixture(scope="session")
async def database_url():
    url = get_database_url(f"_test_{os.getpid()}")
    await create_database(url)
    try:
        await migrate_database(url)
        yield url
    finally:
        await drop_database(url)


@pytest.fixture(scope="session")
async def shared_app(database_url):
    settings = Settings(
        database_url=database_url,
        secret_key="secret-key-for-the-server-test-suite",
        public_url="https://cornerflag.example",
        password_hash_rounds=4,
    )
    socket_server = create_socket_server(redis_url=None)
    gateways = Gateways(
        clock=FakeClock(),
        socket_server=socket_server,
        mail=FakeMailGateway(),
        push=RecordingPushGateway(SocketPushGateway(socket_server)),
        payment=FakePaymentGateway(),
    )
    app = create_app(settings, gateways)
    yield app
    await app.state.runtime.database.engine.dispose()


@pytest.fixture
async def app(shared_app):
    runtime = shared_app.state.runtime
    gateways = runtime.gateways
    for fake in (gateways.clock, gateways.mail, gateways.push, gateways.payment):
        fake.reset()
    tables = [table for table in reversed(Base.metadata.sorted_tables) if table.name not in REFERENCE_TABLES]
    deletes = " ".join(f"DELETE FROM {table.name};" for table in tables)
    async with runtime.database.begin() as tx:
        await tx.session.execute(text(f"DO $$ BEGIN {deletes} END $$"))
    yield shared_app
    shared_app.state.runtime = runtime


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def clock(runtime):
    return runtime.gateways.clock


@pytest.fixture
def mail_gateway(runtime):
    return runtime.gateways.mail


@pytest.fixture
def push_gateway(runtime):
    return runtime.gateways.push


@pytest.fixture
def payment_gateway(runtime):
    return runtime.gateways.payment


@pytest.fixture
def run_jobs(runtime):
    return lambda: run_all_jobs(runtime)


@pytest.fixture
def client(app):
    """A client without a token. Paths are relative to /v1."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://cornerflag.example/v1")


@pytest.fixture
def create_user(app):
    """Returns an async function that creates a user with a profile, and returns their UserClient."""
    return lambda display_name="Sam Okafor", **profile: insert_signed_in_user(app, display_name, **profile)


@pytest.fixture
def silent_port():
    """A loopback port that accepts connections and never replies."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture(scope="session")
async def server_url(shared_app):
    """Serves the application on a loopback port, without its scheduler."""
    listener = socket.create_server(("127.0.0.1", 0))
    server = uvicorn.Server(uvicorn.Config(shared_app, lifespan="off", log_level="warning"))
    serve_task = asyncio.create_task(server.serve([listener]))
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    await serve_task


@pytest.fixture
async def connect_socket(app, server_url):
    """Returns an async function that connects a SocketClient with a token."""
    socket_clients = []

    async def connect_with_token(token):
        socket_client = SocketClient()
        socket_clients.append(socket_client)
        await socket_client.connect(server_url, auth={"token": token}, transports=["websocket"], wait_timeout=5)
        return socket_client

    yield connect_with_token
    for socket_client in socket_clients:
        await socket_client.disconnect()

"""The connection pool and the transaction that every service function receives."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Annotated
from uuid import UUID

import structlog
from fastapi import Depends, Request
from sqlalchemy import URL, NullPool, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from cornerflag.core.clock import Clock
from cornerflag.core.settings import DatabaseSettings
from cornerflag.core.sockets import Resource, SocketServer, TopicKind, get_topic_room, get_user_room

logger = structlog.get_logger()

BATCH_TIMEOUT_SECONDS = 15 * 60


def build_asyncpg_url(database_url: str) -> URL:
    url = make_url(database_url)
    # libpq's `sslmode`, which hosted databases and pg_dump use, is asyncpg's `ssl`.
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(database_url: str, *, timeout_seconds: float, **pool_options: object) -> AsyncEngine:
    connect_args = {
        # Unlike PostgreSQL's statement_timeout, these also end the wait for a server that has stopped responding.
        "timeout": timeout_seconds,
        "command_timeout": timeout_seconds,
        # The routes run several hundred distinct statements, each too short to repay JIT compilation.
        "prepared_statement_cache_size": 500,
        "server_settings": {"jit": "off"},
    }
    return create_async_engine(
        build_asyncpg_url(database_url), hide_parameters=True, connect_args=connect_args, **pool_options
    )


class Database:
    def __init__(self, settings: DatabaseSettings, clock: Clock, socket_server: SocketServer) -> None:
        self.engine = create_engine(
            settings.database_url,
            timeout_seconds=settings.database_timeout_seconds,
            pool_size=settings.database_pool_size,
            max_overflow=0,
        )
        self._batch_engine = create_engine(
            settings.database_url, timeout_seconds=BATCH_TIMEOUT_SECONDS, poolclass=NullPool
        )
        self.clock = clock
        self.socket_server = socket_server
        # The pool does not serve waiters in order; the semaphore does, which bounds tail latency.
        self.connection_semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def begin(self, *, is_batch: bool = False) -> AsyncIterator["Transaction"]:
        """Commit when the block ends, and roll back if it raises. Nested calls can deadlock.

        With is_batch, it opens a connection outside the pool, whose statements may take BATCH_TIMEOUT_SECONDS.
        """
        engine = self._batch_engine if is_batch else self.engine
        async with self.connection_semaphore, AsyncSession(engine, expire_on_commit=False) as session:
            tx = Transaction(self, session)
            yield tx
            await session.commit()
        await tx.run_commit_callbacks()


class Transaction:
    """A database session, the time at which it began, and the work to do after its commit."""

    def __init__(self, database: Database, session: AsyncSession) -> None:
        self.session = session
        self.now = database.clock.now()
        self.socket_server = database.socket_server
        self._database = database
        self._commit_callbacks: list[Callable[[], Awaitable[object]]] = []

    def call_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        self._commit_callbacks.append(callback)

    def emit_after_commit(
        self, event: str, payload: object, *, rooms: list[str], excluded_socket_ids: list[str] | None = None
    ) -> None:
        # Socket.IO treats an empty room list as a broadcast to every client.
        if rooms:
            self.call_after_commit(
                partial(self.socket_server.emit, event, payload, to=rooms, skip_sid=excluded_socket_ids)
            )

    def publish_user_change(self, user_ids: Iterable[UUID], *resources: Resource) -> None:
        """Make these users' apps refetch the resources."""
        rooms = [get_user_room(user_id) for user_id in set(user_ids)]
        self.emit_after_commit("change", {"resources": list(resources)}, rooms=rooms)

    def publish_topic_change(self, kind: TopicKind, topic_id: UUID, *resources: Resource) -> None:
        """Make every app that has this league or venue open refetch the resources."""
        rooms = [get_topic_room(kind, topic_id)]
        self.emit_after_commit("change", {"resources": list(resources)}, rooms=rooms)

    async def run_commit_callbacks(self) -> None:
        callbacks, self._commit_callbacks = self._commit_callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                # The write is already committed, so the response must still report success.
                logger.exception("commit_callback_failed")

    async def commit(self) -> None:
        """Commit early. Only for state that must outlive an error response."""
        await self.session.commit()
        await self.run_commit_callbacks()

    @asynccontextmanager
    async def release_connection(self) -> AsyncIterator[None]:
        """Commit, and hold no connection or lock during a slow call. `now` is read again afterwards."""
        await self.commit()
        self._database.connection_semaphore.release()
        try:
            yield
        finally:
            # Shielded so that a cancelled request still balances the release in Database.begin.
            await asyncio.shield(self._database.connection_semaphore.acquire())
            self.now = self._database.clock.now()


async def get_transaction(request: Request) -> AsyncIterator[Transaction]:
    async with request.app.state.runtime.database.begin() as tx:
        yield tx


# The function scope commits before the response is sent.
RequestTransaction = Annotated[Transaction, Depends(get_transaction, scope="function")]

"""Creates and drops the databases of the dev server, the tests and the benchmarks."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from cornerflag.core.database import build_asyncpg_url

DEFAULT_DATABASE_URL = "postgresql://localhost/cornerflag_dev"


def get_database_url(name_suffix: str = "") -> str:
    """Return DATABASE_URL, with name_suffix appended to its database name."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[AsyncConnection]:
    url = build_asyncpg_url(database_url).set(database="postgres")
    async with create_async_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect() as connection:
        yield connection


def quote_database_name(connection: AsyncConnection, database_url: str) -> str:
    return connection.dialect.identifier_preparer.quote_identifier(str(make_url(database_url).database))


async def create_database(database_url: str, *, template_url: str | None = None) -> None:
    """Create the database unless it exists."""
    async with connect_to_maintenance_database(database_url) as connection:
        name = make_url(database_url).database
        if await connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            return
        template = quote_database_name(connection, template_url) if template_url else "template0"
        quoted_name = quote_database_name(connection, database_url)
        await connection.execute(text(f"CREATE DATABASE {quoted_name} TEMPLATE {template} ENCODING 'UTF8'"))


async def drop_database(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        quoted_name = quote_database_name(connection, database_url)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))

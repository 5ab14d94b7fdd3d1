"""Makes one database unavailable, without affecting the other databases of its server."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import make_url, text

from dev.databases import connect_to_maintenance_database, quote_database_name

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name AND backend_type = 'client backend'"
)


async def terminate_connections(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        await connection.execute(TERMINATE_CONNECTIONS, {"name": make_url(database_url).database})


@asynccontextmanager
async def simulate_database_outage(database_url: str) -> AsyncIterator[None]:
    """Terminate the database's connections, and refuse new ones until the block ends."""
    async with connect_to_maintenance_database(database_url) as connection:
        statement = f"ALTER DATABASE {quote_database_name(connection, database_url)} ALLOW_CONNECTIONS"
        await connection.execute(text(f"{statement} false"))
        try:
            await terminate_connections(database_url)
            yield
        finally:
            await connection.execute(text(f"{statement} true"))

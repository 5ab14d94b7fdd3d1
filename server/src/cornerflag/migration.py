"""Brings a database up to date: its schema, then its reference data."""

import asyncio

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from cornerflag.cities.loader import load_cities
from cornerflag.core.database import build_asyncpg_url
from cornerflag.pro_players.loader import load_pro_players


async def migrate_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "cornerflag:migrations")
    # Alembic's env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, config, "head")
    async with create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool).begin() as connection:
        await load_cities(connection)
        await load_pro_players(connection)

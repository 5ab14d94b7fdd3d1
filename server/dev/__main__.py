"""Starts the dev server: creates, migrates and seeds its database, then serves on loopback."""

import asyncio
import logging

import click
import structlog
import uvicorn
from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from cornerflag.core.settings import Settings
from cornerflag.migration import migrate_database
from dev.app import create_dev_app
from dev.clock import AdjustableClock
from dev.databases import create_database, drop_database, get_database_url
from dev.seed import seed_empty_database
from dev.seed.logins import LOGIN_EMAILS, LOGIN_PASSWORD
from dev.smtp_sink import SmtpSink


async def prepare_database(database_url: str, *, is_throwaway: bool) -> None:
    try:
        if is_throwaway:
            await drop_database(database_url)
        await create_database(database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        raise click.ClickException(
            f"cannot use PostgreSQL at {make_url(database_url)}; start it or set DATABASE_URL ({reason})"
        ) from None
    await migrate_database(database_url)


async def run_dev_server(host: str, port: int, *, is_throwaway: bool, has_seed: bool) -> None:
    database_url = get_database_url(f"_throwaway_{port}" if is_throwaway else "")
    await prepare_database(database_url, is_throwaway=is_throwaway)
    clock, smtp_sink = AdjustableClock(), SmtpSink()
    settings = Settings(
        database_url=database_url,
        secret_key="development-secret-key-not-for-production",
        public_url=f"http://localhost:{port}",
        password_hash_rounds=4,
        smtp_host="127.0.0.1",
        smtp_port=await smtp_sink.start(),
    )
    app = create_dev_app(settings, clock, smtp_sink)
    if has_seed:
        await seed_empty_database(app.state.runtime)
        click.echo(f"Test logins (password {LOGIN_PASSWORD}): {', '.join(LOGIN_EMAILS.values())}")
    click.echo(f"API: {settings.public_url}  Mail: {settings.public_url}/dev/mail")
    config = uvicorn.Config(app, host=host, port=port, log_level="warning", timeout_graceful_shutdown=2)
    await uvicorn.Server(config).serve()


@click.command()
@click.option("--host", default="127.0.0.1")
@click.option("--port", default=8000, envvar="PORT")
@click.option("--throwaway", "is_throwaway", is_flag=True, help="Use a separate database, recreated on each start.")
@click.option("--seed/--no-seed", "has_seed", default=True, help="Seed an empty database.")
def main(host: str, port: int, is_throwaway: bool, has_seed: bool) -> None:
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    asyncio.run(run_dev_server(host, port, is_throwaway=is_throwaway, has_seed=has_seed))


main()

"""The `cornerflag` command."""

import asyncio
import json
import secrets
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import TypeVar
from uuid import UUID

import click
import uvicorn
from pydantic import ValidationError

from cornerflag.app import create_app
from cornerflag.core.clock import SystemClock
from cornerflag.core.database import Database, Transaction
from cornerflag.core.errors import ApiError
from cornerflag.core.logging import configure_logging
from cornerflag.core.settings import DatabaseSettings, Settings
from cornerflag.core.sockets import create_socket_server
from cornerflag.main import create_production_gateways
from cornerflag.migration import migrate_database
from cornerflag.moderation import service as moderation
from cornerflag.openapi import build_openapi_document

SHUTDOWN_TIMEOUT_SECONDS = 20
# A worker answers only after its imports. At uvicorn's default of 5 s, a slow machine restarts it endlessly.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 120

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problems = "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise click.ClickException(f"invalid environment variables: {problems}") from None


async def run_in_transaction(operation: Callable[[Transaction], Awaitable[ResultT]]) -> ResultT:
    settings = load_settings(Settings)
    database = Database(settings, SystemClock(), create_socket_server(settings.redis_url))
    try:
        async with database.begin() as tx:
            return await operation(tx)
    except ApiError as error:
        raise click.ClickException(error.detail) from None
    finally:
        await database.engine.dispose()


@click.group()
def cli() -> None:
    """Run and administer the Cornerflag server. Settings come from environment variables."""


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the database at DATABASE_URL and load its reference data."""
    asyncio.run(migrate_database(load_settings(DatabaseSettings).database_url))


@cli.command("serve")
@click.option("--host", default="127.0.0.1", envvar="HOST", show_default=True)
@click.option("--port", default=8000, envvar="PORT", show_default=True)
@click.option("--workers", "worker_count", default=1, type=click.IntRange(min=1), show_default=True)
def run_server(host: str, port: int, worker_count: int) -> None:
    """Serve the API and Socket.IO, and run the scheduled jobs."""
    settings = load_settings(Settings)
    if worker_count > 1 and not settings.redis_url:
        raise click.ClickException(f"REDIS_URL is required when --workers is above 1, got {worker_count}")
    configure_logging()
    uvicorn.run(
        "cornerflag.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
    )


@cli.command("export-openapi")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH. Opens no connection."""
    settings = Settings(database_url="postgresql://", secret_key=secrets.token_hex(32), redis_url=None)
    app = create_app(settings, create_production_gateways(settings))
    output_path.write_text(json.dumps(build_openapi_document(app), indent=2) + "\n")


@cli.command("list-reports")
def list_reports() -> None:
    """Print the open reports, oldest first, as one JSON object per line."""
    for report in asyncio.run(run_in_transaction(moderation.list_open_reports)):
        click.echo(json.dumps(report, default=str, ensure_ascii=False))


@cli.command("dismiss-report")
@click.argument("report_id", type=click.UUID)
def dismiss_report(report_id: UUID) -> None:
    """Resolve a report without acting on it."""
    asyncio.run(run_in_transaction(lambda tx: moderation.dismiss_report(tx, report_id=report_id)))


@cli.command("remove-content")
@click.argument("report_id", type=click.UUID)
def remove_content(report_id: UUID) -> None:
    """Delete a reported message, clear a player's or team's name and picture, or close a venue."""
    asyncio.run(run_in_transaction(lambda tx: moderation.remove_reported_content(tx, report_id=report_id)))


@cli.command("suspend-user")
@click.argument("user_id", type=click.UUID)
@click.option("--undo", is_flag=True, help="End the suspension.")
def suspend_user(user_id: UUID, undo: bool) -> None:
    """Sign a user out, refuse their sign-ins and hide their profile."""
    asyncio.run(
        run_in_transaction(lambda tx: moderation.set_user_suspended(tx, user_id=user_id, is_suspended=not undo))
    )

"""The process-wide objects that routes, socket handlers and jobs receive."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from cornerflag.core.database import Database
from cornerflag.core.settings import Settings
from cornerflag.gateways import Gateways


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    gateways: Gateways
    database: Database


@dataclass(frozen=True)
class Job:
    """Periodic work. It must be safe to run in several processes at once, and after a kill."""

    run: Callable[[Runtime], Awaitable[None]]
    interval_seconds: int


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]

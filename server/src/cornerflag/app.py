"""Assembles the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import socketio
import structlog
from fastapi import FastAPI
from starlette.middleware.errors import ServerErrorMiddleware

from cornerflag import health
from cornerflag.core.body_limit import BodyLimitMiddleware
from cornerflag.core.database import Database
from cornerflag.core.error_handlers import ErrorResponse, handle_unexpected_error, register_error_handlers
from cornerflag.core.logging import RequestContextMiddleware
from cornerflag.core.query_parameters import OmitEmptyParametersMiddleware
from cornerflag.core.settings import Settings
from cornerflag.gateways import Gateways
from cornerflag.routers import API_ROUTERS, PAGE_ROUTERS, SOCKET_HANDLER_REGISTRATIONS
from cornerflag.runtime import Runtime
from cornerflag.scheduler import create_scheduler

logger = structlog.get_logger()

# More objects than a list response allocates, so that most are freed before a collection traverses them.
GC_ALLOCATION_THRESHOLD = 10_000


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    scheduler = create_scheduler(runtime)
    scheduler.start()
    # Without this, each full collection blocks the event loop while it traverses every module and route.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    logger.info("worker_started", version=app.version)
    yield
    scheduler.shutdown()
    await runtime.database.engine.dispose()


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Cornerflag",
        version=version("cornerflag"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    runtime = Runtime(settings, gateways, Database(settings, gateways.clock, gateways.socket_server))
    app.state.runtime = runtime
    app.add_middleware(OmitEmptyParametersMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    # Inside RequestContextMiddleware, so that a 500 also has a request id and a log line.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)
    app.add_middleware(RequestContextMiddleware, clock=gateways.clock)
    register_error_handlers(app)

    app.include_router(health.router)
    for router in API_ROUTERS:
        app.include_router(router, prefix="/v1")
    for router in PAGE_ROUTERS:
        app.include_router(router, include_in_schema=False)

    for register_socket_handlers in SOCKET_HANDLER_REGISTRATIONS:
        register_socket_handlers(runtime)
    app.mount("/socket.io", socketio.ASGIApp(gateways.socket_server))
    return app

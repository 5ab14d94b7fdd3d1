"""Structured logs, with one line and one id per request."""

import logging
import re
import sys
import time
import traceback
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

from cornerflag.core.clock import Clock

logger = structlog.get_logger()

MAX_STACK_DEPTH = 40
MAX_CHAIN_LENGTH = 5
MAX_MESSAGE_LENGTH = 500
EMAIL_PATTERN = re.compile(r"[^\s@]+@\S+")


def add_exceptions(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """Describe the exception and its causes by type and stack. A message can quote an email or a secret."""
    exc_info = entry.pop("exc_info", None)
    if not exc_info:
        return entry
    error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
    exceptions: list[dict[str, object]] = []
    while error and len(exceptions) < MAX_CHAIN_LENGTH:
        frames = traceback.extract_tb(error.__traceback__, limit=-MAX_STACK_DEPTH)
        stack = [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames]
        exceptions.append({"type": type(error).__name__, "stack": stack})
        error = error.__cause__ or error.__context__
    return {**entry, "exceptions": exceptions}


def redact_library_message(_logger: WrappedLogger, _method_name: str, entry: EventDict) -> EventDict:
    """asyncio and pydantic quote values in a message's later lines, and Engine.IO quotes query parameters."""
    first_line = entry["event"][:MAX_MESSAGE_LENGTH].partition("\n")[0]
    return {**entry, "event": EMAIL_PATTERN.sub("[redacted]", first_line)}


def configure_logging() -> None:
    """Write this process's entries, and its libraries' warnings and errors, to stdout as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        add_exceptions,
    ]
    renderer = structlog.processors.JSONRenderer()
    # Unlike the default logger, this one writes a line in one call, so the lines of several workers cannot interleave.
    logger_factory = structlog.WriteLoggerFactory()
    structlog.configure([*processors, renderer], logger_factory=logger_factory, cache_logger_on_first_use=True)

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, redact_library_message, *processors],
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, renderer],
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    sys.excepthook = lambda *exc_info: logger.critical("process_failed", exc_info=exc_info)


class RequestContextMiddleware:
    """Logs each request and any exception that it raises, and adds the X-Request-Id and X-Server-Time headers."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        started_at = time.perf_counter()

        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Server-Time"] = self.clock.now().isoformat(timespec="milliseconds")
                # The route's name is logged, not the URL, which can hold a token or an email.
                logger.info(
                    "request",
                    route=getattr(scope.get("route"), "name", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                )
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_headers)
            except Exception:
                logger.exception("request_failed")

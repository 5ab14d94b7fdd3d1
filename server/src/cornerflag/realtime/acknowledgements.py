"""Validates Socket.IO events and answers each with `{ok: true, ...}` or `{ok: false, code, detail}`."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID

import structlog
from pydantic import ValidationError

from cornerflag.core.error_handlers import convert_dependency_failure, is_dependency_failure
from cornerflag.core.errors import ApiError, InvalidInputError
from cornerflag.core.schemas import RequestModel
from cornerflag.core.sockets import SocketServer

logger = structlog.get_logger()

PayloadT = TypeVar("PayloadT", bound=RequestModel)
Acknowledgement = dict[str, object]


@dataclass
class SocketSession:
    socket_id: str
    user_id: UUID
    topic_rooms: set[str] = field(default_factory=set)
    # One event at a time keeps a socket's messages in order, and limits it to one database connection.
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


def build_error_acknowledgement(code: str, detail: str) -> Acknowledgement:
    return {"ok": False, "code": code, "detail": detail}


def convert_event_error(error: Exception, *, event: str) -> ApiError:
    """Return the error to report to the client, and log any other cause."""
    if isinstance(error, ApiError):
        return error
    if is_dependency_failure(error):
        return convert_dependency_failure(error)
    logger.exception("socket_event_failed", socket_event=event)
    return ApiError("unexpected server error")


def register_event_handler(
    server: SocketServer,
    event: str,
    payload_model: type[PayloadT],
    handle_payload: Callable[[SocketSession, PayloadT], Awaitable[Acknowledgement | None]],
) -> None:
    async def handle_event(socket_id: str, raw_payload: object = None, *_extra_arguments: object) -> Acknowledgement:
        try:
            payload = payload_model.model_validate(raw_payload)
        except ValidationError as error:
            fields = [".".join(map(str, item["loc"])) or "payload" for item in error.errors()]
            return build_error_acknowledgement(InvalidInputError.code, f"invalid fields: {', '.join(fields)}")
        try:
            session: SocketSession = await server.get_session(socket_id)
            async with session.lock:
                return {"ok": True, **(await handle_payload(session, payload) or {})}
        except Exception as error:
            api_error = convert_event_error(error, event=event)
            return build_error_acknowledgement(api_error.code, api_error.detail)

    server.on(event, handle_event)

"""The Socket.IO server, its room names and the resources that change events name."""

import logging
from typing import Literal, TypeAlias, get_args
from uuid import UUID

import socketio

from cornerflag.core.redis_manager import RedisClientManager

SocketServer: TypeAlias = socketio.AsyncServer

AUTHENTICATED_ROOM = "authenticated"

# The app refetches the open queries of each resource named in a `change` event.
Resource = Literal[
    "activities",
    "bookings",
    "cities",
    "conversations",
    "dreamTeams",
    "events",
    "fixtures",
    "friends",
    "home",
    "leagues",
    "me",
    "messages",
    "notifications",
    "players",
    "proPlayers",
    "rankings",
    "ratings",
    "reminders",
    "search",
    "slots",
    "stats",
    "teams",
    "venues",
]

# Pages that any signed-in user may open, and so may subscribe to.
TopicKind = Literal["league", "venue"]


def create_redis_manager(redis_url: str) -> RedisClientManager:
    recovery_change = {"resources": list(get_args(Resource))}
    return RedisClientManager(redis_url, recovery_room=AUTHENTICATED_ROOM, recovery_change=recovery_change)


def create_socket_server(redis_url: str | None) -> SocketServer:
    return socketio.AsyncServer(
        async_mode="asgi",
        client_manager=create_redis_manager(redis_url) if redis_url else None,
        # The default loggers add plain-text handlers of their own.
        logger=logging.getLogger("socketio"),
        engineio_logger=logging.getLogger("engineio"),
        # HTTP polling needs sticky sessions when several workers share a port.
        transports=["websocket"],
        # Connections authenticate with a bearer token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=64 * 1024,
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_topic_room(kind: TopicKind, topic_id: UUID) -> str:
    return f"{kind}:{topic_id}"

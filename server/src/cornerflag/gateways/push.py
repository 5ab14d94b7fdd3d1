"""Delivery of notifications to a user's devices."""

from typing import Protocol
from uuid import UUID

from pydantic import JsonValue

from cornerflag.core.sockets import SocketServer

PushPayload = dict[str, JsonValue]


class PushGateway(Protocol):
    async def register(self, user_id: UUID, token: str) -> None: ...

    async def send(self, user_id: UUID, payload: PushPayload) -> None: ...


class SocketPushGateway:
    """Delivers over Socket.IO. A device's token is the id of its connection."""

    def __init__(self, socket_server: SocketServer) -> None:
        self.socket_server = socket_server

    async def register(self, user_id: UUID, token: str) -> None:
        await self.socket_server.enter_room(token, f"push:{user_id}")

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        await self.socket_server.emit("notification", payload, to=f"push:{user_id}")

"""Authenticates Socket.IO connections and manages their topic subscriptions."""

from uuid import UUID

import socketio
from pydantic import Field, ValidationError
from sqlalchemy import delete

from cornerflag.access.tokens import authenticate_token
from cornerflag.core.errors import InvalidInputError, UnauthorizedError
from cornerflag.core.schemas import RequestModel
from cornerflag.core.sockets import AUTHENTICATED_ROOM, TopicKind, get_topic_room, get_user_room
from cornerflag.models.auth import SocketConnection
from cornerflag.runtime import Runtime

MAX_TOPIC_COUNT = 50


class ConnectPayload(RequestModel):
    token: str = Field(max_length=1000)


class Topic(RequestModel):
    kind: TopicKind
    id: UUID


class TopicsPayload(RequestModel):
    topics: list[Topic] = Field(max_length=MAX_TOPIC_COUNT)


def register_socket_handlers(runtime: Runtime) -> None:
    server = runtime.gateways.socket_server

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            token = ConnectPayload.model_validate(auth).token
            async with runtime.database.begin() as tx:
                auth_session = await authenticate_token(tx, runtime.settings, token=token)
                user_id = auth_session.user_id
                tx.session.add(SocketConnection(socket_id=socket_id, user_id=user_id, auth_session_id=auth_session.id))
        except (ValidationError, UnauthorizedError) as error:
            raise socketio.exceptions.ConnectionRefusedError(UnauthorizedError.code) from error
        await server.save_session(socket_id, {"user_id": user_id, "topic_rooms": set()})
        await server.enter_room(socket_id, AUTHENTICATED_ROOM)
        await server.enter_room(socket_id, get_user_room(user_id))
        await runtime.gateways.push.register(user_id, socket_id)

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        async with runtime.database.begin() as tx:
            await tx.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))

    async def handle_set_topics(socket_id: str, payload: object = None) -> dict[str, object]:
        try:
            topics = TopicsPayload.model_validate(payload).topics
        except ValidationError:
            return {"ok": False, "code": InvalidInputError.code}
        rooms = {get_topic_room(topic.kind, topic.id) for topic in topics}
        async with server.session(socket_id) as socket_session:
            for room in socket_session["topic_rooms"] - rooms:
                await server.leave_room(socket_id, room)
            for room in rooms:
                await server.enter_room(socket_id, room)
            socket_session["topic_rooms"] = rooms
        return {"ok": True}

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    server.on("topics:set", handle_set_topics)

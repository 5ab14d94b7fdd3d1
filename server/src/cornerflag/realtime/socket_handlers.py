"""Authenticates Socket.IO connections and manages their topic subscriptions."""

from uuid import UUID

import socketio
from pydantic import Field, ValidationError
from sqlalchemy import delete

from cornerflag.access.tokens import authenticate_token
from cornerflag.chat_rooms.service import sync_socket_rooms
from cornerflag.core.errors import NotFoundError, UnauthorizedError
from cornerflag.core.schemas import RequestModel
from cornerflag.core.sockets import AUTHENTICATED_ROOM, TopicKind, get_topic_room, get_user_room
from cornerflag.models.auth import SocketConnection
from cornerflag.realtime.acknowledgements import (
    Acknowledgement,
    SocketSession,
    build_error_acknowledgement,
    convert_event_error,
    register_event_handler,
)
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
                await sync_socket_rooms(tx, socket_id=socket_id, user_id=user_id)
                tx.session.add(SocketConnection(socket_id=socket_id, user_id=user_id, auth_session_id=auth_session.id))
        except (ValidationError, UnauthorizedError) as error:
            raise socketio.exceptions.ConnectionRefusedError(UnauthorizedError.code) from error
        except Exception as error:
            api_error = convert_event_error(error, event="connect")
            # A client reconnects with backoff after its transport closes, but never after a refusal alone.
            if transport_id := server.manager.eio_sid_from_sid(socket_id, "/"):
                await server.eio.disconnect(transport_id)
            raise socketio.exceptions.ConnectionRefusedError(api_error.code) from error
        await server.save_session(socket_id, SocketSession(socket_id, user_id))
        await server.enter_room(socket_id, AUTHENTICATED_ROOM)
        await server.enter_room(socket_id, get_user_room(user_id))
        await runtime.gateways.push.register(user_id, socket_id)

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        async with runtime.database.begin() as tx:
            await tx.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == socket_id))

    async def handle_set_topics(session: SocketSession, payload: TopicsPayload) -> None:
        rooms = {get_topic_room(topic.kind, topic.id) for topic in payload.topics}
        for room in session.topic_rooms - rooms:
            await server.leave_room(session.socket_id, room)
        for room in rooms:
            await server.enter_room(session.socket_id, room)
        session.topic_rooms = rooms

    async def handle_unknown_event(*_arguments: object) -> Acknowledgement:
        return build_error_acknowledgement(NotFoundError.code, "event name has no handler")

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)
    server.on("*", handle_unknown_event)
    register_event_handler(server, "topics:set", TopicsPayload, handle_set_topics)

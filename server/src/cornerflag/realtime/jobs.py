from collections import defaultdict

from sqlalchemy import ARRAY, ColumnElement, Text, any_, func, literal, select

from cornerflag.chat_rooms.participants import build_is_participant
from cornerflag.chat_rooms.service import get_chat_room_members, sync_socket_rooms
from cornerflag.core.sockets import AUTHENTICATED_ROOM, SocketServer
from cornerflag.models.auth import SocketConnection
from cornerflag.models.conversation import Conversation
from cornerflag.runtime import Job, Runtime


def list_local_socket_ids(server: SocketServer) -> list[str]:
    return [socket_id for socket_id, _ in server.manager.get_participants("/", AUTHENTICATED_ROOM)]


def group_chat_rooms_by_socket(server: SocketServer) -> defaultdict[str, set[str]]:
    rooms_by_socket = defaultdict(set)
    for room, socket_ids in get_chat_room_members(server).items():
        for socket_id in socket_ids:
            rooms_by_socket[socket_id].add(room)
    return rooms_by_socket


def match_socket_ids(socket_ids: list[str]) -> ColumnElement[bool]:
    return SocketConnection.socket_id == any_(literal(socket_ids, ARRAY(Text)))


async def close_revoked_sockets(runtime: Runtime) -> None:
    """Close this process's sockets whose session expired, or was revoked by a process that cannot reach them."""
    server = runtime.gateways.socket_server
    socket_ids = list_local_socket_ids(server)
    async with runtime.database.begin() as tx:
        valid_ids = await tx.session.scalars(select(SocketConnection.socket_id).where(match_socket_ids(socket_ids)))
    for socket_id in set(socket_ids) - set(valid_ids):
        await server.disconnect(socket_id)


async def reconcile_chat_rooms(runtime: Runtime) -> None:
    """Correct the rooms of this process's sockets that missed a room change, as during a Redis outage."""
    rooms = select(Conversation.chat_channel_id).where(build_is_participant(SocketConnection.user_id))
    statement = select(SocketConnection.socket_id, SocketConnection.user_id, func.array(rooms.scalar_subquery()))
    server = runtime.gateways.socket_server
    async with runtime.database.begin() as tx:
        rows = await tx.session.execute(statement.where(match_socket_ids(list_local_socket_ids(server))))
    rooms_by_socket = group_chat_rooms_by_socket(server)
    for socket_id, user_id, expected_rooms in rows:
        if server.manager.is_connected(socket_id, "/") and rooms_by_socket[socket_id] != set(expected_rooms):
            async with runtime.database.begin() as tx:
                await sync_socket_rooms(tx, socket_id=socket_id, user_id=user_id)


JOBS = [Job(close_revoked_sockets, interval_seconds=30), Job(reconcile_chat_rooms, interval_seconds=30)]

from sqlalchemy import ARRAY, Text, any_, literal, select

from cornerflag.core.sockets import AUTHENTICATED_ROOM
from cornerflag.models.auth import SocketConnection
from cornerflag.runtime import Job, Runtime


async def close_revoked_sockets(runtime: Runtime) -> None:
    """Close this process's sockets whose session expired, or was revoked by a process that cannot reach them."""
    server = runtime.gateways.socket_server
    socket_ids = [socket_id for socket_id, _ in server.manager.get_participants("/", AUTHENTICATED_ROOM)]
    async with runtime.database.begin() as tx:
        valid_ids = await tx.session.scalars(
            select(SocketConnection.socket_id).where(
                SocketConnection.socket_id == any_(literal(socket_ids, ARRAY(Text)))
            )
        )
    for socket_id in set(socket_ids) - set(valid_ids):
        await server.disconnect(socket_id)


JOBS = [Job(close_revoked_sockets, interval_seconds=30)]

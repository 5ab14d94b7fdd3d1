"""Keeps each socket in the rooms of its user's conversations."""

from collections.abc import Collection, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, or_, select, true
from sqlalchemy.dialects.postgresql import insert

from cornerflag.chat_rooms.participants import build_is_participant, match_ref_ids
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import USER_ID
from cornerflag.core.sockets import SocketServer
from cornerflag.models.auth import SocketConnection
from cornerflag.models.conversation import CHAT_ROOM_PREFIX, Conversation, ParticipantState
from cornerflag.models.league import LeagueTeam
from cornerflag.models.user import User

# An advisory lock per user. Without it, a socket that connects during a removal could stay in the room.
USER_LOCK_KEY = func.hashtextextended(User.id.cast(Text), 0)
USER_LOCK_QUERY = select(func.pg_advisory_xact_lock(USER_LOCK_KEY)).where(User.id == USER_ID)
USER_ROOMS_QUERY = select(Conversation.chat_channel_id).where(build_is_participant(USER_ID))


async def sync_socket_rooms(tx: Transaction, *, socket_id: str, user_id: UUID) -> None:
    """Make the chat rooms of a socket of this process match its user's conversations."""
    await tx.session.execute(USER_LOCK_QUERY, {"user_id": user_id})
    expected_rooms = set(await tx.session.scalars(USER_ROOMS_QUERY, {"user_id": user_id}))
    current_rooms = {room for room, members in get_chat_room_members(tx.socket_server).items() if socket_id in members}
    for room in current_rooms - expected_rooms:
        await tx.socket_server.leave_room(socket_id, room)
    for room in expected_rooms - current_rooms:
        await tx.socket_server.enter_room(socket_id, room)


def get_chat_room_members(server: SocketServer) -> dict[str, Collection[str]]:
    """Return the ids of this process's sockets, by chat room. server.rooms() would search every room per socket."""
    rooms = server.manager.rooms.get("/", {})
    return {room: socket_ids for room, socket_ids in rooms.items() if room and room.startswith(CHAT_ROOM_PREFIX)}


async def sync_participants(tx: Transaction, *, ref_id: UUID, user_ids: Sequence[UUID]) -> None:
    """Call after user_ids have joined or left the team or league ref_id."""
    league_ids = select(LeagueTeam.league_id).where(LeagueTeam.team_id == ref_id)
    is_affected = or_(Conversation.ref_id == ref_id, Conversation.other_ref_id == ref_id, match_ref_ids(league_ids))
    await sync_conversations(tx, is_affected, user_ids=user_ids)


async def sync_conversations(tx: Transaction, condition: ColumnElement[bool], *, user_ids: Sequence[UUID]) -> None:
    """Move the users' sockets, in any process, into or out of the conversations that match condition."""
    is_listed_user = User.id.in_(user_ids)
    await tx.session.execute(select(func.pg_advisory_xact_lock_shared(USER_LOCK_KEY)).where(is_listed_user))
    initial_states = (
        select(Conversation.id, User.id, Conversation.last_sequence)
        .join(User, is_listed_user)
        .where(condition, build_is_participant(User.id))
        .order_by(Conversation.id, User.id)
    )
    await tx.session.execute(
        insert(ParticipantState)
        .from_select(["conversation_id", "user_id", "join_sequence"], initial_states)
        .on_conflict_do_nothing()
    )
    rows = await tx.session.execute(
        select(SocketConnection.socket_id, Conversation.chat_channel_id, build_is_participant(SocketConnection.user_id))
        .join_from(SocketConnection, Conversation, true())
        .where(condition, SocketConnection.user_id.in_(user_ids))
    )
    for socket_id, room, is_participant in rows:
        update_room = tx.socket_server.enter_room if is_participant else tx.socket_server.leave_room
        tx.call_after_commit(partial(update_room, socket_id, room))
    tx.publish_user_change(user_ids, "conversations", "messages")

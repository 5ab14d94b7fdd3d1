"""Records how far a participant has read."""

from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.chat.notices import build_conversation_link
from cornerflag.chat_rooms.participants import FORMER_PARTICIPANT_SOCKET_IDS, build_is_participant
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.parameters import CONVERSATION_ID, USER_ID
from cornerflag.models.conversation import Conversation, ParticipantState
from cornerflag.notifications.inbox import mark_link_notifications_read

READABLE_SEQUENCE_QUERY = select(
    Conversation.chat_channel_id,
    func.least(Conversation.last_sequence, bindparam("sequence", type_=Integer)),
    FORMER_PARTICIPANT_SOCKET_IDS,
).where(Conversation.id == CONVERSATION_ID, build_is_participant(USER_ID))

NEW_READ_SEQUENCE = insert(ParticipantState).excluded.read_sequence
ADVANCE_READ_SEQUENCE = (
    insert(ParticipantState)
    .on_conflict_do_update(
        index_elements=["conversation_id", "user_id"],
        set_={"read_sequence": NEW_READ_SEQUENCE},
        where=ParticipantState.read_sequence < NEW_READ_SEQUENCE,
    )
    .returning(ParticipantState.read_sequence)
)


async def mark_conversation_read(tx: Transaction, *, conversation_id: UUID, user_id: UUID, sequence: int) -> None:
    """A mark never moves back, or past the last message. Raises NotFoundError."""
    key = {"conversation_id": conversation_id, "user_id": user_id}
    row = (await tx.session.execute(READABLE_SEQUENCE_QUERY, {**key, "sequence": sequence})).one_or_none()
    if row is None:
        raise NotFoundError(f"conversation {conversation_id} does not exist")
    room, read_sequence, excluded_socket_ids = row
    if await tx.session.scalar(ADVANCE_READ_SEQUENCE, {**key, "read_sequence": read_sequence}):
        payload = {"conversationId": str(conversation_id), "userId": str(user_id), "sequence": read_sequence}
        tx.emit_after_commit("message:read", payload, rooms=[room], excluded_socket_ids=excluded_socket_ids)
        await mark_link_notifications_read(tx, user_id=user_id, link=build_conversation_link(conversation_id))

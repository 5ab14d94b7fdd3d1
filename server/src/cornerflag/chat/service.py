"""Creates and mutes conversations."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.access.team_roles import select_member_ids
from cornerflag.chat.errors import EmptyTeamError, MessagingNotAllowedError
from cornerflag.chat.roles import can_message_player
from cornerflag.chat_rooms.participants import select_participant_ids
from cornerflag.chat_rooms.service import sync_conversations
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.models.conversation import Conversation, ConversationKind, ParticipantState

CONVERSATION_STARTS_PER_USER = RateLimit("conversation_starts_per_user", 120, timedelta(hours=1))


def create_group_conversation(tx: Transaction, *, kind: ConversationKind, ref_id: UUID) -> None:
    """Create the conversation of a new team or league."""
    tx.session.add(Conversation(id=ref_id, kind=kind, ref_id=ref_id, last_activity_at=tx.now))


async def get_or_create_pair_conversation(
    tx: Transaction, *, kind: ConversationKind, ref_ids: tuple[UUID, UUID]
) -> Conversation:
    pair = {"ref_id": min(ref_ids), "other_ref_id": max(ref_ids)}
    created_id = await tx.session.scalar(
        insert(Conversation)
        .values(kind=kind, last_activity_at=tx.now, **pair)
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    conversation = (await tx.session.scalars(select(Conversation).filter_by(**pair))).one()
    if created_id:
        user_ids = await tx.session.scalars(select_participant_ids(conversation))
        await sync_conversations(tx, Conversation.id == created_id, user_ids=user_ids.all())
    return conversation


async def require_can_message(tx: Transaction, *, sender_id: UUID, player_id: UUID) -> None:
    """Raises MessagingNotAllowedError, which does not reveal whether the player exists or has blocked the sender."""
    if not await can_message_player(tx, sender_id=sender_id, player_id=player_id):
        raise MessagingNotAllowedError(f"playerId {player_id} does not accept messages from the caller")


async def start_direct_conversation(tx: Transaction, *, user_id: UUID, player_id: UUID) -> Conversation:
    """Return the two players' conversation. Raises InvalidInputError, MessagingNotAllowedError or RateLimitError."""
    await enforce_rate_limit(tx, CONVERSATION_STARTS_PER_USER, subject=user_id)
    if player_id == user_id:
        raise InvalidInputError("playerId", "playerId must not be the caller's id")
    await require_can_message(tx, sender_id=user_id, player_id=player_id)
    return await get_or_create_pair_conversation(tx, kind=ConversationKind.DIRECT, ref_ids=(user_id, player_id))


async def start_team_conversation(
    tx: Transaction, *, manager_id: UUID, team_id: UUID, other_team_id: UUID
) -> Conversation:
    """Return the two teams' conversation. Raises InvalidInputError, EmptyTeamError or RateLimitError."""
    await enforce_rate_limit(tx, CONVERSATION_STARTS_PER_USER, subject=manager_id)
    if other_team_id == team_id:
        raise InvalidInputError("otherTeamId", f"otherTeamId must differ from team_id {team_id}")
    if await tx.session.scalar(select_member_ids(other_team_id).limit(1)) is None:
        raise EmptyTeamError(f"otherTeamId {other_team_id} is not a team with active members")
    return await get_or_create_pair_conversation(
        tx, kind=ConversationKind.TEAM_TO_TEAM, ref_ids=(team_id, other_team_id)
    )


async def update_participant_states(
    tx: Transaction, *, conversation_id: UUID, user_ids: Sequence[UUID], **values: object
) -> None:
    await tx.session.execute(
        insert(ParticipantState)
        .values([{"conversation_id": conversation_id, "user_id": user_id, **values} for user_id in user_ids])
        .on_conflict_do_update(index_elements=["conversation_id", "user_id"], set_=values)
    )


async def set_muted(tx: Transaction, *, conversation_id: UUID, user_id: UUID, is_muted: bool) -> None:
    await update_participant_states(tx, conversation_id=conversation_id, user_ids=[user_id], is_muted=is_muted)
    tx.publish_user_change([user_id], "conversations")

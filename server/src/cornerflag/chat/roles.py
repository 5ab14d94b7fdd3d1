"""Who may read a conversation and write to a player. The dependency reads the `conversation_id` path parameter."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.orm import aliased

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.league_roles import is_league_admin
from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP, select_team_ids
from cornerflag.access.visibility import select_contactable_users, select_friend_ids
from cornerflag.chat_rooms.participants import build_is_participant, select_ref_ids
from cornerflag.core.database import RequestTransaction, Transaction
from cornerflag.core.errors import ForbiddenError, NotFoundError
from cornerflag.core.parameters import CONVERSATION_ID, USER_ID, IdExpression
from cornerflag.models.conversation import Conversation
from cornerflag.models.league import LeagueAdmin
from cornerflag.models.message import Message
from cornerflag.models.team import Membership
from cornerflag.models.user import User, Visibility

DirectConversation = aliased(Conversation)

ACCESS_QUERY = select(Conversation, build_is_participant(USER_ID)).where(Conversation.id == CONVERSATION_ID)


async def require_participant(tx: RequestTransaction, current_user: CurrentUser, conversation_id: UUID) -> Conversation:
    """Raises NotFoundError, or ForbiddenError for a team's or a league's conversation, whose existence is public."""
    result = await tx.session.execute(ACCESS_QUERY, {"user_id": current_user.id, "conversation_id": conversation_id})
    if row := result.one_or_none():
        conversation, is_participant = row
        if is_participant:
            return conversation
        if conversation.other_ref_id is None:
            raise ForbiddenError(f"caller is not a participant of conversation {conversation_id}")
    raise NotFoundError(f"conversation {conversation_id} does not exist")


JoinedConversation = Annotated[Conversation, Depends(require_participant)]


async def require_conversation_admin(
    tx: RequestTransaction, current_user: CurrentUser, conversation: JoinedConversation
) -> Conversation:
    """Like require_participant, and raises ForbiddenError unless the caller administers the conversation's league."""
    if not await is_league_admin(tx, league_id=conversation.ref_id, user_id=current_user.id):
        raise ForbiddenError(f"caller is not a league admin of conversation {conversation.id}")
    return conversation


AdministeredConversation = Annotated[Conversation, Depends(require_conversation_admin)]


def build_accepts_messages(sender_id: IdExpression) -> ColumnElement[bool]:
    """Return a SQL expression for whether the visibility of each `User` row lets sender_id write to them."""
    is_teammate = exists().where(
        Membership.user_id == User.id, IS_ACTIVE_MEMBERSHIP, Membership.team_id.in_(select_team_ids(sender_id))
    )
    is_own_league_admin = exists().where(
        LeagueAdmin.user_id == User.id, LeagueAdmin.league_id.in_(select_ref_ids(sender_id))
    )
    has_written_to_sender = exists().where(
        DirectConversation.ref_id == func.least(User.id, sender_id),
        DirectConversation.other_ref_id == func.greatest(User.id, sender_id),
        Message.conversation_id == DirectConversation.id,
        Message.sender_id == User.id,
    )
    return or_(
        User.visibility == Visibility.PUBLIC,
        User.id.in_(select_friend_ids(sender_id)),
        is_teammate,
        is_own_league_admin,
        has_written_to_sender,
    )


async def can_message_player(tx: Transaction, *, sender_id: UUID, player_id: UUID) -> bool:
    recipients = select_contactable_users(sender_id).where(User.id == player_id, build_accepts_messages(sender_id))
    return bool(await tx.session.scalar(select(recipients.exists())))

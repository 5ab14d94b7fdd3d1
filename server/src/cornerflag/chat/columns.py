"""SQL expressions that the conversation list, the history and notifications share."""

from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, exists, func, or_
from sqlalchemy.orm import aliased

from cornerflag.core.parameters import IdExpression
from cornerflag.models.conversation import Conversation, ConversationKind, ParticipantState
from cornerflag.models.friendship import Block
from cornerflag.models.league import League
from cornerflag.models.message import Message
from cornerflag.models.team import Team
from cornerflag.models.user import User, Visibility

ColumnTs = TypeVarTuple("ColumnTs")


OtherTeam = aliased(Team, name="OtherTeam")

# Needs the joins of join_groups. It is empty for a direct conversation.
GROUP_TITLE = func.coalesce(League.name, func.concat_ws(" & ", Team.name, OtherTeam.name))
CHAT_PHOTO_ID = case(
    (or_(User.visibility == Visibility.PUBLIC, Conversation.kind == ConversationKind.TEAM), User.photo_id)
).label("photo_id")
# GREATEST ignores the nulls of an outer join.
SEEN_SEQUENCE = func.greatest(ParticipantState.read_sequence, ParticipantState.join_sequence, 0)


def join_groups(statement: Select[*ColumnTs]) -> Select[*ColumnTs]:
    """Join the league or the teams of each Conversation in statement."""
    return (
        statement.outerjoin_from(Conversation, League, League.id == Conversation.ref_id)
        .outerjoin(Team, Team.id == Conversation.ref_id)
        .outerjoin(OtherTeam, OtherTeam.id == Conversation.other_ref_id)
    )


def build_peer_id(viewer_id: IdExpression) -> ColumnElement[UUID]:
    """Return a SQL expression for the other player of a direct conversation, and the ref_id of any other."""
    return case((Conversation.ref_id == viewer_id, Conversation.other_ref_id), else_=Conversation.ref_id)


def match_participant_state(conversation_id: IdExpression, user_id: IdExpression) -> ColumnElement[bool]:
    return and_(ParticipantState.conversation_id == conversation_id, ParticipantState.user_id == user_id)


def build_is_visible(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Return a SQL expression that is false for each `Message` row whose sender the viewer has blocked."""
    is_blocked = exists().where(Block.blocker_id == viewer_id, Block.blocked_id == Message.sender_id)
    return ~is_blocked.correlate_except(Block)


def build_is_unread(viewer_id: IdExpression) -> ColumnElement[bool]:
    """Needs the viewer's ParticipantState. A card is never unread, because its change has a notification."""
    return and_(
        Message.sequence > SEEN_SEQUENCE,
        Message.sender_id != viewer_id,
        Message.deleted_at.is_(None),
        build_is_visible(viewer_id),
    )

"""Reads conversations as one viewer sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from cornerflag.access.league_roles import select_admin_ids
from cornerflag.access.visibility import PLAYER_ACCESS, PlayerAccess
from cornerflag.chat import columns
from cornerflag.chat.history import MESSAGE_QUERY, VISIBLE_MESSAGES, build_chat_user, fetch_messages
from cornerflag.chat.roles import build_accepts_messages, can_message_player
from cornerflag.chat.schemas import ChatUser, ConversationDetailResponse, ConversationResponse, ReadMark
from cornerflag.chat_rooms.participants import PARTICIPANTS, build_conversation_parameters, build_is_participant
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import CONVERSATION_ID, LEAGUE_ID, VIEWER_ID, match_bound_ids
from cornerflag.models.conversation import Conversation, ConversationKind, ParticipantState
from cornerflag.models.message import Message
from cornerflag.models.team import Team
from cornerflag.models.user import User
from cornerflag.summaries import PlayerSummary, TeamSummary, build_player_summary

# The app shows "99+", so counting further would only cost time.
MAX_UNREAD_COUNT = 100


NEWEST_MESSAGE_IDS = (
    select(Message.id)
    .where(Message.conversation_id == Conversation.id)
    .order_by(Message.sequence.desc())
    .correlate_except(Message)
)
UNREAD_MESSAGE_IDS = NEWEST_MESSAGE_IDS.where(columns.build_is_unread(VIEWER_ID)).limit(MAX_UNREAD_COUNT)
CONVERSATION_QUERY: Select[*tuple[Any, ...]] = columns.join_groups(
    select(
        Conversation,
        columns.build_peer_id(VIEWER_ID),
        NEWEST_MESSAGE_IDS.where(columns.build_is_visible(VIEWER_ID)).limit(1).scalar_subquery(),
        columns.GROUP_TITLE,
        select(func.count()).select_from(UNREAD_MESSAGE_IDS.subquery()).scalar_subquery(),
        ParticipantState.is_muted.is_(True),
        Team,
        columns.OtherTeam,
    )
).outerjoin(ParticipantState, columns.match_participant_state(Conversation.id, VIEWER_ID))
CONVERSATION_BY_ID_QUERY = CONVERSATION_QUERY.where(Conversation.id == CONVERSATION_ID)
IS_LISTED = (Conversation.kind != ConversationKind.DIRECT) | (Conversation.last_sequence > 0)
OWN_CONVERSATIONS = PagedQuery(
    CONVERSATION_QUERY.where(build_is_participant(VIEWER_ID), IS_LISTED),
    order_by=[Conversation.last_activity_at, Conversation.id],
    descending=True,
)
PEER_QUERY = select(User, PLAYER_ACCESS, User.suspended_at.is_(None) & build_accepts_messages(VIEWER_ID)).where(
    match_bound_ids(User.id, "peer_ids")
)
LAST_MESSAGE_QUERY = MESSAGE_QUERY.where(match_bound_ids(Message.id, "message_ids"))
PINNED_MESSAGE_QUERY = VISIBLE_MESSAGES.where(Message.is_pinned)

READ_MARK_QUERY = select(PARTICIPANTS.c.user_id, func.coalesce(ParticipantState.read_sequence, 0)).outerjoin_from(
    PARTICIPANTS, ParticipantState, columns.match_participant_state(CONVERSATION_ID, PARTICIPANTS.c.user_id)
)
CHAT_ADMIN_QUERY = (
    select(User.id, User.display_name, columns.CHAT_PHOTO_ID)
    .join_from(User, Conversation, Conversation.id == LEAGUE_ID)
    .where(User.id.in_(select_admin_ids(LEAGUE_ID)))
    .order_by(User.search_name, User.id)
)


async def get_peers(tx: Transaction, *, viewer_id: UUID, peer_ids: list[UUID]) -> dict[UUID, PlayerSummary]:
    """A player who accepts the viewer's messages shows at least their name."""
    if not peer_ids:
        return {}
    rows = await tx.session.execute(PEER_QUERY, {"peer_ids": peer_ids, "viewer_id": viewer_id})
    return {
        user.id: build_player_summary(user, PlayerAccess.BASIC if is_named else access)
        for user, access, is_named in rows
    }


async def build_responses(
    tx: Transaction, *, viewer_id: UUID, rows: Sequence[Sequence[Any]]
) -> list[ConversationResponse]:
    peer_ids = [ref_id for conversation, ref_id, *_ in rows if conversation.kind == ConversationKind.DIRECT]
    peers = await get_peers(tx, viewer_id=viewer_id, peer_ids=peer_ids)
    message_ids = [message_id for _, _, message_id, *_ in rows if message_id]
    messages = {
        message.id: message for message in await fetch_messages(tx, LAST_MESSAGE_QUERY, message_ids=message_ids)
    }
    return [
        ConversationResponse(
            id=conversation.id,
            kind=conversation.kind,
            ref_id=ref_id,
            chat_channel_id=conversation.chat_channel_id,
            title=group_title or peers[ref_id].display_name,
            player=peers.get(ref_id),
            teams=[TeamSummary.model_validate(team) for team in teams if team],
            last_message=messages.get(message_id),
            last_activity_at=conversation.last_activity_at,
            unread_count=unread_count,
            is_muted=is_muted,
        )
        for conversation, ref_id, message_id, group_title, unread_count, is_muted, *teams in rows
    ]


async def list_conversations(tx: Transaction, *, viewer_id: UUID, page: PageRequest) -> Page[ConversationResponse]:
    """Return the most recently active first. A direct conversation is listed from its first message."""
    rows, next_cursor = await OWN_CONVERSATIONS.fetch_page(tx.session, page, viewer_id=viewer_id)
    return Page(items=await build_responses(tx, viewer_id=viewer_id, rows=rows), next_cursor=next_cursor)


async def list_read_marks(tx: Transaction, *, conversation: Conversation) -> list[ReadMark]:
    rows = await tx.session.execute(READ_MARK_QUERY, build_conversation_parameters(conversation))
    return [ReadMark(user_id=user_id, sequence=sequence) for user_id, sequence in rows]


async def list_admins(tx: Transaction, *, conversation: Conversation) -> list[ChatUser]:
    rows = await tx.session.execute(CHAT_ADMIN_QUERY, {"league_id": conversation.ref_id})
    return [build_chat_user(*row) for row in rows]


async def get_conversation(
    tx: Transaction, *, conversation: Conversation, viewer_id: UUID
) -> ConversationDetailResponse:
    result = await tx.session.execute(
        CONVERSATION_BY_ID_QUERY, {"conversation_id": conversation.id, "viewer_id": viewer_id}
    )
    [summary] = await build_responses(tx, viewer_id=viewer_id, rows=result.all())
    admins, pinned_messages = [], []
    if conversation.kind == ConversationKind.LEAGUE:
        admins = await list_admins(tx, conversation=conversation)
        pinned_messages = await fetch_messages(
            tx, PINNED_MESSAGE_QUERY, conversation_id=conversation.id, viewer_id=viewer_id
        )
    return ConversationDetailResponse(
        **dict(summary),
        can_send=not summary.player or await can_message_player(tx, sender_id=viewer_id, player_id=summary.player.id),
        can_pin=any(admin.id == viewer_id for admin in admins),
        pinned_message=next(iter(pinned_messages), None),
        read_marks=await list_read_marks(tx, conversation=conversation),
        admins=admins,
    )

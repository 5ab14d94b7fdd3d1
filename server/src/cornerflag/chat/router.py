from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.team_roles import TeamManager
from cornerflag.chat import editing, history, queries, service
from cornerflag.chat.roles import AdministeredConversation, JoinedConversation
from cornerflag.chat.schemas import (
    AnnouncementRequest,
    ConversationDetailResponse,
    ConversationResponse,
    DirectConversationRequest,
    MessagePage,
    MuteRequest,
    TeamConversationRequest,
)
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery
) -> Page[ConversationResponse]:
    return await queries.list_conversations(tx, viewer_id=current_user.id, page=page)


@router.post("/conversations")
async def start_direct_conversation(
    tx: RequestTransaction, current_user: CurrentUser, body: DirectConversationRequest
) -> ConversationDetailResponse:
    conversation = await service.start_direct_conversation(tx, user_id=current_user.id, player_id=body.player_id)
    return await queries.get_conversation(tx, conversation=conversation, viewer_id=current_user.id)


@router.post("/teams/{team_id}/conversations")
async def start_team_conversation(
    tx: RequestTransaction, manager: TeamManager, body: TeamConversationRequest
) -> ConversationDetailResponse:
    conversation = await service.start_team_conversation(
        tx, manager_id=manager.user_id, team_id=manager.team_id, other_team_id=body.other_team_id
    )
    return await queries.get_conversation(tx, conversation=conversation, viewer_id=manager.user_id)


@router.get("/conversations/{conversation_id}")
async def get_conversation(
    tx: RequestTransaction, current_user: CurrentUser, conversation: JoinedConversation
) -> ConversationDetailResponse:
    return await queries.get_conversation(tx, conversation=conversation, viewer_id=current_user.id)


@router.put("/conversations/{conversation_id}/mute", status_code=204)
async def set_conversation_muted(
    tx: RequestTransaction, current_user: CurrentUser, conversation: JoinedConversation, body: MuteRequest
) -> None:
    await service.set_muted(tx, conversation_id=conversation.id, user_id=current_user.id, is_muted=body.is_muted)


@router.get("/conversations/{conversation_id}/messages")
async def list_messages(
    tx: RequestTransaction,
    current_user: CurrentUser,
    conversation: JoinedConversation,
    page: PageQuery,
    after_id: Annotated[UUID | None, Query(alias="afterId")] = None,
    before_id: Annotated[UUID | None, Query(alias="beforeId")] = None,
) -> MessagePage:
    """Newest first. afterId selects the messages that a client has missed, and beforeId older ones."""
    return await history.list_messages(
        tx, conversation=conversation, viewer_id=current_user.id, page=page, after_id=after_id, before_id=before_id
    )


@router.delete("/conversations/{conversation_id}/messages/{message_id}", status_code=204)
async def delete_message(
    tx: RequestTransaction, current_user: CurrentUser, conversation: JoinedConversation, message_id: UUID
) -> None:
    await editing.delete_own_message(
        tx, conversation_id=conversation.id, message_id=message_id, user_id=current_user.id
    )


@router.put("/conversations/{conversation_id}/announcement", status_code=204)
async def pin_announcement(
    tx: RequestTransaction, current_user: CurrentUser, conversation: AdministeredConversation, body: AnnouncementRequest
) -> None:
    await editing.pin_announcement(tx, conversation=conversation, message_id=body.message_id, admin_id=current_user.id)


@router.delete("/conversations/{conversation_id}/announcement", status_code=204)
async def unpin_announcement(tx: RequestTransaction, conversation: AdministeredConversation) -> None:
    await editing.unpin_announcement(tx, conversation=conversation)

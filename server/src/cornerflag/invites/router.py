from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.team_roles import TeamManager
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.invites import queries, service
from cornerflag.invites.schemas import (
    InviteRequest,
    InviteResponse,
    InviteResult,
    PendingMemberResponse,
    RecruitingTeamResponse,
)
from cornerflag.models.team import Membership

router = APIRouter(tags=["invites"])


@router.post("/teams/{team_id}/invites")
async def invite_players(
    tx: RequestTransaction, current_user: CurrentUser, manager: TeamManager, body: InviteRequest
) -> Page[InviteResult]:
    return Page(items=await service.invite_players(tx, team=manager.team, inviter=current_user, user_ids=body.user_ids))


@router.get("/teams/{team_id}/pending-members")
async def list_pending_members(
    tx: RequestTransaction, manager: TeamManager, page: PageQuery
) -> Page[PendingMemberResponse]:
    return await queries.list_pending_members(tx, team_id=manager.team_id, viewer_id=manager.user_id, page=page)


@router.post("/teams/{team_id}/pending-members/{user_id}/accept", status_code=204)
async def accept_join_request(tx: RequestTransaction, manager: TeamManager, user_id: UUID) -> None:
    await service.accept_join_request(tx, team=manager.team, user_id=user_id)


@router.delete("/teams/{team_id}/pending-members/{user_id}", status_code=204)
async def remove_pending_member(tx: RequestTransaction, manager: TeamManager, user_id: UUID) -> None:
    """Withdraws an invite, or declines a join request."""
    await service.cancel_pending_memberships(tx, Membership.team_id == manager.team_id, Membership.user_id == user_id)


@router.get("/me/invites")
async def list_my_invites(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[InviteResponse]:
    return await queries.list_invites(tx, user_id=current_user.id, page=page)


@router.post("/me/invites/{team_id}/accept", status_code=204)
async def accept_invite(tx: RequestTransaction, current_user: CurrentUser, team_id: UUID) -> None:
    await service.accept_invite(tx, team_id=team_id, user=current_user)


@router.get("/me/recruiting-teams")
async def list_recruiting_teams(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery
) -> Page[RecruitingTeamResponse]:
    return await queries.list_recruiting_teams(tx, user=current_user, page=page)


@router.put("/me/join-requests/{team_id}", status_code=204)
async def create_join_request(tx: RequestTransaction, current_user: CurrentUser, team_id: UUID) -> None:
    await service.create_join_request(tx, team_id=team_id, user=current_user)


@router.delete("/me/pending-memberships/{team_id}", status_code=204)
async def cancel_pending_membership(tx: RequestTransaction, current_user: CurrentUser, team_id: UUID) -> None:
    """Declines an invite, or withdraws a join request."""
    await service.cancel_pending_memberships(tx, Membership.team_id == team_id, Membership.user_id == current_user.id)

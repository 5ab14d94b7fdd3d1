from uuid import UUID

from fastapi import APIRouter, UploadFile

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.team_roles import TeamManager, TeamMember, require_team_manager
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.photos.service import delete_photo, replace_photo
from cornerflag.teams import memberships, queries, service
from cornerflag.teams.schemas import JoinTeamRequest, MemberResponse, MemberRoleRequest, TeamRequest, TeamResponse

router = APIRouter(tags=["teams"])


@router.get("/me/teams")
async def list_my_teams(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[TeamResponse]:
    return await queries.list_own_teams(tx, user_id=current_user.id, page=page)


@router.post("/teams", status_code=201)
async def create_team(tx: RequestTransaction, current_user: CurrentUser, body: TeamRequest) -> TeamResponse:
    team = await service.create_team(tx, creator_id=current_user.id, request=body)
    return await queries.get_own_team(tx, team_id=team.id, user_id=current_user.id)


@router.post("/teams/join")
async def join_team(tx: RequestTransaction, current_user: CurrentUser, body: JoinTeamRequest) -> TeamResponse:
    team = await memberships.join_team_by_code(tx, user_id=current_user.id, invite_code=body.invite_code)
    return await queries.get_own_team(tx, team_id=team.id, user_id=current_user.id)


@router.get("/teams/{team_id}")
async def get_team(tx: RequestTransaction, member: TeamMember) -> TeamResponse:
    return await queries.get_own_team(tx, team_id=member.team_id, user_id=member.user_id)


@router.put("/teams/{team_id}")
async def update_team(tx: RequestTransaction, manager: TeamManager, body: TeamRequest) -> TeamResponse:
    await service.update_team(tx, team=manager.team, request=body)
    return await queries.get_own_team(tx, team_id=manager.team_id, user_id=manager.user_id)


@router.put("/teams/{team_id}/crest", status_code=204)
async def upload_team_crest(tx: RequestTransaction, manager: TeamManager, file: UploadFile) -> None:
    manager.team.crest_photo_id = await replace_photo(tx, previous_id=manager.team.crest_photo_id, upload=file)
    await memberships.publish_team_change(tx, team_id=manager.team_id)


@router.delete("/teams/{team_id}/crest", status_code=204)
async def delete_team_crest(tx: RequestTransaction, manager: TeamManager) -> None:
    await delete_photo(tx, photo_id=manager.team.crest_photo_id)
    await memberships.publish_team_change(tx, team_id=manager.team_id)


@router.post("/teams/{team_id}/invite-code")
async def regenerate_invite_code(tx: RequestTransaction, manager: TeamManager) -> TeamResponse:
    service.regenerate_invite_code(tx, team=manager.team)
    return await queries.get_own_team(tx, team_id=manager.team_id, user_id=manager.user_id)


@router.get("/teams/{team_id}/members")
async def list_team_members(tx: RequestTransaction, member: TeamMember, page: PageQuery) -> Page[MemberResponse]:
    return await queries.list_members(tx, team_id=member.team_id, page=page)


@router.put("/teams/{team_id}/members/{user_id}/role", status_code=204)
async def set_member_role(tx: RequestTransaction, manager: TeamManager, user_id: UUID, body: MemberRoleRequest) -> None:
    await memberships.set_member_role(tx, team_id=manager.team_id, user_id=user_id, role=body.role)


@router.delete("/teams/{team_id}/members/{user_id}", status_code=204)
async def remove_team_member(
    tx: RequestTransaction, current_user: CurrentUser, member: TeamMember, user_id: UUID
) -> None:
    """Any member can remove themselves. Only a manager can remove another member."""
    if user_id != current_user.id:
        await require_team_manager(tx, current_user, member.team_id)
    await memberships.end_membership(tx, team_id=member.team_id, user_id=user_id, actor_id=current_user.id)

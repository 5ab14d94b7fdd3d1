from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.dream_team_roles import OwnDreamTeam
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.dream_teams import queries, service
from cornerflag.dream_teams.schemas import DreamTeamInviteRequest, DreamTeamRequest, DreamTeamResponse
from cornerflag.invites.schemas import InviteResult

router = APIRouter(tags=["dream teams"])


@router.get("/dream-teams")
async def list_dream_teams(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery
) -> Page[DreamTeamResponse]:
    return await queries.list_dream_teams(tx, owner_id=current_user.id, page=page)


@router.post("/dream-teams", status_code=201)
async def create_dream_team(
    tx: RequestTransaction, current_user: CurrentUser, body: DreamTeamRequest
) -> DreamTeamResponse:
    dream_team = await service.create_dream_team(tx, owner_id=current_user.id, request=body)
    return await queries.get_dream_team(tx, dream_team=dream_team)


@router.get("/dream-teams/{dream_team_id}")
async def get_dream_team(tx: RequestTransaction, dream_team: OwnDreamTeam) -> DreamTeamResponse:
    return await queries.get_dream_team(tx, dream_team=dream_team)


@router.put("/dream-teams/{dream_team_id}")
async def update_dream_team(
    tx: RequestTransaction, dream_team: OwnDreamTeam, body: DreamTeamRequest
) -> DreamTeamResponse:
    await service.update_dream_team(tx, dream_team=dream_team, request=body)
    return await queries.get_dream_team(tx, dream_team=dream_team)


@router.delete("/dream-teams/{dream_team_id}", status_code=204)
async def delete_dream_team(tx: RequestTransaction, dream_team: OwnDreamTeam) -> None:
    await tx.session.delete(dream_team)


@router.post("/dream-teams/{dream_team_id}/invites")
async def invite_dream_team(
    tx: RequestTransaction, current_user: CurrentUser, dream_team: OwnDreamTeam, body: DreamTeamInviteRequest
) -> Page[InviteResult]:
    return Page(
        items=await service.invite_dream_team(tx, dream_team=dream_team, owner=current_user, team_id=body.team_id)
    )

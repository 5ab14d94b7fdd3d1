"""Reads dream teams. A slot whose player the owner may no longer see reads as empty."""

from uuid import UUID

from sqlalchemy import and_, select

from cornerflag.access.team_roles import select_team_ids
from cornerflag.access.visibility import PlayerAccess
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.parameters import VIEWER_ID, match_bound_ids
from cornerflag.dream_teams.schemas import DreamTeamResponse, DreamTeamSlotResponse
from cornerflag.models.dream_team import DreamTeam, DreamTeamSlot
from cornerflag.models.team import Membership, MembershipStatus
from cornerflag.models.user import User
from cornerflag.player_search.service import SEARCH_RESULTS, build_search_result

IS_INVITED_OR_ACTIVE = and_(
    Membership.team_id == DreamTeam.team_id,
    Membership.team_id.in_(select_team_ids(VIEWER_ID)),
    Membership.user_id == User.id,
    Membership.status.in_([MembershipStatus.INVITED, MembershipStatus.ACTIVE]),
)
SLOT_QUERY = (
    SEARCH_RESULTS.add_columns(DreamTeamSlot, Membership.status)
    .join(DreamTeamSlot, DreamTeamSlot.user_id == User.id)
    .join(DreamTeam, DreamTeam.id == DreamTeamSlot.dream_team_id)
    .outerjoin(Membership, IS_INVITED_OR_ACTIVE)
    .where(match_bound_ids(DreamTeam.id, "dream_team_ids"))
    .order_by(DreamTeamSlot.slot)
)


async def build_dream_team_responses(
    tx: Transaction, *, owner_id: UUID, dream_teams: list[DreamTeam]
) -> list[DreamTeamResponse]:
    responses = {
        dream_team.id: DreamTeamResponse(
            id=dream_team.id, name=dream_team.name, formation=dream_team.formation, slots=[]
        )
        for dream_team in dream_teams
    }
    rows = await tx.session.execute(SLOT_QUERY, {"viewer_id": owner_id, "dream_team_ids": list(responses)})
    for user, access, city_name, rating_avg, slot, status in rows:
        if access == PlayerAccess.NONE:
            continue
        player = build_search_result(user, access, city_name, rating_avg)
        responses[slot.dream_team_id].slots.append(
            DreamTeamSlotResponse(slot=slot.slot, user_id=player.id, player=player, membership_status=status)
        )
    return list(responses.values())


async def get_dream_team(tx: Transaction, *, dream_team: DreamTeam) -> DreamTeamResponse:
    (response,) = await build_dream_team_responses(tx, owner_id=dream_team.owner_id, dream_teams=[dream_team])
    return response


async def list_dream_teams(tx: Transaction, *, owner_id: UUID, page: PageRequest) -> Page[DreamTeamResponse]:
    statement = select(DreamTeam).where(DreamTeam.owner_id == owner_id)
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=[DreamTeam.created_at, DreamTeam.id], page=page, descending=True
    )
    items = await build_dream_team_responses(tx, owner_id=owner_id, dream_teams=[row[0] for row in rows])
    return Page(items=items, next_cursor=next_cursor)

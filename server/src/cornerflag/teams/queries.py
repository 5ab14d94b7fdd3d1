"""Reads teams and members for their screens."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.models.team import Membership, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.summaries import CitySummary
from cornerflag.teams.schemas import MemberResponse, TeamResponse

MEMBER_COUNT = (
    select(func.count()).where(Membership.team_id == Team.id, IS_ACTIVE_MEMBERSHIP).correlate(Team).scalar_subquery()
)


def select_own_teams(user_id: UUID) -> Select[Team, TeamRole, int]:
    return (
        select(Team, Membership.role, MEMBER_COUNT)
        .join(Membership, Membership.team_id == Team.id)
        .options(joinedload(Team.city, innerjoin=True))
        .where(Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
    )


def build_team_response(team: Team, role: TeamRole, member_count: int) -> TeamResponse:
    is_manager = role == TeamRole.MANAGER
    return TeamResponse(
        id=team.id,
        name=team.name,
        crest_url=team.crest_url,
        city=CitySummary.model_validate(team.city),
        member_count=member_count,
        is_recruiting=team.is_recruiting,
        my_role=role,
        invite_code=team.invite_code if is_manager else None,
        invite_code_expires_at=team.invite_code_expires_at if is_manager else None,
    )


async def get_own_team(tx: Transaction, *, team_id: UUID, user_id: UUID) -> TeamResponse:
    result = await tx.session.execute(select_own_teams(user_id).where(Team.id == team_id))
    return build_team_response(*result.one())


async def list_own_teams(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[TeamResponse]:
    rows, next_cursor = await fetch_page(
        tx.session, select_own_teams(user_id), order_by=[Team.search_name, Team.id], page=page
    )
    return Page(items=[build_team_response(*row) for row in rows], next_cursor=next_cursor)


async def list_members(tx: Transaction, *, team_id: UUID, page: PageRequest) -> Page[MemberResponse]:
    """List the active members, managers first."""
    statement = (
        select(User, Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.team_id == team_id, IS_ACTIVE_MEMBERSHIP)
    )
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=[Membership.role, User.search_name, User.id], page=page
    )
    members = [
        MemberResponse(
            id=user.id, display_name=user.display_name, photo_url=user.photo_url, position=user.position, role=role
        )
        for user, role in rows
    ]
    return Page(items=members, next_cursor=next_cursor)

"""Reads a league, its entries and its admins."""

from uuid import UUID

from sqlalchemy import Select, and_, select
from sqlalchemy.orm import contains_eager, joinedload

from cornerflag.access.league_roles import build_is_league_admin, select_admin_ids
from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.access.visibility import PLAYER_ACCESS
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.parameters import LEAGUE_ID, IdExpression
from cornerflag.leagues.schemas import LeagueEntryResponse, LeagueResponse
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Membership, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.summaries import CitySummary, PlayerSummary, TeamSummary, build_player_summary

IS_ACCEPTED_ENTRY = LeagueTeam.status == LeagueTeamStatus.ACCEPTED
IS_PENDING_ENTRY = LeagueTeam.status == LeagueTeamStatus.PENDING
# Filters select_entries for a viewer who is not an admin.
IS_VISIBLE_ENTRY = ~IS_PENDING_ENTRY | (Membership.role == TeamRole.MANAGER)
ADMIN_QUERY = (
    select(User, PLAYER_ACCESS).where(User.id.in_(select_admin_ids(LEAGUE_ID))).order_by(User.search_name, User.id)
)


async def require_existing_league(tx: Transaction, *, league_id: UUID) -> None:
    """Raises NotFoundError."""
    if await tx.session.scalar(select(League.id).where(League.id == league_id)) is None:
        raise NotFoundError(f"league {league_id} does not exist")


async def list_accepted_team_ids(tx: Transaction, *, league_id: UUID) -> list[UUID]:
    """List the accepted teams in name order."""
    team_ids = await tx.session.scalars(
        select(Team.id)
        .join(LeagueTeam, LeagueTeam.team_id == Team.id)
        .where(LeagueTeam.league_id == league_id, IS_ACCEPTED_ENTRY)
        .order_by(Team.search_name, Team.id)
    )
    return list(team_ids)


def select_entries(viewer_id: IdExpression) -> Select[LeagueTeam, TeamRole]:
    """Select entries with their teams, and the viewer's role in each team, which is null for a non-member."""
    is_own_membership = and_(Membership.team_id == Team.id, Membership.user_id == viewer_id, IS_ACTIVE_MEMBERSHIP)
    return (
        select(LeagueTeam, Membership.role)
        .join(LeagueTeam.team)
        .outerjoin(Membership, is_own_membership)
        .options(contains_eager(LeagueTeam.team))
        .order_by(Team.search_name, Team.id)
    )


def build_entry_response(entry: LeagueTeam, my_role: TeamRole | None, *, is_admin: bool) -> LeagueEntryResponse:
    return LeagueEntryResponse(
        league_id=entry.league_id,
        team_id=entry.team_id,
        team=TeamSummary.model_validate(entry.team),
        status=entry.status,
        is_requested_by_team=entry.is_requested_by_team,
        my_role=my_role,
        claim_code=entry.claim_code if is_admin else None,
    )


async def get_league(tx: Transaction, *, league_id: UUID, viewer_id: UUID) -> LeagueResponse:
    """Raises NotFoundError."""
    result = await tx.session.execute(
        select(League, build_is_league_admin(viewer_id))
        .options(joinedload(League.city, innerjoin=True))
        .where(League.id == league_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"league {league_id} does not exist")
    league, is_admin = row
    statement = select_entries(viewer_id).where(LeagueTeam.league_id == league_id)
    entry_rows = await tx.session.execute(statement if is_admin else statement.where(IS_VISIBLE_ENTRY))
    return LeagueResponse(
        id=league.id,
        name=league.name,
        season=league.season,
        city=CitySummary.model_validate(league.city),
        points_win=league.points_win,
        points_draw=league.points_draw,
        is_closed=league.closed_at is not None,
        is_admin=is_admin,
        entries=[build_entry_response(entry, my_role, is_admin=is_admin) for entry, my_role in entry_rows],
    )


async def list_admins(tx: Transaction, *, league_id: UUID, viewer_id: UUID) -> list[PlayerSummary]:
    """Raises NotFoundError."""
    await require_existing_league(tx, league_id=league_id)
    rows = await tx.session.execute(ADMIN_QUERY, {"league_id": league_id, "viewer_id": viewer_id})
    return [build_player_summary(user, access) for user, access in rows]

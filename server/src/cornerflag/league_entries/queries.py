"""Reads entries, and the teams that an admin can add."""

from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.orm import joinedload

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.league_entries.schemas import TeamCandidateResponse
from cornerflag.leagues.queries import build_entry_response, select_entries
from cornerflag.leagues.schemas import LeagueEntryResponse
from cornerflag.models.city import City
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.photo import build_photo_url
from cornerflag.models.team import Membership, Team

IS_CURRENT_ENTRY = LeagueTeam.status != LeagueTeamStatus.WITHDRAWN


async def get_entry(tx: Transaction, *, league_id: UUID, team_id: UUID, status: LeagueTeamStatus) -> LeagueTeam:
    """Return the entry with its team. Raises NotFoundError unless it exists and has this status."""
    entry = await tx.session.scalar(
        select(LeagueTeam)
        .options(joinedload(LeagueTeam.team, innerjoin=True))
        .where(LeagueTeam.league_id == league_id, LeagueTeam.team_id == team_id, LeagueTeam.status == status)
    )
    if entry is None:
        raise NotFoundError(f"team {team_id} has no {status} entry in league {league_id}")
    return entry


async def get_entry_response(
    tx: Transaction, *, entry: LeagueTeam, viewer_id: UUID, is_admin: bool
) -> LeagueEntryResponse:
    result = await tx.session.execute(
        select_entries(viewer_id).where(LeagueTeam.league_id == entry.league_id, LeagueTeam.team_id == entry.team_id)
    )
    return build_entry_response(*result.one(), is_admin=is_admin)


async def search_team_candidates(
    tx: Transaction, *, league: League, query: str, page: PageRequest
) -> Page[TeamCandidateResponse]:
    """List registered teams outside the league: those that match query, or else those of the league's city."""
    entered_team_ids = select(LeagueTeam.team_id).where(LeagueTeam.league_id == league.id, IS_CURRENT_ENTRY)
    name_filters = [Team.search_name.contains(word, autoescape=True) for word in query.split()]
    is_other_city = (Team.city_id != league.city_id).label("is_other_city")
    # Sorting in a subquery makes PostgreSQL look up members for one page of teams, instead of every match.
    teams = (
        select(is_other_city, Team.search_name, Team.id, Team.name, Team.crest_photo_id, Team.city_id)
        .where(Team.closed_at.is_(None), Team.id.not_in(entered_team_ids))
        .where(*(name_filters or [Team.city_id == league.city_id]))
        .order_by(is_other_city, Team.search_name, Team.id)
        .subquery()
    )
    is_member = and_(Membership.team_id == teams.c.id, IS_ACTIVE_MEMBERSHIP)
    statement = select(
        teams.c.id,
        teams.c.name,
        teams.c.crest_photo_id,
        select(City.name).where(City.id == teams.c.city_id).scalar_subquery(),
        select(func.count()).where(is_member).scalar_subquery(),
    ).where(exists().where(is_member))
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=list(teams.c["is_other_city", "search_name", "id"]), page=page
    )
    candidates = [
        TeamCandidateResponse(
            id=team_id, name=name, crest_url=build_photo_url(photo_id), city_name=city_name, member_count=member_count
        )
        for team_id, name, photo_id, city_name, member_count in rows
    ]
    return Page(items=candidates, next_cursor=next_cursor)

"""Reads entries, and the teams that an admin can add."""

from uuid import UUID

from sqlalchemy import exists, literal, select
from sqlalchemy.orm import joinedload

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PagedQuery, PageRequest, fetch_concatenated_page
from cornerflag.league_entries.schemas import TeamCandidateResponse
from cornerflag.leagues.queries import build_entry_response, select_entries
from cornerflag.leagues.schemas import LeagueEntryResponse
from cornerflag.models.city import City
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Membership, Team
from cornerflag.teams.queries import MEMBER_COUNT

IS_CURRENT_ENTRY = LeagueTeam.status != LeagueTeamStatus.WITHDRAWN
HAS_MEMBERS = exists().where(Membership.team_id == Team.id, IS_ACTIVE_MEMBERSHIP)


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
    """List matching registered teams outside the league, its city's first. Without a query, list only its city's."""
    entered_team_ids = select(LeagueTeam.team_id).where(LeagueTeam.league_id == league.id, IS_CURRENT_ENTRY)
    name_filters = [Team.search_name.contains(word, autoescape=True) for word in query.split()]
    statement = (
        select(Team, select(City.name).where(City.id == Team.city_id).scalar_subquery(), MEMBER_COUNT)
        .where(Team.closed_at.is_(None), Team.id.not_in(entered_team_ids), HAS_MEMBERS)
        .where(*name_filters)
    )
    queries = [
        PagedQuery(statement.where(city_filter), order_by=[literal(index), Team.search_name, Team.id])
        for index, city_filter in enumerate([Team.city_id == league.city_id, Team.city_id != league.city_id])
    ]
    rows, next_cursor = await fetch_concatenated_page(tx.session, queries if name_filters else queries[:1], page)
    candidates = [
        TeamCandidateResponse(
            id=team.id, name=team.name, crest_url=team.crest_url, city_name=city_name, member_count=member_count
        )
        for team, city_name, member_count in rows
    ]
    return Page(items=candidates, next_cursor=next_cursor)

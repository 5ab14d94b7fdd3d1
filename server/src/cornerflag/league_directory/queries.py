"""Lists the caller's leagues, and searches the others."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, ScalarSelect, func, or_, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on

from cornerflag.access.league_roles import build_is_league_admin
from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PagedQuery, PageRequest, fetch_page
from cornerflag.core.parameters import NOW, USER_ID, IdExpression, match_bound_ids, match_selected_ids
from cornerflag.fixtures.queries import ORDERED_FIXTURES, list_fixtures
from cornerflag.fixtures.schemas import FixtureResponse
from cornerflag.league_directory.schemas import LeagueSearchResult, MyLeagueResponse
from cornerflag.league_entries.queries import IS_CURRENT_ENTRY
from cornerflag.league_entries.service import IS_ENTRY_REQUEST
from cornerflag.leagues.queries import IS_ACCEPTED_ENTRY, IS_VISIBLE_ENTRY, build_entry_response, select_entries
from cornerflag.leagues.schemas import LeagueEntryResponse
from cornerflag.models.city import City
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.league import League, LeagueAdmin, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Membership
from cornerflag.standings.queries import get_team_standings


def build_entry_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(LeagueTeam.league_id == League.id, condition).correlate(League).scalar_subquery()


REQUEST_COUNT = build_entry_count(IS_ENTRY_REQUEST)
SELECT_OPEN_LEAGUES = (
    select(League, City.name, build_entry_count(IS_ACCEPTED_ENTRY))
    .join(City, City.id == League.city_id)
    .where(League.closed_at.is_(None))
)


def select_own_league_ids(user_id: IdExpression) -> CompoundSelect[UUID]:
    return union_all(
        select(LeagueAdmin.league_id).where(LeagueAdmin.user_id == user_id),
        select(LeagueTeam.league_id)
        .join(Membership, Membership.team_id == LeagueTeam.team_id)
        .where(Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP, IS_CURRENT_ENTRY, IS_VISIBLE_ENTRY),
    )


def build_search_result(league: League, city_name: str, team_count: int) -> LeagueSearchResult:
    return LeagueSearchResult(
        id=league.id, name=league.name, season=league.season, city_name=city_name, team_count=team_count
    )


async def search_leagues(
    tx: Transaction, *, viewer_id: UUID, city_id: int | None, query: str, page: PageRequest
) -> Page[LeagueSearchResult]:
    """With a query, list the matches in all cities, city_id first. Otherwise list city_id's other leagues."""
    filters: list[ColumnElement[bool]] = [League.search_name.contains(word, autoescape=True) for word in query.split()]
    if not filters:
        filters = [League.city_id == city_id, League.id.not_in(select_own_league_ids(viewer_id))]
    rows, next_cursor = await fetch_page(
        tx.session,
        SELECT_OPEN_LEAGUES.where(*filters),
        order_by=[League.city_id.is_distinct_from(city_id), League.search_name, League.id],
        page=page,
    )
    return Page(items=[build_search_result(*row) for row in rows], next_cursor=next_cursor)


OWN_LEAGUES = PagedQuery(
    SELECT_OPEN_LEAGUES.add_columns(build_is_league_admin(USER_ID), REQUEST_COUNT).where(
        League.id.in_(select_own_league_ids(USER_ID))
    ),
    order_by=[League.search_name, League.id],
)
OWN_ENTRY_QUERY = select_entries(USER_ID).where(
    match_bound_ids(LeagueTeam.league_id, "league_ids"), Membership.user_id == USER_ID, IS_VISIBLE_ENTRY
)
NEXT_FIXTURE_IDS = (
    select(Fixture.id)
    .ext(distinct_on(Fixture.league_id))
    .where(
        match_bound_ids(Fixture.league_id, "league_ids"),
        Fixture.status == FixtureStatus.SCHEDULED,
        Fixture.ends_at > NOW,
        or_(
            match_bound_ids(Fixture.home_team_id, "own_team_ids"),
            match_bound_ids(Fixture.away_team_id, "own_team_ids"),
            ~match_bound_ids(Fixture.league_id, "entered_league_ids"),
        ),
    )
    .order_by(Fixture.league_id, Fixture.starts_at, Fixture.id)
    .correlate(None)
)
NEXT_FIXTURE_QUERY = ORDERED_FIXTURES.where(match_selected_ids(Fixture.id, NEXT_FIXTURE_IDS))


async def get_next_fixtures(
    tx: Transaction, *, league_ids: Sequence[UUID], own_entries: Sequence[LeagueEntryResponse]
) -> dict[UUID, FixtureResponse]:
    """Return by league id the next fixture of an own team, or of any team in a league without one."""
    accepted_entries = [entry for entry in own_entries if entry.status == LeagueTeamStatus.ACCEPTED]
    fixtures = await list_fixtures(
        tx,
        NEXT_FIXTURE_QUERY,
        league_ids=league_ids,
        own_team_ids=[entry.team_id for entry in accepted_entries],
        entered_league_ids=[entry.league_id for entry in accepted_entries],
        now=tx.now,
    )
    return {fixture.league_id: fixture for fixture in fixtures}


async def list_own_leagues(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[MyLeagueResponse]:
    """List the leagues that user_id administers or plays in, or where a team they manage has a pending entry."""
    rows, next_cursor = await OWN_LEAGUES.fetch_page(tx.session, page, user_id=user_id)
    if not rows:
        return Page(items=[])
    league_ids = [league.id for league, *_ in rows]
    entry_rows = await tx.session.execute(OWN_ENTRY_QUERY, {"league_ids": league_ids, "user_id": user_id})
    entries = [build_entry_response(entry, my_role, is_admin=False) for entry, my_role in entry_rows]
    standings = await get_team_standings(tx, league_ids=[entry.league_id for entry in entries])
    next_fixtures = await get_next_fixtures(tx, league_ids=league_ids, own_entries=entries)

    leagues = []
    for league, city_name, team_count, is_admin, request_count in rows:
        league_entries = [entry for entry in entries if entry.league_id == league.id]
        standing_keys = [(league.id, entry.team_id) for entry in league_entries]
        leagues.append(
            MyLeagueResponse(
                **dict(build_search_result(league, city_name, team_count)),
                is_admin=is_admin,
                request_count=request_count if is_admin else 0,
                pending_entries=[entry for entry in league_entries if entry.status == LeagueTeamStatus.PENDING],
                standings=[standings[key] for key in standing_keys if key in standings],
                next_fixture=next_fixtures.get(league.id),
            )
        )
    return Page(items=leagues, next_cursor=next_cursor)

"""Reads the page of a team that any signed-in user may open."""

from uuid import UUID

from sqlalchemy import select, union_all

from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.parameters import NOW, TEAM_ID, VIEWER_ID
from cornerflag.fixtures.details import select_latest_result_ids
from cornerflag.fixtures.queries import IS_UNPLAYED, ORDERED_FIXTURES, build_team_filter, list_fixtures
from cornerflag.league_directory.schemas import TeamLeagueResponse, TeamProfileResponse
from cornerflag.leagues.schemas import LeagueSummary
from cornerflag.models.city import City
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.league import League, LeagueTeam
from cornerflag.models.team import Membership, MembershipStatus, Team
from cornerflag.standings.queries import get_team_standings
from cornerflag.teams.queries import MEMBER_COUNT

PROFILE_FIXTURE_COUNT = 10

OWN_STATUS = select(Membership.status).where(Membership.team_id == TEAM_ID, Membership.user_id == VIEWER_ID)
PROFILE_QUERY = (
    select(Team, City.name, MEMBER_COUNT, OWN_STATUS.scalar_subquery())
    .join(City, City.id == Team.city_id)
    .where(Team.id == TEAM_ID)
)
TEAM_LEAGUE_QUERY = (
    select(League)
    .join(LeagueTeam, LeagueTeam.league_id == League.id)
    .where(LeagueTeam.team_id == TEAM_ID, League.closed_at.is_(None))
    .order_by(League.search_name, League.id)
)
UPCOMING_FIXTURE_IDS = (
    select(Fixture.id)
    .where(build_team_filter(TEAM_ID), IS_UNPLAYED, Fixture.ends_at > NOW)
    .order_by(Fixture.starts_at)
    .limit(PROFILE_FIXTURE_COUNT)
    .correlate(None)
)
LATEST_RESULT_IDS = select_latest_result_ids(build_team_filter(TEAM_ID), limit=PROFILE_FIXTURE_COUNT)
PROFILE_FIXTURE_QUERY = ORDERED_FIXTURES.where(Fixture.id.in_(union_all(UPCOMING_FIXTURE_IDS, LATEST_RESULT_IDS)))


async def list_team_leagues(tx: Transaction, *, team_id: UUID) -> list[TeamLeagueResponse]:
    leagues = list(await tx.session.scalars(TEAM_LEAGUE_QUERY, {"team_id": team_id}))
    standings = await get_team_standings(tx, league_ids=[league.id for league in leagues])
    return [
        TeamLeagueResponse(league=LeagueSummary.model_validate(league), standing=standing)
        for league in leagues
        if (standing := standings.get((league.id, team_id)))
    ]


async def get_team_profile(tx: Transaction, *, team_id: UUID, viewer_id: UUID) -> TeamProfileResponse:
    """A closed team keeps its page, because league tables link to it. Raises NotFoundError."""
    result = await tx.session.execute(PROFILE_QUERY, {"team_id": team_id, "viewer_id": viewer_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"team {team_id} does not exist")
    team, city_name, member_count, membership_status = row
    fixtures = await list_fixtures(tx, PROFILE_FIXTURE_QUERY, team_id=team_id, now=tx.now)
    return TeamProfileResponse(
        id=team.id,
        name=team.name,
        crest_url=team.crest_url,
        city_name=city_name,
        member_count=member_count,
        is_member=membership_status == MembershipStatus.ACTIVE,
        has_requested=membership_status == MembershipStatus.REQUESTED,
        is_recruiting=team.is_recruiting,
        is_closed=team.closed_at is not None,
        leagues=await list_team_leagues(tx, team_id=team_id),
        upcoming_fixtures=[fixture for fixture in fixtures if fixture.status != FixtureStatus.PLAYED],
        results=[fixture for fixture in reversed(fixtures) if fixture.status == FixtureStatus.PLAYED],
    )

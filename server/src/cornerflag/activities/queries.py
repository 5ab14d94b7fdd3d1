"""Reads a player's activities, and the fixtures to which they can be linked."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Date, and_, func, select, union
from sqlalchemy.orm import aliased

from cornerflag.access.team_roles import select_team_ids
from cornerflag.activities.schemas import ActivityFixture, ActivityResponse, RecentFixture
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.activity import Activity
from cornerflag.models.appearance import Appearance
from cornerflag.models.city import City
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.league import League
from cornerflag.models.team import Team
from cornerflag.models.venue import Venue
from cornerflag.schedule.columns import EVENT_TIMEZONE

RECENT_FIXTURE_AGE = timedelta(days=30)
MAX_RECENT_FIXTURE_COUNT = 20

HomeTeam = aliased(Team, name="home_teams")
AwayTeam = aliased(Team, name="away_teams")

ACTIVITY_FIXTURE_QUERY = (
    select(
        Fixture.id,
        func.timezone(EVENT_TIMEZONE, Fixture.starts_at).cast(Date).label("date"),
        HomeTeam.name.label("home_team_name"),
        AwayTeam.name.label("away_team_name"),
        Fixture.home_goals,
        Fixture.away_goals,
    )
    .join(HomeTeam, HomeTeam.id == Fixture.home_team_id)
    .join(AwayTeam, AwayTeam.id == Fixture.away_team_id)
    .join(League, League.id == Fixture.league_id)
    .join(City, City.id == League.city_id)
    .outerjoin(Venue, Venue.id == Fixture.venue_id)
)
LINKED_FIXTURE_QUERY = ACTIVITY_FIXTURE_QUERY.where(match_bound_ids(Fixture.id, "fixture_ids"))


async def build_activity_responses(tx: Transaction, *, activities: list[Activity]) -> list[ActivityResponse]:
    responses = [ActivityResponse.model_validate(activity) for activity in activities]
    # A user links a fixture to one activity at most.
    responses_by_fixture_id = {response.fixture_id: response for response in responses if response.fixture_id}
    if responses_by_fixture_id:
        for row in await tx.session.execute(LINKED_FIXTURE_QUERY, {"fixture_ids": list(responses_by_fixture_id)}):
            responses_by_fixture_id[row.id].fixture = ActivityFixture.model_validate(row)
    return responses


async def list_activities(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[ActivityResponse]:
    """List the user's activities, newest first."""
    rows, next_cursor = await fetch_page(
        tx.session,
        select(Activity).where(Activity.user_id == user_id),
        order_by=[Activity.date, Activity.created_at, Activity.id],
        page=page,
        descending=True,
    )
    items = await build_activity_responses(tx, activities=[activity for (activity,) in rows])
    return Page(items=items, next_cursor=next_cursor)


async def list_recent_fixtures(tx: Transaction, *, user_id: UUID) -> list[RecentFixture]:
    """List the recent fixtures in which the user appears or may add themselves, newest first."""
    team_ids = select_team_ids(user_id)
    fixture_ids = union(
        select(Fixture.id).where(Fixture.home_team_id.in_(team_ids)).correlate(None),
        select(Fixture.id).where(Fixture.away_team_id.in_(team_ids)).correlate(None),
        select(Appearance.fixture_id).where(Appearance.user_id == user_id),
    )
    removed_fixture_ids = select(Appearance.fixture_id).where(Appearance.user_id == user_id, Appearance.is_removed)
    result = await tx.session.execute(
        ACTIVITY_FIXTURE_QUERY.add_columns(Activity.id.label("activity_id"))
        .outerjoin(Activity, and_(Activity.fixture_id == Fixture.id, Activity.user_id == user_id))
        .where(
            Fixture.id.in_(fixture_ids),
            Fixture.id.not_in(removed_fixture_ids),
            Fixture.starts_at.between(tx.now - RECENT_FIXTURE_AGE, tx.now),
            Fixture.is_rateable | (Fixture.status == FixtureStatus.SCHEDULED),
        )
        .order_by(Fixture.starts_at.desc(), Fixture.id)
        .limit(MAX_RECENT_FIXTURE_COUNT)
    )
    return [RecentFixture(fixture=ActivityFixture.model_validate(row), activity_id=row.activity_id) for row in result]

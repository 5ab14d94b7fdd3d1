"""A player's totals and recent games."""

from uuid import UUID

from sqlalchemy import and_, func, select

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import PLAYER_ID, match_bound_ids
from cornerflag.fixtures.queries import ORDERED_FIXTURES, list_fixtures
from cornerflag.models.activity import Activity, ActivityType
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture
from cornerflag.players.schemas import PlayerGame
from cornerflag.ratings.averages import FixtureAverage, get_fixture_averages

RECENT_GAME_COUNT = 10
COUNT_COLUMNS = (Activity.goals, Activity.assists, Activity.saves)

# One row, with the fields of PlayerTotals.
MATCH_TOTALS = (
    select(
        func.count().label("games"),
        *(func.coalesce(func.sum(column), 0).label(column.key) for column in (*COUNT_COLUMNS, Activity.minutes)),
    )
    .where(Activity.user_id == PLAYER_ID, Activity.type == ActivityType.MATCH)
    .subquery()
)
RECENT_APPEARANCE_QUERY = (
    select(Appearance.fixture_id, Appearance.team_id)
    .add_columns(*(func.coalesce(column, 0).label(column.key) for column in COUNT_COLUMNS))
    .join(Fixture, Fixture.id == Appearance.fixture_id)
    .outerjoin(Activity, and_(Activity.fixture_id == Fixture.id, Activity.user_id == PLAYER_ID))
    .where(Appearance.user_id == PLAYER_ID, ~Appearance.is_removed, Fixture.is_rateable)
    .order_by(Fixture.starts_at.desc())
    .limit(RECENT_GAME_COUNT)
)
FIXTURES_BY_ID_QUERY = ORDERED_FIXTURES.where(match_bound_ids(Fixture.id, "fixture_ids"))


async def list_recent_games(tx: Transaction, *, player_id: UUID) -> list[PlayerGame]:
    """List the last played fixtures in which the player appears, newest first."""
    result = await tx.session.execute(RECENT_APPEARANCE_QUERY, {"player_id": player_id})
    rows = {row.fixture_id: row for row in result}
    if not rows:
        return []
    averages = await get_fixture_averages(tx, fixture_ids=rows, user_ids=[player_id])
    games = []
    for fixture in reversed(await list_fixtures(tx, FIXTURES_BY_ID_QUERY, fixture_ids=list(rows))):
        row = rows[fixture.id]
        average = averages.get((fixture.id, player_id), FixtureAverage())
        is_home = row.team_id == fixture.home_team_id
        home_goals, away_goals = fixture.home_goals or 0, fixture.away_goals or 0
        goals_for, goals_against = (home_goals, away_goals) if is_home else (away_goals, home_goals)
        games.append(
            PlayerGame(
                fixture_id=fixture.id,
                starts_at=fixture.starts_at,
                timezone=fixture.timezone,
                opponent=fixture.away_team if is_home else fixture.home_team,
                goals_for=goals_for,
                goals_against=goals_against,
                goals=min(row.goals, goals_for),
                assists=min(row.assists, goals_for),
                saves=row.saves,
                rating_avg=average.rating_avg,
                is_player_of_match=average.is_player_of_match,
            )
        )
    return games

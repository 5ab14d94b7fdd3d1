"""Seeds logged league games for every player, and a year of games and training for the logins and their friends."""

from collections import defaultdict
from datetime import date, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import and_, func, insert

from cornerflag.access.visibility import select_friend_ids
from cornerflag.activities.queries import ACTIVITY_FIXTURE_QUERY
from cornerflag.core.database import Transaction
from cornerflag.models.activity import Activity, ActivityType
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture, FixtureScorer
from cornerflag.models.user import Position, User
from dev.seed.community import Community

HISTORY_WEEK_COUNT = 52
# The mean goals and assists in a match.
MEAN_CONTRIBUTIONS = {
    Position.GOALKEEPER: (0.0, 0.03),
    Position.DEFENDER: (0.15, 0.2),
    Position.MIDFIELDER: (0.4, 0.5),
    Position.FORWARD: (0.9, 0.55),
}
MATCH_NOTES = ["Hit the bar twice.", "Windy. Kept it on the ground.", "Best first half this season.", *[None] * 6]

ActivityValues = dict[str, object]


def sample_count(random: Random, mean: float) -> int:
    attempt_count = 6
    return sum(random.random() < mean / attempt_count for _ in range(attempt_count))


def build_training(random: Random, *, user: User, activity_date: date) -> ActivityValues:
    return {
        "user_id": user.id,
        "date": activity_date,
        "type": ActivityType.TRAINING,
        "minutes": random.choice([60, 75, 90]),
        "goals": 0,
        "assists": 0,
        "saves": 0,
        "fixture_id": None,
        "note": None,
    }


def build_match(random: Random, *, user: User, activity_date: date, max_assists: int = 3) -> ActivityValues:
    mean_goals, mean_assists = MEAN_CONTRIBUTIONS[user.position or Position.MIDFIELDER]
    return build_training(random, user=user, activity_date=activity_date) | {
        "type": ActivityType.MATCH,
        "minutes": random.choice([60, 70, 80, 90, 90, 90]),
        "goals": sample_count(random, mean_goals),
        "assists": min(sample_count(random, mean_assists), max_assists),
        "saves": random.randint(2, 8) if user.position == Position.GOALKEEPER else 0,
        "note": random.choice(MATCH_NOTES),
    }


async def build_league_activities(tx: Transaction, random: Random) -> dict[UUID, dict[date, ActivityValues]]:
    """Return an activity for most appearances, by user id and date, with the goals of the published result."""
    result = await tx.session.execute(
        ACTIVITY_FIXTURE_QUERY.add_columns(
            User,
            func.coalesce(FixtureScorer.goals, 0).label("goals"),
            (Appearance.team_id == Fixture.home_team_id).label("is_home"),
        )
        .join(Appearance, Appearance.fixture_id == Fixture.id)
        .join(User, User.id == Appearance.user_id)
        .outerjoin(FixtureScorer, and_(FixtureScorer.fixture_id == Fixture.id, FixtureScorer.user_id == User.id))
        .where(Fixture.is_rateable)
        .order_by(Fixture.round, User.email)
    )
    activities: dict[UUID, dict[date, ActivityValues]] = defaultdict(dict)
    for row in result:
        if row.goals or random.random() < 0.85:
            teammate_goals = (row.home_goals if row.is_home else row.away_goals) - row.goals
            match = build_match(random, user=row.User, activity_date=row.date, max_assists=teammate_goals)
            activities[row.User.id][row.date] = match | {"fixture_id": row.id, "goals": row.goals}
    return activities


def build_history(random: Random, *, user: User, today: date) -> dict[date, ActivityValues]:
    """Return Tuesday training and Thursday friendlies before today, by date."""
    activities = {}
    for week_index in range(HISTORY_WEEK_COUNT):
        monday = today - timedelta(days=today.weekday(), weeks=week_index)
        tuesday, thursday = monday + timedelta(days=1), monday + timedelta(days=3)
        if tuesday < today and random.random() < 0.7:
            activities[tuesday] = build_training(random, user=user, activity_date=tuesday)
        if thursday < today and random.random() < 0.5:
            activities[thursday] = build_match(random, user=user, activity_date=thursday)
    return activities


async def seed_activities(tx: Transaction, community: Community) -> None:
    activities = await build_league_activities(tx, community.random)
    logins = list(community.logins.values())
    for user in logins:
        # Each login has yet to log their latest league game.
        if activities[user.id]:
            del activities[user.id][max(activities[user.id])]

    friend_ids = set(await tx.session.scalars(select_friend_ids(community.logins["player"].id)))
    friends = [user for squad in community.squads.values() for user in squad if user.id in friend_ids]
    for user in [*logins, *friends]:
        activities[user.id] = build_history(community.random, user=user, today=tx.now.date()) | activities[user.id]
    rows = [values | {"created_at": tx.now} for by_date in activities.values() for values in by_date.values()]
    await tx.session.execute(insert(Activity).execution_options(render_nulls=True), rows)

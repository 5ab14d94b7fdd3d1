"""Seeds the lineups and ratings of every played fixture, and ranks the players."""

from collections import defaultdict
from datetime import timedelta
from random import Random
from uuid import UUID

from sqlalchemy import ARRAY, Integer, Uuid, delete, func, insert, literal, select

from cornerflag.appearances.results import create_initial_appearances
from cornerflag.core.database import Transaction
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture, FixtureScorer
from cornerflag.models.notification import Notification
from cornerflag.models.ranking import RankingPeriod
from cornerflag.models.rating import MAX_SCORE, MIN_SCORE, Rating
from cornerflag.models.user import User
from cornerflag.rankings.service import create_snapshot
from cornerflag.rating_totals.service import refresh_rating_totals
from dev.seed.community import Community

RATING_DELAY = timedelta(hours=14)
# The logins have yet to rate fixtures that are newer than this.
UNRATED_AGE = timedelta(days=7)
GOAL_BONUS = 0.6
PLAYER_LOGIN_ABILITY = 7.2

# A fixture id, a rater id, a ratee id and a score.
RatingRow = tuple[UUID, UUID, UUID, int]


def generate_ratings(
    random: Random, *, fixture_id: UUID, rater_ids: list[UUID], performances: dict[UUID, float]
) -> list[RatingRow]:
    """Each rater rates most of the players, with a bias of their own."""
    rows = []
    for rater_id in rater_ids:
        bias = random.gauss(0, 0.35)
        for ratee_id, performance in performances.items():
            if ratee_id != rater_id and random.random() < 0.9:
                score = round(random.gauss(performance + bias, 0.6))
                rows.append((fixture_id, rater_id, ratee_id, max(MIN_SCORE, min(MAX_SCORE, score))))
    return rows


async def insert_ratings(tx: Transaction, rows: list[RatingRow]) -> None:
    *id_columns, scores = zip(*rows, strict=True)
    arrays = [*(literal(list(ids), ARRAY(Uuid)) for ids in id_columns), literal(list(scores), ARRAY(Integer))]
    names = ["fixture_id", "rater_id", "ratee_id", "score"]
    values = func.unnest(*arrays).table_valued(*names).render_derived()
    ratings = select(values, Fixture.starts_at, Fixture.starts_at + RATING_DELAY).join_from(
        values, Fixture, Fixture.id == values.c.fixture_id
    )
    await tx.session.execute(
        insert(Rating).from_select([*names, "fixture_starts_at", "created_at"], ratings, include_defaults=False)
    )


async def list_lineup_goals(tx: Transaction) -> dict[Fixture, dict[UUID, int]]:
    """Return each player's goals by fixture, in an order that does not depend on generated ids."""
    rows = await tx.session.execute(
        select(Fixture, User.id, func.coalesce(FixtureScorer.goals, 0))
        .select_from(Appearance)
        .join(Fixture, Fixture.id == Appearance.fixture_id)
        .join(User, User.id == Appearance.user_id)
        .outerjoin(FixtureScorer, (FixtureScorer.fixture_id == Fixture.id) & (FixtureScorer.user_id == User.id))
        .order_by(Fixture.round, User.email)
    )
    goals_by_fixture: dict[Fixture, dict[UUID, int]] = defaultdict(dict)
    for fixture, user_id, goals in rows:
        goals_by_fixture[fixture][user_id] = goals
    return goals_by_fixture


async def seed_ratings(tx: Transaction, community: Community) -> None:
    random = community.random
    fixture_ids = list(await tx.session.scalars(select(Fixture.id).where(Fixture.is_rateable)))
    await create_initial_appearances(tx, fixture_ids=fixture_ids)

    abilities = {player.id: random.gauss(6.9, 0.65) for squad in community.squads.values() for player in squad}
    abilities[community.logins["player"].id] = PLAYER_LOGIN_ABILITY
    login_ids = {user.id for user in community.logins.values()}
    rows = []
    rated_links = []
    for fixture, goals_by_player in (await list_lineup_goals(tx)).items():
        is_recent = fixture.starts_at > tx.now - UNRATED_AGE
        rater_ids = [user_id for user_id in goals_by_player if user_id not in login_ids]
        performances = {
            user_id: random.gauss(abilities[user_id], 0.55) + GOAL_BONUS * goals
            for user_id, goals in goals_by_player.items()
        }
        rater_ids = random.sample(rater_ids, random.randint(4, 5))
        if not is_recent:
            rater_ids += [user_id for user_id in goals_by_player if user_id in login_ids]
            rated_links.append(f"fixtures/{fixture.id}/rate")
        rows += generate_ratings(random, fixture_id=fixture.id, rater_ids=rater_ids, performances=performances)

    await insert_ratings(tx, rows)
    await tx.session.execute(delete(Notification).where(Notification.link.in_(rated_links)))
    await refresh_rating_totals(tx, user_ids=abilities)
    for period in RankingPeriod:
        await create_snapshot(tx, period=period)

"""Saves ratings."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.visibility import IS_ACTIVE_USER
from cornerflag.appearances.queries import load_fixture, select_lineup_user_ids
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.models.rating import RATING_WINDOW, Rating
from cornerflag.models.user import User
from cornerflag.rating_totals.service import refresh_rating_totals
from cornerflag.ratings.eligibility import get_rating_status
from cornerflag.ratings.errors import NoSharedFixtureError, RatingWindowClosedError
from cornerflag.ratings.schemas import RatingStatus


async def save_ratings(tx: Transaction, *, fixture_id: UUID, rater_id: UUID, scores: Mapping[UUID, int]) -> list[UUID]:
    """Create or change the scores, which are keyed by ratee id, and return the ratings' ids.

    Raises NotFoundError, InvalidInputError, NoSharedFixtureError or RatingWindowClosedError.
    """
    if rater_id in scores:
        raise InvalidInputError("rateeId", "rateeId must differ from the caller's id")
    fixture = await load_fixture(tx, fixture_id=fixture_id, should_lock=True)
    player_ids = set(await tx.session.scalars(select_lineup_user_ids(fixture_id).join(User).where(IS_ACTIVE_USER)))
    if not fixture.is_rateable or not player_ids.issuperset([rater_id, *scores]):
        raise NoSharedFixtureError(f"the caller and each rateeId must have played in fixture {fixture_id}")
    if get_rating_status(fixture.starts_at, tx.now) == RatingStatus.WINDOW_CLOSED:
        raise RatingWindowClosedError(f"fixture {fixture_id} started more than {RATING_WINDOW.days} days ago")

    shared_values = {
        "fixture_id": fixture_id,
        "fixture_starts_at": fixture.starts_at,
        "rater_id": rater_id,
        "created_at": tx.now,
    }
    statement = insert(Rating)
    rating_ids = await tx.session.scalars(
        statement.on_conflict_do_update(
            index_elements=[Rating.fixture_id, Rating.rater_id, Rating.ratee_id],
            set_={"score": statement.excluded.score},
        ).returning(Rating.id),
        [{**shared_values, "ratee_id": ratee_id, "score": score} for ratee_id, score in scores.items()],
    )
    await refresh_rating_totals(tx, user_ids=scores)
    # The ratees get no event, because its timing would identify the rater.
    tx.publish_user_change([rater_id], "fixtures", "players", "home")
    return list(rating_ids)

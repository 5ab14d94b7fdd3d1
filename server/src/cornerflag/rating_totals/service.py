"""Keeps `Rating.is_counted` and each player's RatingTotal consistent with results and appearances."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, exists, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture
from cornerflag.models.rating import Rating, RatingTotal


async def refresh_rating_totals(tx: Transaction, *, user_ids: Iterable[UUID]) -> None:
    # Sorted, so that concurrent transactions lock the rows in the same order.
    sorted_ids = sorted(set(user_ids))
    if not sorted_ids:
        return
    selected_ids = select(func.unnest(literal(sorted_ids, ARRAY(Uuid))))
    # The rows are locked by a separate statement, so that the sums include ratings committed during the wait.
    await tx.session.execute(
        insert(RatingTotal)
        .from_select(["user_id"], selected_ids)
        .on_conflict_do_update(index_elements=[RatingTotal.user_id], set_={"score_sum": RatingTotal.score_sum})
    )
    is_received = and_(Rating.ratee_id == RatingTotal.user_id, Rating.is_counted)
    await tx.session.execute(
        update(RatingTotal)
        .where(RatingTotal.user_id.in_(selected_ids))
        .values(
            rating_count=select(func.count()).where(is_received).scalar_subquery(),
            score_sum=select(func.coalesce(func.sum(Rating.score), 0)).where(is_received).scalar_subquery(),
        )
        .execution_options(synchronize_session=False)
    )


async def sync_counted_ratings(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Call after a change to the results or appearances of fixture_ids.

    A rating counts while its fixture is rateable and neither player's appearance is removed.
    """
    has_removed_player = (
        exists()
        .where(
            Appearance.fixture_id == Rating.fixture_id,
            Appearance.user_id.in_([Rating.rater_id, Rating.ratee_id]),
            Appearance.is_removed,
        )
        .correlate(Rating)
    )
    should_count = and_(Fixture.is_rateable, ~has_removed_player)
    ratee_ids = await tx.session.scalars(
        update(Rating)
        .where(Rating.fixture_id.in_(fixture_ids), Fixture.id == Rating.fixture_id, Rating.is_counted != should_count)
        .values(is_counted=~Rating.is_counted, fixture_starts_at=Fixture.starts_at)
        .returning(Rating.ratee_id)
        .execution_options(synchronize_session=False)
    )
    await refresh_rating_totals(tx, user_ids=ratee_ids)

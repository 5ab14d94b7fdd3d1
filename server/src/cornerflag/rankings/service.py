"""Replaces ranking snapshots."""

from datetime import timedelta

from sqlalchemy import Select, delete, func, insert, select, text

from cornerflag.core.database import Transaction
from cornerflag.models.ranking import RankingEntry, RankingPeriod, RankingSnapshot
from cornerflag.rankings.calculation import select_ranking_entries

RECOMPUTE_INTERVAL = timedelta(hours=1)
# The snapshot before the current one is kept for clients that are still paging it.
RETAINED_SNAPSHOT_COUNT = 2


def select_snapshots(period: RankingPeriod) -> Select[RankingSnapshot]:
    """Select the period's snapshots, newest first."""
    return select(RankingSnapshot).where(RankingSnapshot.period == period).order_by(RankingSnapshot.id.desc())


async def create_snapshot(tx: Transaction, *, period: RankingPeriod) -> None:
    """Rank every player. Readers keep the previous snapshot until the commit, and no user's row is locked."""
    snapshot = RankingSnapshot(period=period, computed_at=tx.now)
    tx.session.add(snapshot)
    await tx.session.flush()
    await tx.session.execute(text("SET LOCAL work_mem = '64MB'"))
    await tx.session.execute(
        insert(RankingEntry).from_select(list(RankingEntry.__table__.c), select_ranking_entries(snapshot))
    )
    for expired_snapshot in await tx.session.scalars(select_snapshots(period).offset(RETAINED_SNAPSHOT_COUNT)):
        await tx.session.execute(delete(RankingEntry).where(RankingEntry.snapshot_id == expired_snapshot.id))
        await tx.session.delete(expired_snapshot)
    # Without statistics for the new snapshot_id, the planner expects one row and may sort a whole board.
    await tx.session.execute(text("ANALYZE ranking_entries (snapshot_id, city_id, position, global_rank)"))


async def recompute_stale_ranking(tx: Transaction, *, period: RankingPeriod) -> None:
    """Create a snapshot, unless the current one is fresh or another process is creating one."""
    if not await tx.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(f"ranking:{period}")))):
        return
    snapshot = await tx.session.scalar(select_snapshots(period).limit(1))
    # The absolute difference also replaces a snapshot from before the clock was set back.
    if snapshot is None or abs(tx.now - snapshot.computed_at) >= RECOMPUTE_INTERVAL:
        await create_snapshot(tx, period=period)

import asyncio

from cornerflag.models.ranking import RankingPeriod
from cornerflag.rankings.service import recompute_stale_ranking
from cornerflag.runtime import Job, Runtime


async def recompute_period(runtime: Runtime, period: RankingPeriod) -> None:
    async with runtime.database.begin(is_batch=True) as tx:
        await recompute_stale_ranking(tx, period=period)


async def recompute_stale_rankings(runtime: Runtime) -> None:
    # PostgreSQL runs an INSERT on one core, so each period gets a connection of its own.
    await asyncio.gather(*(recompute_period(runtime, period) for period in RankingPeriod))


JOBS = [Job(recompute_stale_rankings, interval_seconds=60)]

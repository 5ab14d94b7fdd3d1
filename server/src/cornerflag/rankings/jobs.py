from cornerflag.models.ranking import RankingPeriod
from cornerflag.rankings.service import recompute_stale_ranking
from cornerflag.runtime import Job, Runtime


async def recompute_stale_rankings(runtime: Runtime) -> None:
    for period in RankingPeriod:
        async with runtime.database.begin() as tx:
            await recompute_stale_ranking(tx, period=period)


JOBS = [Job(recompute_stale_rankings, interval_seconds=60)]

"""Adds and removes points adjustments."""

from uuid import UUID

from sqlalchemy import func, select

from cornerflag.access.team_roles import select_manager_ids
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError, NotFoundError
from cornerflag.leagues.changes import create_league_notifications, publish_league_change
from cornerflag.models.league import League, LeagueTeam, PointsAdjustment
from cornerflag.standings.errors import AdjustmentLimitError
from cornerflag.standings.queries import IS_IN_STANDINGS
from cornerflag.standings.schemas import PointsAdjustmentRequest

MAX_ADJUSTMENT_COUNT = 200


async def create_adjustment(tx: Transaction, *, league: League, request: PointsAdjustmentRequest) -> PointsAdjustment:
    """Raises InvalidInputError or AdjustmentLimitError."""
    if request.points == 0:
        raise InvalidInputError("points", "points must not be 0")
    team_ids = await tx.session.scalars(
        select(LeagueTeam.team_id).where(LeagueTeam.league_id == league.id, IS_IN_STANDINGS)
    )
    if request.team_id not in team_ids:
        raise InvalidInputError("teamId", f"team {request.team_id} is not in the standings of league {league.id}")
    count_result = await tx.session.execute(select(func.count()).where(PointsAdjustment.league_id == league.id))
    if count_result.scalar_one() >= MAX_ADJUSTMENT_COUNT:
        raise AdjustmentLimitError(f"league {league.id} already has {MAX_ADJUSTMENT_COUNT} points adjustments")
    adjustment = PointsAdjustment(league_id=league.id, created_at=tx.now, **request.model_dump())
    tx.session.add(adjustment)
    await tx.session.flush()
    await create_league_notifications(
        tx,
        league=league,
        user_ids=await tx.session.scalars(select_manager_ids(request.team_id)),
        body=f"Your team's points were adjusted by {request.points:+}: {request.reason}",
        link_suffix="?tab=table",
    )
    await publish_league_change(tx, league_id=league.id)
    return adjustment


async def delete_adjustment(tx: Transaction, *, league_id: UUID, adjustment_id: UUID) -> None:
    """Raises NotFoundError."""
    adjustment = await tx.session.get(PointsAdjustment, adjustment_id)
    if adjustment is None or adjustment.league_id != league_id:
        raise NotFoundError(f"points adjustment {adjustment_id} does not exist in league {league_id}")
    await tx.session.delete(adjustment)
    await publish_league_change(tx, league_id=league_id)

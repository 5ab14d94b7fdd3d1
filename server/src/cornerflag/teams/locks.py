"""The row lock that serialises changes to a team's members and schedule."""

from uuid import UUID

from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.models.team import Team

LOCKED_TEAMS = select(Team.id).order_by(Team.id).with_for_update(key_share=True)


async def lock_teams(tx: Transaction, *, team_ids: list[UUID]) -> None:
    await tx.session.execute(LOCKED_TEAMS.where(Team.id.in_(team_ids)))

"""Row locks for schedule writes. A team is always locked before its events."""

from uuid import UUID

from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.event import TeamEvent
from cornerflag.models.team import Team

LOCKED_TEAMS = select(Team.id).order_by(Team.id).with_for_update(key_share=True)


async def lock_teams(tx: Transaction, *, team_ids: list[UUID]) -> None:
    """Serialise schedule and membership changes, so that reminders are derived from settled rows."""
    await tx.session.execute(LOCKED_TEAMS.where(Team.id.in_(team_ids)))


async def lock_event(tx: Transaction, *, event: TeamEvent) -> None:
    """Lock the event's team and reload the event. Raises NotFoundError if it was deleted meanwhile."""
    await lock_teams(tx, team_ids=[event.team_id])
    if await tx.session.get(TeamEvent, event.id, populate_existing=True) is None:
        raise NotFoundError(f"event {event.id} does not exist")

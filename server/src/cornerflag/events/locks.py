"""The lock for a write to an event. A team is always locked before its events."""

from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.event import TeamEvent
from cornerflag.teams.locks import lock_teams


async def lock_event(tx: Transaction, *, event: TeamEvent) -> None:
    """Lock the event's team and reload the event. Raises NotFoundError if it was deleted meanwhile."""
    await lock_teams(tx, team_ids=[event.team_id])
    if await tx.session.get(TeamEvent, event.id, populate_existing=True) is None:
        raise NotFoundError(f"event {event.id} does not exist")

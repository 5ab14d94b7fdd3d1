"""Closes a team across the features that refer to it. Its row stays, for past results."""

from uuid import UUID

from cornerflag.bookings.notices import send_team_closure_notices
from cornerflag.core.database import Transaction
from cornerflag.events.service import cancel_upcoming_team_events
from cornerflag.invites.service import cancel_pending_memberships
from cornerflag.league_entries.withdrawal import withdraw_team_from_leagues
from cornerflag.models.team import Membership, Team
from cornerflag.teams.memberships import end_all_memberships


async def close_team(tx: Transaction, *, team_id: UUID) -> None:
    await withdraw_team_from_leagues(tx, team_id=team_id)
    await cancel_upcoming_team_events(tx, team_id=team_id)
    await cancel_pending_memberships(tx, Membership.team_id == team_id)
    team = await tx.session.get_one(Team, team_id)
    team.closed_at = tx.now
    await end_all_memberships(tx, team=team)
    await send_team_closure_notices(tx, team=team)

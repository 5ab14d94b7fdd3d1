"""Takes teams out of leagues, and closes leagues."""

from uuid import UUID

from sqlalchemy import delete, select, true

from cornerflag.access.league_roles import lock_open_league, select_admin_ids
from cornerflag.access.team_roles import select_manager_ids
from cornerflag.core.database import Transaction
from cornerflag.fixtures.queries import IS_UNPLAYED, build_team_filter
from cornerflag.fixtures.service import reset_fixtures
from cornerflag.league_entries.queries import IS_CURRENT_ENTRY, get_entry
from cornerflag.league_entries.service import end_entry, publish_entry_change
from cornerflag.leagues.changes import create_league_notifications, publish_participant_change, select_league_player_ids
from cornerflag.leagues.queries import IS_PENDING_ENTRY
from cornerflag.models.fixture import FixtureStatus
from cornerflag.models.league import League, LeagueAdmin, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Team


async def withdraw_entry(tx: Transaction, *, entry: LeagueTeam, keep_results: bool) -> None:
    await reset_fixtures(
        tx,
        build_team_filter(entry.team_id),
        IS_UNPLAYED if keep_results else true(),
        league_id=entry.league_id,
        status=FixtureStatus.CANCELLED,
    )
    await end_entry(tx, entry=entry)
    await publish_entry_change(tx, entry=entry)


async def withdraw_team(tx: Transaction, *, league: League, team_id: UUID, keep_results: bool) -> None:
    """Cancel the team's unplayed fixtures, and its played ones unless keep_results. Raises NotFoundError."""
    entry = await get_entry(tx, league_id=league.id, team_id=team_id, status=LeagueTeamStatus.ACCEPTED)
    await withdraw_entry(tx, entry=entry, keep_results=keep_results)
    await create_league_notifications(
        tx,
        league=league,
        user_ids=await tx.session.scalars(select_manager_ids(team_id)),
        body=f"{entry.team.name} has been withdrawn from the league.",
    )


async def withdraw_team_from_leagues(tx: Transaction, *, team_id: UUID) -> None:
    """Withdraw a team that is closing from every open league, keeping its results."""
    team = await tx.session.get_one(Team, team_id)
    rows = await tx.session.execute(
        select(League, LeagueTeam)
        .join(LeagueTeam, LeagueTeam.league_id == League.id)
        .where(LeagueTeam.team_id == team_id, IS_CURRENT_ENTRY, League.closed_at.is_(None))
        .order_by(League.id)
        .with_for_update(key_share=True)
    )
    for league, entry in rows:
        await withdraw_entry(tx, entry=entry, keep_results=True)
        await create_league_notifications(
            tx,
            league=league,
            user_ids=await tx.session.scalars(select_admin_ids(league.id)),
            body=f"{team.name} has closed and is out of the league.",
        )


async def close_league(tx: Transaction, *, league_id: UUID) -> None:
    """Cancel unplayed fixtures, and remove pending entries and admins. The results stay readable.

    Raises NotFoundError if the league is missing or already closed.
    """
    league = await lock_open_league(tx, league_id)
    await reset_fixtures(tx, IS_UNPLAYED, league_id=league_id, status=FixtureStatus.CANCELLED)
    league.closed_at = tx.now
    for entry in await tx.session.scalars(
        select(LeagueTeam).where(LeagueTeam.league_id == league_id, IS_PENDING_ENTRY)
    ):
        await end_entry(tx, entry=entry)
        await publish_entry_change(tx, entry=entry)
    admin_ids = await tx.session.scalars(
        delete(LeagueAdmin).where(LeagueAdmin.league_id == league_id).returning(LeagueAdmin.user_id)
    )
    player_ids = list(await tx.session.scalars(select_league_player_ids(league_id)))
    await create_league_notifications(
        tx, league=league, user_ids=player_ids, body="This league has closed.", link_suffix="?tab=table"
    )
    await publish_participant_change(tx, league_id=league_id, user_ids=[*admin_ids, *player_ids])

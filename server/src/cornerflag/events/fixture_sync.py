"""Mirrors league fixtures into both teams' schedules."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import case, literal, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.events.availability_requests import AUTOMATIC_REQUEST_LEAD_TIME
from cornerflag.events.locks import lock_teams
from cornerflag.events.propagation import propagate_event_changes
from cornerflag.events.service import delete_events
from cornerflag.models.event import EventType, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.schedule.columns import match_ids
from cornerflag.schedule.snapshots import list_event_snapshots

TEAM_ID_COLUMNS = (Fixture.home_team_id, Fixture.away_team_id)
MIRRORED_COLUMN_NAMES = ("starts_at", "ends_at", "venue_id", "status")


async def lock_fixture_teams(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    sides = (select(team_id).where(match_ids(Fixture.id, fixture_ids)) for team_id in TEAM_ID_COLUMNS)
    await lock_teams(tx, team_ids=union_all(*sides))


async def upsert_fixture_events(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    request_at = Fixture.starts_at - AUTOMATIC_REQUEST_LEAD_TIME
    sides = (
        select(
            Fixture.id,
            team_id,
            literal(EventType.GAME.value),
            case((request_at >= tx.now, request_at)),
            *Fixture.__table__.c[MIRRORED_COLUMN_NAMES],
        ).where(match_ids(Fixture.id, fixture_ids))
        for team_id in TEAM_ID_COLUMNS
    )
    insertion = insert(TeamEvent).from_select(
        ["fixture_id", "team_id", "type", "automatic_request_at", *MIRRORED_COLUMN_NAMES],
        union_all(*sides),
        # The Python default of id would give every row the same value.
        include_defaults=False,
    )
    incoming = insertion.excluded
    await tx.session.execute(
        insertion.on_conflict_do_update(
            index_elements=[TeamEvent.fixture_id, TeamEvent.team_id],
            set_={
                **{name: incoming[name] for name in (*MIRRORED_COLUMN_NAMES, "automatic_request_at")},
                "revision": TeamEvent.revision + 1,
            },
            where=tuple_(*TeamEvent.__table__.c[MIRRORED_COLUMN_NAMES]).is_distinct_from(
                tuple_(*incoming[MIRRORED_COLUMN_NAMES])
            ),
        )
    )


async def sync_fixture_events(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Create or update the fixtures' events and reminders.

    Call it once per request: each call sends a player at most one notification and one mail.
    """
    await lock_fixture_teams(tx, fixture_ids=fixture_ids)
    is_fixture_event = match_ids(TeamEvent.fixture_id, fixture_ids)
    before = await list_event_snapshots(tx, is_fixture_event)
    await upsert_fixture_events(tx, fixture_ids=fixture_ids)
    await propagate_event_changes(tx, before=before, after=await list_event_snapshots(tx, is_fixture_event))


async def delete_fixture_events(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Delete the events and reminders of fixtures that are about to be deleted, and tell their players."""
    await lock_fixture_teams(tx, fixture_ids=fixture_ids)
    await delete_events(tx, match_ids(TeamEvent.fixture_id, fixture_ids), actor_id=None)

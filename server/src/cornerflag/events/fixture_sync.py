"""Mirrors league fixtures into both teams' schedules."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Insert, case, exists, literal, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, match_bound_ids, match_ids
from cornerflag.events.availability_requests import AUTOMATIC_REQUEST_LEAD_TIME
from cornerflag.events.propagation import propagate_event_changes
from cornerflag.events.service import delete_events
from cornerflag.models.event import EventType, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.models.team import Team
from cornerflag.schedule.columns import IS_EVENT_MEMBERSHIP
from cornerflag.schedule.snapshots import SNAPSHOT_QUERY, fetch_event_snapshots
from cornerflag.teams.locks import LOCKED_TEAMS

TEAM_ID_COLUMNS = (Fixture.home_team_id, Fixture.away_team_id)
MIRRORED_COLUMN_NAMES = ("starts_at", "ends_at", "venue_id", "status")

IS_SELECTED_FIXTURE = match_bound_ids(Fixture.id, "fixture_ids")
FIXTURE_TEAM_IDS = union_all(*(select(team_id).where(IS_SELECTED_FIXTURE) for team_id in TEAM_ID_COLUMNS))
FIXTURE_TEAM_LOCK_QUERY = LOCKED_TEAMS.where(Team.id.in_(FIXTURE_TEAM_IDS))
# A team without members has no reminders and nobody to notify.
FIXTURE_SNAPSHOT_QUERY = SNAPSHOT_QUERY.where(
    match_bound_ids(TeamEvent.fixture_id, "fixture_ids"), exists().where(IS_EVENT_MEMBERSHIP)
)


async def lock_fixture_teams(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    await tx.session.execute(FIXTURE_TEAM_LOCK_QUERY, {"fixture_ids": list(fixture_ids)})


def build_event_upsert() -> Insert:
    request_at = Fixture.starts_at - AUTOMATIC_REQUEST_LEAD_TIME
    sides = (
        select(
            Fixture.id,
            team_id,
            literal(EventType.GAME.value),
            case((request_at >= NOW, request_at)),
            *Fixture.__table__.c[MIRRORED_COLUMN_NAMES],
        ).where(IS_SELECTED_FIXTURE)
        for team_id in TEAM_ID_COLUMNS
    )
    insertion = insert(TeamEvent).from_select(
        ["fixture_id", "team_id", "type", "automatic_request_at", *MIRRORED_COLUMN_NAMES],
        union_all(*sides),
        # The Python default of id would give every row the same value.
        include_defaults=False,
    )
    incoming = insertion.excluded
    return insertion.on_conflict_do_update(
        index_elements=[TeamEvent.fixture_id, TeamEvent.team_id],
        set_={
            **{name: incoming[name] for name in (*MIRRORED_COLUMN_NAMES, "automatic_request_at")},
            "revision": TeamEvent.revision + 1,
        },
        where=tuple_(*TeamEvent.__table__.c[MIRRORED_COLUMN_NAMES]).is_distinct_from(
            tuple_(*incoming[MIRRORED_COLUMN_NAMES])
        ),
    ).execution_options(dml_strategy="raw")


UPSERT_FIXTURE_EVENTS = build_event_upsert()


async def sync_fixture_events(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Create or update the fixtures' events and reminders.

    Call it once per request: each call sends a player at most one notification and one mail.
    """
    await lock_fixture_teams(tx, fixture_ids=fixture_ids)
    before = await fetch_event_snapshots(tx, FIXTURE_SNAPSHOT_QUERY, fixture_ids=list(fixture_ids))
    await tx.session.execute(UPSERT_FIXTURE_EVENTS, {"fixture_ids": list(fixture_ids), "now": tx.now})
    after = await fetch_event_snapshots(tx, FIXTURE_SNAPSHOT_QUERY, fixture_ids=list(fixture_ids))
    await propagate_event_changes(tx, before=before, after=after)


async def delete_fixture_events(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Delete the events and reminders of fixtures that are about to be deleted, and tell their players."""
    await lock_fixture_teams(tx, fixture_ids=fixture_ids)
    await delete_events(tx, match_ids(TeamEvent.fixture_id, fixture_ids), actor_id=None)

"""Words the changes of one request as one card in each team's conversation."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from cornerflag.chat.cards import EventCard, post_event_cards
from cornerflag.core.database import Transaction
from cornerflag.events.change_text import ChangeKind, EventChange
from cornerflag.models.event import EventType, TeamEvent
from cornerflag.schedule.columns import EVENT_TITLE, join_event_details
from cornerflag.schedule.text import format_date_time, format_time


def build_card_title(change: EventChange, *, is_game: bool) -> str:
    before, after = change.before, change.after
    if change.kind != ChangeKind.MOVED:
        return "Details updated" if change.kind == ChangeKind.EDITED else change.kind.value
    if before.starts_at == after.starts_at:
        return f"Moved to {after.location_name}" if after.location_name else "Venue to be confirmed"
    timezone = ZoneInfo(after.timezone)
    is_same_day = before.starts_at.astimezone(timezone).date() == after.starts_at.astimezone(timezone).date()
    format_start = format_time if is_same_day else format_date_time
    title = f"{'Kick-off' if is_game else 'Start'} moved to {format_start(after.starts_at, after.timezone)}"
    has_new_location = after.location_name not in (None, before.location_name)
    return f"{title} at {after.location_name}" if has_new_location else title


def build_card(changes: Sequence[EventChange], *, event_title: str, is_game: bool, is_deletion: bool) -> EventCard:
    first, *others = changes
    event = first.after
    subtitle = f"{event_title} · {format_date_time(event.starts_at, event.timezone)}"
    return EventCard(
        title=build_card_title(first, is_game=is_game),
        subtitle=f"{subtitle}, and {len(others)} more" if others else subtitle,
        event_id=None if is_deletion or others else event.id,
    )


async def post_change_cards(
    tx: Transaction, *, changes: Sequence[EventChange], team_ids: set[UUID], is_deletion: bool
) -> None:
    """Post a card for each of team_ids whose existing events changed. A new event gets no card."""
    changes_by_team_id = defaultdict(list)
    for change in changes:
        if change.kind != ChangeKind.ADDED and change.after.team_id in team_ids:
            changes_by_team_id[change.after.team_id].append(change)
    if not changes_by_team_id:
        return
    event_ids = [team_changes[0].after.id for team_changes in changes_by_team_id.values()]
    # A snapshot's title includes the team's name, which the team's own conversation does not need.
    statement = join_event_details(select(TeamEvent.team_id, EVENT_TITLE, TeamEvent.type == EventType.GAME))
    rows = await tx.session.execute(statement.where(TeamEvent.id.in_(event_ids)))
    details = {team_id: (title, is_game) for team_id, title, is_game in rows}
    cards = {}
    for team_id, team_changes in changes_by_team_id.items():
        # A deleted event has no row.
        title, is_game = details.get(team_id, (team_changes[0].after.title, False))
        cards[team_id] = build_card(team_changes, event_title=title, is_game=is_game, is_deletion=is_deletion)
    await post_event_cards(tx, cards_by_team_id=cards)

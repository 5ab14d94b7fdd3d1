"""Mirrors a paid booking into its team's schedule."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.events.availability_requests import calculate_automatic_request_time
from cornerflag.events.propagation import propagate_new_events
from cornerflag.events.service import delete_events
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.event import EventType, TeamEvent
from cornerflag.models.venue import Pitch
from cornerflag.reminders.service import sync_reminders
from cornerflag.schedule.text import BOOKING_TITLE
from cornerflag.teams.locks import lock_teams


async def create_booking_event(tx: Transaction, *, booking: Booking) -> None:
    """Create and announce the booking's event, unless it exists."""
    pitch = await tx.session.get_one(Pitch, booking.pitch_id)
    event_id = await tx.session.scalar(
        insert(TeamEvent)
        .values(
            team_id=booking.team_id,
            booking_id=booking.id,
            title=BOOKING_TITLE,
            type=EventType.GAME,
            starts_at=booking.starts_at,
            ends_at=booking.ends_at,
            venue_id=pitch.venue_id,
            location=pitch.name,
            automatic_request_at=calculate_automatic_request_time(booking.starts_at, tx.now),
        )
        .on_conflict_do_nothing()
        .returning(TeamEvent.id)
    )
    if event_id and booking.user_id:
        await propagate_new_events(tx, event_ids=[event_id], actor_id=booking.user_id)


async def sync_booking_event(tx: Transaction, *, booking_id: UUID) -> None:
    """Update the team's event and the reminders after a booking becomes paid or stops being paid."""
    booking = await tx.session.get_one(Booking, booking_id)
    if booking.team_id:
        await lock_teams(tx, team_ids=[booking.team_id])
        if booking.status == BookingStatus.PAID:
            await create_booking_event(tx, booking=booking)
        else:
            await delete_events(tx, TeamEvent.booking_id == booking_id, actor_id=booking.user_id)
    await sync_reminders(tx, target_ids=[booking_id])
    tx.publish_user_change(booking.customer_ids, "events", "home")

"""The receipts and notices about online bookings."""

from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_datetime

from cornerflag.access.venue_roles import select_operator_ids
from cornerflag.bookings.queries import BOOKINGS_WITH_VENUE, format_reference, get_cancel_deadline
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import VENUE_ID
from cornerflag.models.booking import Booking
from cornerflag.models.event import TeamEvent
from cornerflag.models.notification import NotificationKind
from cornerflag.models.payment import Payment
from cornerflag.models.team import Team
from cornerflag.notifications.service import create_notifications, enqueue_mail
from cornerflag.venues.money import format_amount
from cornerflag.venues.slots import get_local_date

OPERATOR_IDS_QUERY = select_operator_ids(VENUE_ID)


def format_venue_time(booking: Booking, instant: datetime) -> str:
    return format_datetime(instant, "EEE d MMM y, HH:mm", ZoneInfo(booking.pitch.venue.timezone), locale="en_GB")


def format_booking_summary(booking: Booking) -> str:
    return f"{booking.pitch.venue.name}, {booking.pitch.name}, {format_venue_time(booking, booking.starts_at)}"


async def notify_customer(tx: Transaction, booking: Booking, *, title: str, body: str) -> None:
    link = f"bookings/{booking.id}"
    await create_notifications(
        tx, user_ids=booking.customer_ids, kind=NotificationKind.BOOKING, title=title, body=body, link=link
    )


async def notify_operators(tx: Transaction, booking: Booking, *, title: str) -> None:
    venue = booking.pitch.venue
    operator_ids = await tx.session.scalars(OPERATOR_IDS_QUERY, {"venue_id": venue.id})
    await create_notifications(
        tx,
        user_ids=[operator_id for operator_id in operator_ids if operator_id != booking.user_id],
        kind=NotificationKind.BOOKING,
        title=title,
        body=format_booking_summary(booking),
        link=f"venue-admin/{venue.id}?date={get_local_date(booking.starts_at, venue.timezone)}",
    )


async def send_receipt(tx: Transaction, booking: Booking, payment: Payment) -> None:
    venue = booking.pitch.venue
    deadline = get_cancel_deadline(booking)
    details = {
        "Reference": format_reference(booking),
        "Venue": venue.name,
        "Address": venue.address,
        "Pitch": f"{booking.pitch.name} ({booking.pitch.size}-a-side)",
        "Kick-off": f"{format_venue_time(booking, booking.starts_at)} (local time at the venue)",
        "Length": f"{(booking.ends_at - booking.starts_at).seconds // 60} minutes",
        "Card": payment.card_last4 and f"{payment.card_brand} ending in {payment.card_last4}",
        "Total paid": format_amount(booking.amount, booking.currency),
    }
    policy = (
        f"You can cancel in the app for a full refund until {format_venue_time(booking, deadline)}."
        if tx.now < deadline
        else "Kick-off is within 24 hours, so this booking can’t be cancelled or refunded."
    )
    lines = ["The pitch is yours.", "", *(f"{label}: {value}" for label, value in details.items() if value), "", policy]
    await enqueue_mail(
        tx, user_ids=booking.customer_ids, subject=f"Your receipt for {venue.name}", body="\n".join(lines)
    )
    await notify_operators(tx, booking, title="New booking")


async def send_refund_notice(tx: Transaction, booking: Booking, *, is_cancelled_by_venue: bool) -> None:
    title = "The venue cancelled your booking" if is_cancelled_by_venue else "Your booking is cancelled"
    amount = format_amount(booking.amount, booking.currency)
    body = f"{format_booking_summary(booking)}. We’re refunding {amount} to your card."
    await enqueue_mail(
        tx, user_ids=booking.customer_ids, subject=title, body=f"{body}\n\nReference: {format_reference(booking)}"
    )
    if is_cancelled_by_venue:
        await notify_customer(tx, booking, title=title, body=body)
    else:
        await notify_operators(tx, booking, title="Booking cancelled")


async def send_team_closure_notices(tx: Transaction, *, team: Team) -> None:
    """Tell whoever booked for a team that closes that the booking remains, although its event is cancelled."""
    statement = BOOKINGS_WITH_VENUE.join(TeamEvent, TeamEvent.booking_id == Booking.id)
    for booking in await tx.session.scalars(statement.where(TeamEvent.team_id == team.id, Booking.starts_at > tx.now)):
        title = "Your pitch is still booked"
        body = f"{team.name} has closed, but your booking stands: {format_booking_summary(booking)}."
        await enqueue_mail(tx, user_ids=booking.customer_ids, subject=title, body=body)
        await notify_customer(tx, booking, title=title, body=body)

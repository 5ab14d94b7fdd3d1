"""Reads bookings."""

from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import contains_eager

from cornerflag.access.venue_roles import build_is_operator
from cornerflag.bookings.schemas import BookingReminder, BookingResponse
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.parameters import BOOKING_ID, VIEWER_ID
from cornerflag.models.booking import Booking, BookingStatus, build_is_active_booking
from cornerflag.models.payment import Payment, PaymentStatus
from cornerflag.models.reminder import Reminder
from cornerflag.models.team import Team
from cornerflag.models.venue import Pitch
from cornerflag.summaries import TeamSummary
from cornerflag.venues.money import round_amount
from cornerflag.venues.schemas import PitchSummary, VenueListing

CANCELLATION_NOTICE = timedelta(hours=24)

BookingPeriod = Literal["upcoming", "past"]

BOOKINGS_WITH_VENUE = (
    select(Booking)
    .join(Booking.pitch)
    .join(Pitch.venue)
    .options(contains_eager(Booking.pitch).contains_eager(Pitch.venue))
    # A request can commit and read a booking again, after another request has changed it.
    .execution_options(populate_existing=True)
)
BOOKING_DETAILS: Select[Booking, Team | None, Payment | None] = (
    BOOKINGS_WITH_VENUE.add_columns(Team, Payment)
    .outerjoin(Team, Team.id == Booking.team_id)
    .outerjoin(Payment, Payment.booking_id == Booking.id)
)
IS_VISIBLE_BOOKING = or_(Booking.user_id == VIEWER_ID, build_is_operator(VIEWER_ID))
BOOKING_QUERY = BOOKING_DETAILS.where(Booking.id == BOOKING_ID, IS_VISIBLE_BOOKING)


def get_cancel_deadline(booking: Booking) -> datetime:
    """A player's cancellation must come strictly before this instant."""
    return booking.starts_at - CANCELLATION_NOTICE


def format_reference(booking: Booking) -> str:
    return f"{booking.reference[:4]}-{booking.reference[4:]}"


def build_booking_response(
    booking: Booking, team: Team | None, payment: Payment | None, *, now: datetime
) -> BookingResponse:
    status = booking.get_status(now)
    is_refundable = now < get_cancel_deadline(booking)
    return BookingResponse(
        id=booking.id,
        reference=format_reference(booking),
        kind=booking.kind,
        status=status,
        venue=VenueListing.model_validate(booking.pitch.venue),
        pitch=PitchSummary.model_validate(booking.pitch),
        team=TeamSummary.model_validate(team) if team else None,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        amount=booking.amount,
        amount_per_player=round_amount(booking.amount / (2 * booking.pitch.size), booking.currency),
        currency=booking.currency,
        held_until=booking.held_until,
        is_capture_pending=booking.is_capture_pending,
        is_refund_pending=payment is not None and payment.status == PaymentStatus.REFUNDING,
        card_brand=payment.card_brand if payment else None,
        card_last4=payment.card_last4 if payment else None,
        cancel_deadline=get_cancel_deadline(booking),
        can_cancel=booking.is_live_hold(now) or (status == BookingStatus.PAID and is_refundable),
    )


async def get_booking(tx: Transaction, *, booking_id: UUID, viewer_id: UUID) -> BookingResponse:
    """Raises NotFoundError unless the viewer made the booking or operates its venue."""
    row = (await tx.session.execute(BOOKING_QUERY, {"booking_id": booking_id, "viewer_id": viewer_id})).one_or_none()
    if row is None:
        raise NotFoundError(f"booking {booking_id} does not exist")
    return build_booking_response(*row, now=tx.now)


async def find_current_hold(tx: Transaction, *, user_id: UUID) -> BookingResponse | None:
    """Return the user's live hold, or else one whose capture is pending."""
    result = await tx.session.execute(
        BOOKING_DETAILS.where(
            Booking.user_id == user_id, Booking.status == BookingStatus.HELD, build_is_active_booking(tx.now)
        ).order_by(Booking.held_until.nulls_last())
    )
    row = result.first()
    return build_booking_response(*row, now=tx.now) if row else None


async def list_own_bookings(
    tx: Transaction, *, user_id: UUID, period: BookingPeriod, page: PageRequest
) -> Page[BookingResponse]:
    """List paid bookings that have not ended, soonest first; or ended and refunded ones, latest first."""
    is_upcoming = and_(Booking.status == BookingStatus.PAID, Booking.ends_at > tx.now)
    statement = BOOKING_DETAILS.where(
        Booking.user_id == user_id,
        Booking.status.in_([BookingStatus.PAID, BookingStatus.REFUNDED]),
        is_upcoming if period == "upcoming" else ~is_upcoming,
    )
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=[Booking.starts_at, Booking.id], page=page, descending=period == "past"
    )
    return Page(items=[build_booking_response(*row, now=tx.now) for row in rows], next_cursor=next_cursor)


async def list_pending_reminders(tx: Transaction, *, booking_id: UUID, user_id: UUID) -> Page[BookingReminder]:
    send_times = await tx.session.scalars(
        select(Reminder.send_at)
        .where(Reminder.target_id == booking_id, Reminder.user_id == user_id, ~Reminder.sent)
        .order_by(Reminder.send_at)
    )
    return Page(items=[BookingReminder(send_at=send_at) for send_at in send_times])

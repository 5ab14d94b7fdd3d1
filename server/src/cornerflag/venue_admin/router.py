from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.venue_roles import OperatedPitch, OperatedVenue
from cornerflag.bookings.settlement import settle_payment
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page
from cornerflag.core.schemas import CalendarDate
from cornerflag.runtime import CurrentRuntime
from cornerflag.venue_admin import queries, service
from cornerflag.venue_admin.schemas import (
    ManualBookingRequest,
    ManualBookingResponse,
    RevenueResponse,
    VenueBooking,
    VenueCancellationRequest,
    VenueScheduleResponse,
)

router = APIRouter(tags=["venue admin"])


@router.delete("/venues/{venue_id}", status_code=204)
async def close_venue(tx: RequestTransaction, venue: OperatedVenue) -> None:
    await service.close_venue(tx, venue_id=venue.id)


@router.get("/venues/{venue_id}/schedule")
async def get_venue_schedule(
    tx: RequestTransaction, current_user: CurrentUser, venue: OperatedVenue, date: CalendarDate
) -> VenueScheduleResponse:
    return await queries.get_venue_schedule(tx, venue=venue, day=date, viewer_id=current_user.id)


@router.get("/venues/{venue_id}/revenue")
async def get_venue_revenue(tx: RequestTransaction, venue: OperatedVenue, date: CalendarDate) -> RevenueResponse:
    """Return the revenue of the month that contains the date."""
    return await queries.calculate_monthly_revenue(tx, venue=venue, day=date)


@router.get("/venues/{venue_id}/bookings-outside-hours")
async def list_bookings_outside_hours(
    tx: RequestTransaction, current_user: CurrentUser, venue: OperatedVenue
) -> Page[VenueBooking]:
    return Page(items=await queries.list_bookings_outside_hours(tx, venue=venue, viewer_id=current_user.id))


@router.post("/pitches/{pitch_id}/manual-bookings", status_code=201)
async def create_manual_bookings(
    tx: RequestTransaction, pitch: OperatedPitch, body: ManualBookingRequest
) -> ManualBookingResponse:
    return await service.create_manual_bookings(tx, pitch=pitch, request=body)


@router.post("/venues/{venue_id}/bookings/{booking_id}/cancel", status_code=204)
async def cancel_venue_booking(
    tx: RequestTransaction,
    runtime: CurrentRuntime,
    venue: OperatedVenue,
    booking_id: UUID,
    body: VenueCancellationRequest,
) -> None:
    await service.cancel_venue_booking(
        tx, venue_id=venue.id, booking_id=booking_id, includes_later_dates=body.includes_later_dates
    )
    await settle_payment(tx, runtime.gateways.payment, booking_id=booking_id)

from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.bookings import cancellation, checkout, holds, queries, settlement
from cornerflag.bookings.schemas import (
    BookingReminder,
    BookingResponse,
    BookingTeamRequest,
    CurrentHoldResponse,
    HoldRequest,
    PaymentSessionResponse,
)
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.runtime import CurrentRuntime

router = APIRouter(tags=["bookings"])


@router.get("/me/bookings")
async def list_my_bookings(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery, period: queries.BookingPeriod = "upcoming"
) -> Page[BookingResponse]:
    return await queries.list_own_bookings(tx, user_id=current_user.id, period=period, page=page)


@router.get("/me/hold")
async def get_my_hold(tx: RequestTransaction, current_user: CurrentUser) -> CurrentHoldResponse:
    return CurrentHoldResponse(booking=await queries.find_current_hold(tx, user_id=current_user.id))


@router.post("/bookings", status_code=201)
async def create_booking_hold(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, body: HoldRequest
) -> BookingResponse:
    checkout.require_payment_gateway(runtime)
    booking_id = await holds.create_booking_hold(tx, user=current_user, request=body)
    return await queries.get_booking(tx, booking_id=booking_id, viewer_id=current_user.id)


@router.get("/bookings/{booking_id}")
async def get_booking(tx: RequestTransaction, current_user: CurrentUser, booking_id: UUID) -> BookingResponse:
    return await queries.get_booking(tx, booking_id=booking_id, viewer_id=current_user.id)


@router.get("/bookings/{booking_id}/reminders")
async def list_booking_reminders(
    tx: RequestTransaction, current_user: CurrentUser, booking_id: UUID
) -> Page[BookingReminder]:
    return await queries.list_pending_reminders(tx, booking_id=booking_id, user_id=current_user.id)


@router.delete("/bookings/{booking_id}/hold", status_code=204)
async def release_booking_hold(tx: RequestTransaction, current_user: CurrentUser, booking_id: UUID) -> None:
    await holds.release_hold(tx, booking_id=booking_id, user_id=current_user.id)


@router.put("/bookings/{booking_id}/team")
async def set_booking_team(
    tx: RequestTransaction, current_user: CurrentUser, booking_id: UUID, body: BookingTeamRequest
) -> BookingResponse:
    await holds.set_hold_team(tx, booking_id=booking_id, user=current_user, team_id=body.team_id)
    return await queries.get_booking(tx, booking_id=booking_id, viewer_id=current_user.id)


@router.post("/bookings/{booking_id}/payment")
async def start_booking_payment(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, booking_id: UUID
) -> PaymentSessionResponse:
    gateway = checkout.require_payment_gateway(runtime)
    return await checkout.start_payment(tx, gateway, booking_id=booking_id, user_id=current_user.id)


@router.post("/bookings/{booking_id}/confirm")
async def confirm_booking_payment(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, booking_id: UUID
) -> BookingResponse:
    gateway = checkout.require_payment_gateway(runtime)
    await checkout.confirm_payment(tx, gateway, booking_id=booking_id, user_id=current_user.id)
    return await queries.get_booking(tx, booking_id=booking_id, viewer_id=current_user.id)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, booking_id: UUID
) -> BookingResponse:
    await cancellation.cancel_booking(tx, booking_id=booking_id, actor_id=current_user.id)
    await settlement.settle_payment(tx, runtime.gateways.payment, booking_id=booking_id)
    return await queries.get_booking(tx, booking_id=booking_id, viewer_id=current_user.id)

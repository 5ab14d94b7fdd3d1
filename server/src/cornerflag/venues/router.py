from uuid import UUID

from fastapi import APIRouter, UploadFile

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.venue_roles import OperatedPitch, OperatedVenue
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.runtime import CurrentRuntime
from cornerflag.summaries import PlayerSummary
from cornerflag.venues import operators, queries, service
from cornerflag.venues.schemas import (
    PitchRequest,
    PitchResponse,
    VenueListing,
    VenueOperatorRequest,
    VenueRequest,
    VenueResponse,
)

router = APIRouter(tags=["venues"])


@router.get("/me/venues")
async def list_my_venues(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[VenueListing]:
    return await queries.list_operated_venues(tx, user_id=current_user.id, page=page)


@router.post("/venues", status_code=201)
async def create_venue(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, body: VenueRequest
) -> VenueResponse:
    venue = await service.create_venue(tx, operator_id=current_user.id, request=body)
    return await queries.get_venue(tx, runtime, venue_id=venue.id, viewer_id=current_user.id)


@router.get("/venues/{venue_id}")
async def get_venue(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, venue_id: UUID
) -> VenueResponse:
    return await queries.get_venue(tx, runtime, venue_id=venue_id, viewer_id=current_user.id)


@router.put("/venues/{venue_id}")
async def update_venue(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, venue: OperatedVenue, body: VenueRequest
) -> VenueResponse:
    await service.save_venue(tx, venue=venue, request=body)
    return await queries.get_venue(tx, runtime, venue_id=venue.id, viewer_id=current_user.id)


@router.put("/venues/{venue_id}/photo", status_code=204)
async def set_venue_photo(tx: RequestTransaction, venue: OperatedVenue, file: UploadFile) -> None:
    await service.set_venue_photo(tx, venue=venue, upload=file)


@router.delete("/venues/{venue_id}/photo", status_code=204)
async def delete_venue_photo(tx: RequestTransaction, venue: OperatedVenue) -> None:
    await service.delete_venue_photo(tx, venue=venue)


@router.post("/venues/{venue_id}/pitches", status_code=201)
async def create_pitch(tx: RequestTransaction, venue: OperatedVenue, body: PitchRequest) -> PitchResponse:
    return PitchResponse.model_validate(await service.create_pitch(tx, venue_id=venue.id, request=body))


@router.put("/pitches/{pitch_id}")
async def update_pitch(tx: RequestTransaction, pitch: OperatedPitch, body: PitchRequest) -> PitchResponse:
    await service.save_pitch(tx, pitch=pitch, request=body)
    return PitchResponse.model_validate(pitch)


@router.delete("/pitches/{pitch_id}", status_code=204)
async def remove_pitch(tx: RequestTransaction, pitch: OperatedPitch) -> None:
    await service.remove_pitch(tx, pitch=pitch)


@router.get("/venues/{venue_id}/operators")
async def list_venue_operators(
    tx: RequestTransaction, current_user: CurrentUser, venue: OperatedVenue
) -> Page[PlayerSummary]:
    return await operators.list_operators(tx, venue_id=venue.id, viewer_id=current_user.id)


@router.post("/venues/{venue_id}/operators", status_code=204)
async def add_venue_operator(
    tx: RequestTransaction, current_user: CurrentUser, venue: OperatedVenue, body: VenueOperatorRequest
) -> None:
    await operators.add_operator(tx, venue=venue, user_id=body.user_id, actor=current_user)


@router.delete("/venues/{venue_id}/operators/{user_id}", status_code=204)
async def remove_venue_operator(tx: RequestTransaction, venue: OperatedVenue, user_id: UUID) -> None:
    await operators.remove_operator(tx, venue_id=venue.id, user_id=user_id)

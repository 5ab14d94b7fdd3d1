from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.team_roles import TeamManager, TeamMember
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.events import agenda, availability, availability_requests, queries, service
from cornerflag.events.roles import EventAccess, EventManagerAccess, EventMemberAccess
from cornerflag.events.schemas import (
    AgendaItem,
    AvailabilityAnswerRequest,
    AvailabilityRequestResponse,
    CreateEventRequest,
    EventDetailResponse,
    EventResponse,
    SeriesScope,
    UpdateEventRequest,
)

router = APIRouter(tags=["events"])


@router.get("/me/agenda")
async def list_my_agenda(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[AgendaItem]:
    return await agenda.list_agenda(tx, user_id=current_user.id, page=page)


@router.get("/teams/{team_id}/events")
async def list_team_events(
    tx: RequestTransaction, member: TeamMember, page: PageQuery, period: queries.EventPeriod = "upcoming"
) -> Page[EventResponse]:
    return await queries.list_team_events(tx, team_id=member.team_id, user_id=member.user_id, period=period, page=page)


@router.post("/teams/{team_id}/events", status_code=201)
async def create_event(tx: RequestTransaction, manager: TeamManager, body: CreateEventRequest) -> EventDetailResponse:
    """Returns the first occurrence."""
    event = await service.create_event(tx, team_id=manager.team_id, actor_id=manager.user_id, request=body)
    return await queries.get_event_detail(tx, access=EventAccess(event, manager.user_id, is_manager=True))


@router.get("/events/{event_id}")
async def get_event(tx: RequestTransaction, access: EventMemberAccess) -> EventDetailResponse:
    return await queries.get_event_detail(tx, access=access)


@router.patch("/events/{event_id}")
async def update_event(
    tx: RequestTransaction, access: EventManagerAccess, body: UpdateEventRequest
) -> EventDetailResponse:
    await service.update_event(tx, event=access.event, actor_id=access.user_id, request=body)
    return await queries.get_event_detail(tx, access=access)


@router.post("/events/{event_id}/cancel")
async def cancel_event(
    tx: RequestTransaction, access: EventManagerAccess, scope: SeriesScope = SeriesScope.THIS
) -> EventDetailResponse:
    await service.cancel_event(tx, event=access.event, actor_id=access.user_id, scope=scope)
    return await queries.get_event_detail(tx, access=access)


@router.put("/events/{event_id}/availability")
async def set_availability(
    tx: RequestTransaction, access: EventMemberAccess, body: AvailabilityAnswerRequest
) -> EventDetailResponse:
    await availability.set_availability(tx, event=access.event, user_id=access.user_id, answer=body.answer)
    return await queries.get_event_detail(tx, access=access)


@router.post("/events/{event_id}/availability-requests")
async def request_availability(tx: RequestTransaction, access: EventManagerAccess) -> AvailabilityRequestResponse:
    recipient_count = await availability_requests.send_manual_request(tx, event=access.event, actor_id=access.user_id)
    return AvailabilityRequestResponse(recipient_count=recipient_count)

"""Role checks for events. The dependencies read the `event_id` path parameter."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import and_, select

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.errors import ForbiddenError, NotFoundError
from cornerflag.core.parameters import EVENT_ID, USER_ID
from cornerflag.models.event import TeamEvent
from cornerflag.models.team import Membership, TeamRole
from cornerflag.schedule.columns import IS_EVENT_MEMBERSHIP

EVENT_ROLE_QUERY = (
    select(TeamEvent, Membership.role)
    .outerjoin(Membership, and_(IS_EVENT_MEMBERSHIP, Membership.user_id == USER_ID))
    .where(TeamEvent.id == EVENT_ID)
)


@dataclass(frozen=True)
class EventAccess:
    event: TeamEvent
    user_id: UUID
    is_manager: bool


async def require_event_member(tx: RequestTransaction, current_user: CurrentUser, event_id: UUID) -> EventAccess:
    """Raises NotFoundError, or ForbiddenError for a caller outside the event's team."""
    result = await tx.session.execute(EVENT_ROLE_QUERY, {"event_id": event_id, "user_id": current_user.id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"event {event_id} does not exist")
    event, role = row
    if role is None:
        raise ForbiddenError(f"caller is not an active member of the team of event {event_id}")
    return EventAccess(event, current_user.id, is_manager=role == TeamRole.MANAGER)


EventMemberAccess = Annotated[EventAccess, Depends(require_event_member)]


async def require_event_manager(access: EventMemberAccess) -> EventAccess:
    if not access.is_manager:
        raise ForbiddenError(f"caller is not a manager of the team of event {access.event.id}")
    return access


EventManagerAccess = Annotated[EventAccess, Depends(require_event_manager)]

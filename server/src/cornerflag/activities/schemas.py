import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import CalendarDate, RequestModel, ResponseModel
from cornerflag.models.activity import MAX_ACTIVITY_MINUTES, ActivityType

ActivityCount = Annotated[int, Field(ge=0, le=99)]


class ActivityRequest(RequestModel):
    date: CalendarDate
    type: ActivityType
    minutes: int = Field(ge=1, le=MAX_ACTIVITY_MINUTES)
    goals: ActivityCount
    assists: ActivityCount
    saves: ActivityCount
    fixture_id: UUID | None = None
    note: str | None = Field(default=None, max_length=200)


class ActivityResponse(ResponseModel):
    id: UUID
    date: datetime.date
    type: ActivityType
    minutes: int
    goals: int
    assists: int
    saves: int
    fixture_id: UUID | None
    note: str | None

import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import CalendarDate, RequestModel, ResponseModel
from cornerflag.models.activity import MAX_ACTIVITY_MINUTES, ActivityType
from cornerflag.summaries import PlayerSummary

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


class ActivityFixture(ResponseModel):
    id: UUID
    # The date of kick-off where the fixture is played.
    date: datetime.date
    home_team_name: str
    away_team_name: str
    home_goals: int | None
    away_goals: int | None


class RecentFixture(ResponseModel):
    fixture: ActivityFixture
    # The caller's activity that is already linked to the fixture.
    activity_id: UUID | None


class ActivitySummary(ResponseModel):
    """What a friend may see of an activity."""

    date: datetime.date
    type: ActivityType
    minutes: int
    goals: int
    assists: int
    saves: int


class ActivityResponse(ActivitySummary):
    id: UUID
    fixture_id: UUID | None
    fixture: ActivityFixture | None = None
    note: str | None


class FriendActivity(ResponseModel):
    player: PlayerSummary
    activity: ActivitySummary
    rating_avg: float | None

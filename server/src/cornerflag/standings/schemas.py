from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.pagination import Page
from cornerflag.core.schemas import RequestModel, ResponseModel, SingleLine
from cornerflag.standings.calculation import Outcome

MAX_ADJUSTMENT_POINTS = 99


class PointsAdjustmentRequest(RequestModel):
    team_id: UUID
    # Negative for a deduction.
    points: int = Field(ge=-MAX_ADJUSTMENT_POINTS, le=MAX_ADJUSTMENT_POINTS)
    reason: Annotated[str, Field(min_length=1, max_length=200), SingleLine]


class PointsAdjustmentResponse(ResponseModel):
    id: UUID
    team_id: UUID
    points: int
    reason: str


class StandingResponse(ResponseModel):
    position: int
    # Positions gained since the previous round.
    position_change: int
    team_id: UUID
    team_name: str
    crest_url: str | None
    is_withdrawn: bool
    played: int
    wins: int
    draws: int
    losses: int
    goals_for: int
    goals_against: int
    goal_difference: int
    points_adjustment: int
    points: int
    # The latest outcomes, oldest first.
    form: list[Outcome]


class StandingsResponse(Page[StandingResponse]):
    adjustments: list[PointsAdjustmentResponse]

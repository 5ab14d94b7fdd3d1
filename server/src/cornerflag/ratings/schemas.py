from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import RequestModel, ResponseModel
from cornerflag.fixtures.schemas import FixtureResponse
from cornerflag.models.rating import MAX_SCORE, MIN_SCORE
from cornerflag.summaries import PlayerSummary, TeamSummary


class RatingStatus(StrEnum):
    """Whether the caller may rate, or else why not."""

    OPEN = "open"
    NO_SHARED_FIXTURE = "noSharedFixture"
    WINDOW_CLOSED = "windowClosed"


class RatingRequest(RequestModel):
    score: int = Field(ge=MIN_SCORE, le=MAX_SCORE)


class PlayerRatingRequest(RatingRequest):
    ratee_id: UUID


class RatingBatchRequest(RequestModel):
    ratings: list[PlayerRatingRequest] = Field(min_length=1, max_length=200)


class RatingResponse(ResponseModel):
    id: UUID
    fixture_id: UUID
    ratee_id: UUID
    score: int


class LineupEntry(ResponseModel):
    # Null for a deleted player, and for a private one whom the caller can neither see nor remove.
    player: PlayerSummary | None
    is_deleted: bool
    is_me: bool
    # From the player's linked activity, if the caller may see their profile. The result's scorers override goals.
    goals: int
    assists: int
    saves: int
    # The average in this fixture, to one decimal. Null below 3 ratings.
    rating_avg: float | None
    is_player_of_match: bool
    # The score that the caller gave.
    my_score: int | None
    can_rate: bool


class Lineup(ResponseModel):
    team: TeamSummary
    entries: list[LineupEntry]
    can_join: bool
    can_edit: bool


class FixtureLineupsResponse(ResponseModel):
    fixture: FixtureResponse
    # The home side, then the away side. Empty before kick-off, for a walkover, and if called off.
    lineups: list[Lineup]
    rating_status: RatingStatus
    rating_closes_at: datetime
    is_caller_removed: bool


class UnratedFixture(ResponseModel):
    fixture: FixtureResponse
    rating_closes_at: datetime


class RatingEligibility(ResponseModel):
    status: RatingStatus
    # The latest fixture in which both players appeared.
    fixture_id: UUID | None

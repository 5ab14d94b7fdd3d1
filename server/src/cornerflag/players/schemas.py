from datetime import datetime
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import ResponseModel
from cornerflag.models.user import Foot
from cornerflag.ratings.schemas import RatingEligibility
from cornerflag.summaries import PlayerSummary, TeamSummary


class PlayerTotals(ResponseModel):
    """Sums over the player's logged matches."""

    games: int
    goals: int
    assists: int
    saves: int
    minutes: int


class PlayerGame(ResponseModel):
    fixture_id: UUID
    starts_at: datetime
    timezone: str
    opponent: TeamSummary
    goals_for: int
    goals_against: int
    # These three are 0 unless the player has linked an activity to the fixture.
    goals: int
    assists: int
    saves: int
    # Null below 3 ratings in this fixture.
    rating_avg: float | None
    is_player_of_match: bool


class PlayerProfileResponse(PlayerSummary):
    is_me: bool
    rating_eligibility: RatingEligibility
    # The teams that the caller manages and the player is not in.
    invitable_teams: list[TeamSummary]
    # If true, the caller has PlayerAccess.BASIC and every field below is null or empty.
    is_restricted: bool
    foot: Foot | None = None
    city_id: int | None = None
    city_name: str | None = None
    rating_count: int | None = None
    missing_rating_count: int | None = None
    # Null below 3 ratings.
    rating_avg: float | None = None
    # These four come from the current all-time snapshot, and are also null below 3 ratings.
    score: float | None = None
    rank_global: int | None = None
    rank_city: int | None = None
    rank_movement: int | None = None
    totals: PlayerTotals | None = None
    teams: list[TeamSummary] = Field(default=[])
    # Newest first.
    recent_games: list[PlayerGame] = Field(default=[])

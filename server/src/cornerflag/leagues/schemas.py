from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import CityId, RequestModel, ResponseModel, SingleLine
from cornerflag.models.league import LeagueTeamStatus
from cornerflag.models.team import TeamRole
from cornerflag.summaries import CitySummary, TeamSummary

MAX_POINTS_PER_GAME = 10


class LeagueRequest(RequestModel):
    name: Annotated[str, Field(min_length=2, max_length=60), SingleLine]
    season: Annotated[str, Field(min_length=1, max_length=30), SingleLine]
    city_id: CityId
    points_win: int = Field(default=3, ge=1, le=MAX_POINTS_PER_GAME)
    points_draw: int = Field(default=1, ge=0, le=MAX_POINTS_PER_GAME)


class LeagueAdminRequest(RequestModel):
    user_id: UUID


class LeagueSummary(ResponseModel):
    id: UUID
    name: str
    season: str


class LeagueEntryResponse(ResponseModel):
    league_id: UUID
    team_id: UUID
    team: TeamSummary
    status: LeagueTeamStatus
    is_requested_by_team: bool
    # Null unless the caller is an active member of the team.
    my_role: TeamRole | None
    # Null unless the caller is an admin and the team has no manager yet.
    claim_code: str | None


class LeagueResponse(LeagueSummary):
    city: CitySummary
    points_win: int
    points_draw: int
    is_closed: bool
    is_admin: bool
    # A pending entry is listed only for admins and that team's managers.
    entries: list[LeagueEntryResponse]

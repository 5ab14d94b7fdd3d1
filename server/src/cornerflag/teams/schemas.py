from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from cornerflag.core.codes import normalize_code
from cornerflag.core.schemas import CityId, RequestModel, SingleLine
from cornerflag.models.team import TeamRole
from cornerflag.summaries import CitySummary, PlayerSummary, TeamSummary

TeamName = Annotated[str, Field(min_length=2, max_length=50), SingleLine]
TeamCode = Annotated[str, Field(min_length=1, max_length=200), AfterValidator(normalize_code)]


class TeamRequest(RequestModel):
    name: TeamName
    city_id: CityId
    is_recruiting: bool = False


class JoinTeamRequest(RequestModel):
    invite_code: TeamCode


class MemberRoleRequest(RequestModel):
    role: TeamRole


class TeamResponse(TeamSummary):
    city: CitySummary
    member_count: int
    is_recruiting: bool
    my_role: TeamRole
    # Null unless the caller is a manager.
    invite_code: str | None
    invite_code_expires_at: datetime | None


class MemberResponse(PlayerSummary):
    role: TeamRole

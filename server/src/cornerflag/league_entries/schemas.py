from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from cornerflag.core.codes import normalize_code
from cornerflag.core.schemas import RequestModel, SingleLine
from cornerflag.summaries import TeamSummary

TeamName = Annotated[str, Field(min_length=2, max_length=50), SingleLine]


class AddLeagueTeamRequest(RequestModel):
    """Takes either the id of a registered team, or the name of a team that is not on the app."""

    team_id: UUID | None = None
    name: TeamName | None = None


class LeagueEntryRequest(RequestModel):
    team_id: UUID


class RenameLeagueTeamRequest(RequestModel):
    name: TeamName


class WithdrawTeamRequest(RequestModel):
    keep_results: bool


class ClaimTeamRequest(RequestModel):
    claim_code: Annotated[str, Field(min_length=1, max_length=200), AfterValidator(normalize_code)]


class TeamCandidateResponse(TeamSummary):
    city_name: str
    member_count: int

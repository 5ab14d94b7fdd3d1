from uuid import UUID

from cornerflag.core.schemas import RequestModel
from cornerflag.summaries import TeamSummary
from cornerflag.teams.schemas import TeamCode, TeamName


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
    claim_code: TeamCode


class TeamCandidateResponse(TeamSummary):
    city_name: str
    member_count: int

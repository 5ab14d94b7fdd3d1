from cornerflag.core.schemas import ResponseModel
from cornerflag.fixtures.schemas import FixtureResponse
from cornerflag.leagues.schemas import LeagueEntryResponse, LeagueSummary
from cornerflag.standings.schemas import StandingResponse
from cornerflag.summaries import TeamSummary


class LeagueSearchResult(LeagueSummary):
    city_name: str
    team_count: int


class MyLeagueResponse(LeagueSearchResult):
    is_admin: bool
    # The entry requests that wait for an answer. Zero unless the caller is an admin.
    request_count: int
    # These three cover the caller's own teams.
    pending_entries: list[LeagueEntryResponse]
    standings: list[StandingResponse]
    # For an admin without a team, the league's next fixture.
    next_fixture: FixtureResponse | None


class TeamLeagueResponse(ResponseModel):
    league: LeagueSummary
    standing: StandingResponse


class TeamProfileResponse(TeamSummary):
    city_name: str
    member_count: int
    is_member: bool
    # Whether the caller has a pending join request.
    has_requested: bool
    is_recruiting: bool
    is_closed: bool
    leagues: list[TeamLeagueResponse]
    upcoming_fixtures: list[FixtureResponse]
    # Newest first.
    results: list[FixtureResponse]

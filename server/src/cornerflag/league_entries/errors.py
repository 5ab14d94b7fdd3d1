from cornerflag.core.errors import ConflictError, NotFoundError


class DuplicateLeagueTeamError(ConflictError):
    code = "duplicate_league_team"


class LeagueFullError(ConflictError):
    code = "league_full"


class ClaimCodeNotFoundError(NotFoundError):
    code = "claim_code_not_found"

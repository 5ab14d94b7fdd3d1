from cornerflag.core.errors import ConflictError


class RankingCursorExpiredError(ConflictError):
    code = "ranking_cursor_expired"

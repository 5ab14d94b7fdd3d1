from cornerflag.core.errors import ConflictError, ForbiddenError


class NoSharedFixtureError(ForbiddenError):
    code = "no_shared_fixture"


class RatingWindowClosedError(ConflictError):
    code = "rating_window_closed"

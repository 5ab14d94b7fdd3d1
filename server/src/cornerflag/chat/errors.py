from cornerflag.core.errors import ConflictError, ForbiddenError


class MessagingNotAllowedError(ForbiddenError):
    code = "messaging_not_allowed"


class EmptyTeamError(ConflictError):
    code = "empty_team"

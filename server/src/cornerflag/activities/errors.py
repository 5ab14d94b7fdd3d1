from cornerflag.core.errors import ConflictError


class DuplicateActivityError(ConflictError):
    code = "duplicate_activity"

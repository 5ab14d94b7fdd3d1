from cornerflag.core.errors import ConflictError, InvalidInputError


class DuplicateActivityError(ConflictError):
    code = "duplicate_activity"


class ActivityDeletedError(ConflictError):
    code = "activity_deleted"


class FutureDateError(InvalidInputError):
    code = "future_date"

from cornerflag.core.errors import ConflictError, InvalidInputError


class OverlappingPeriodsError(InvalidInputError):
    code = "overlapping_periods"


class LastOperatorError(ConflictError):
    code = "last_operator"


class PitchHasBookingsError(ConflictError):
    code = "pitch_has_bookings"

from cornerflag.core.errors import ConflictError, InvalidInputError


class InvalidSlotError(InvalidInputError):
    code = "invalid_slot"


class SlotUnavailableError(ConflictError):
    code = "slot_unavailable"


class OnlineBookingUnavailableError(ConflictError):
    code = "online_booking_unavailable"


class HoldExpiredError(ConflictError):
    code = "hold_expired"


class PaymentDeclinedError(ConflictError):
    code = "payment_declined"


class PaymentInProgressError(ConflictError):
    code = "payment_in_progress"


class CancellationDeadlineError(ConflictError):
    code = "cancellation_deadline_exceeded"

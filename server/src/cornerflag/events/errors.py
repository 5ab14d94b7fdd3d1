from cornerflag.core.errors import ConflictError, RateLimitError


class AvailabilityLockedError(ConflictError):
    code = "availability_locked"


class AvailabilityRequestLimitError(RateLimitError):
    code = "availability_request_limited"


class EventCancelledError(ConflictError):
    code = "event_cancelled"


class LinkedEventError(ConflictError):
    code = "event_linked"

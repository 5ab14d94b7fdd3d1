"""Base API errors. A feature subclasses one in its errors.py and sets `code`."""


class ApiError(Exception):
    status_code = 500
    code = "internal_error"

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.detail = detail
        self.fields: dict[str, str] | None = None
        self.headers: dict[str, str] | None = None


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    """A 422 that names one request field, in camelCase."""

    status_code = 422
    code = "invalid_input"

    def __init__(self, field: str, detail: str) -> None:
        super().__init__(detail)
        self.fields = {field: detail}


class RateLimitError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, detail: str, *, retry_after_seconds: int) -> None:
        super().__init__(detail)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def list_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    """Return the `code` of error_class and of all its imported subclasses."""
    codes = {error_class.code}
    for subclass in error_class.__subclasses__():
        codes |= list_error_codes(subclass)
    return codes

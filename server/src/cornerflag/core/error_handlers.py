"""Converts exceptions into the `{code, detail, fields}` response body."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import DBAPIError, OperationalError
from starlette.exceptions import HTTPException

from cornerflag.core.errors import (
    ApiError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)

logger = structlog.get_logger()

ERROR_CODE_BY_STATUS = {404: NotFoundError.code, 405: NotFoundError.code, 413: PayloadTooLargeError.code}


class ErrorResponse(BaseModel):
    code: str
    detail: str
    fields: dict[str, str] | None = None


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(exclude_none=True), status_code, headers)


def is_dependency_failure(error: Exception) -> bool:
    """Return whether a service is unreachable or overloaded, so that the same request may succeed later."""
    return isinstance(error, OSError | OperationalError) or (
        isinstance(error, DBAPIError) and error.connection_invalidated
    )


def convert_dependency_failure(error: Exception) -> ServiceUnavailableError:
    logger.warning("dependency_unavailable", error_type=type(error).__name__)
    return ServiceUnavailableError("a dependency is unreachable")


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(500, ErrorResponse(code=ApiError.code, detail="unexpected server error"))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, detail=error.detail, fields=error.fields)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        # The input is never echoed: it may be a password, or text that JSON cannot encode.
        fields = {".".join(map(str, item["loc"][1:])) or "body": item["msg"] for item in error.errors()}
        detail = f"invalid fields: {', '.join(fields)}"
        body = ErrorResponse(code=InvalidInputError.code, detail=detail, fields=fields)
        return build_error_response(422, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, InvalidInputError.code)
        body = ErrorResponse(code=code, detail=error.detail)
        if error.status_code == 400:
            # FastAPI's status for a body that it cannot parse, such as too deeply nested JSON.
            return await handle_api_error(request, InvalidInputError("body", error.detail))
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(OSError)
    @app.exception_handler(DBAPIError)
    async def handle_connection_error(request: Request, error: Exception) -> JSONResponse:
        if not is_dependency_failure(error):
            raise error
        return await handle_api_error(request, convert_dependency_failure(error))

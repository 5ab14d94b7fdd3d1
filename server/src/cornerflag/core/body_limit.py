"""Refuses oversized request bodies before they are read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from cornerflag.core.error_handlers import ErrorResponse, build_error_response
from cornerflag.core.errors import PayloadTooLargeError

# JSON is parsed in memory. A multipart upload is written to a temporary file.
MAX_JSON_BODY_BYTES = 256 * 1024
MAX_MULTIPART_BODY_BYTES = 16 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(raw=scope.get("headers", []))
        is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
        # Starlette would refuse a declared length in plain text, instead of the API's error body.
        if int(headers.get("content-length", 0)) > max_bytes:
            body = ErrorResponse(code=PayloadTooLargeError.code, detail=f"body must not exceed {max_bytes} bytes")
            await build_error_response(413, body)(scope, receive, send)
        else:
            await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)

"""Makes an empty query parameter, as in `?cityId=&position=`, mean the same as an omitted one."""

from starlette.types import ASGIApp, Receive, Scope, Send


class OmitEmptyParametersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            parameters = scope["query_string"].split(b"&")
            scope["query_string"] = b"&".join(parameter for parameter in parameters if parameter.partition(b"=")[2])
        await self.app(scope, receive, send)

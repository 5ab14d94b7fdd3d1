"""A local stub of the Stripe endpoints that the adapter calls, written from the API's documented behaviour."""

from collections.abc import Awaitable, Callable
from typing import Any

from aiohttp import web

SECRET_KEY = "sk_test_stub"
MIN_AMOUNT = 30
CARD = {"id": "pm_1", "object": "payment_method", "type": "card", "card": {"brand": "visa", "last4": "4242"}}


def build_error(
    code: str, *, status: int = 400, error_type: str = "invalid_request_error", param: str | None = None
) -> web.Response:
    error = {"type": error_type, "code": code, "message": code, "param": param}
    return web.json_response({"error": error}, status=status)


class StripeApiStub:
    def __init__(self) -> None:
        self.intents: dict[str, dict[str, Any]] = {}
        self.responses_by_key: dict[str, web.Response] = {}
        # Amounts in minor units.
        self.charges: list[int] = []
        self.refunds: list[int] = []
        self.lost_response_count = 0
        self.app = web.Application(middlewares=[self.handle_request])
        self.app.router.add_post("/v1/payment_intents", self.create_intent)
        self.app.router.add_get("/v1/payment_intents/{id}", self.retrieve_intent)
        self.app.router.add_post("/v1/payment_intents/{id}/capture", self.capture_intent)
        self.app.router.add_post("/v1/payment_intents/{id}/cancel", self.cancel_intent)
        self.app.router.add_post("/v1/refunds", self.create_refund)

    def authorize_card(self, client_secret: str, _card_number: str) -> None:
        intent = self.intents[client_secret.removesuffix("_secret")]
        status = "requires_capture" if intent["capture_method"] == "manual" else "succeeded"
        intent.update(status=status, payment_method=CARD["id"])

    @web.middleware
    async def handle_request(
        self, request: web.Request, handler: Callable[[web.Request], Awaitable[Any]]
    ) -> web.Response:
        if request.headers.get("Authorization") != f"Bearer {SECRET_KEY}":
            return build_error("api_key_invalid", status=401)
        key = request.headers.get("Idempotency-Key")
        response = self.responses_by_key[key] if key in self.responses_by_key else await handler(request)
        if key:
            self.responses_by_key[key] = response
        if self.lost_response_count > 0 and request.transport:
            self.lost_response_count -= 1
            request.transport.close()
        return web.json_response(text=response.text, status=response.status)

    async def build_intent_response(self, request: web.Request, intent: dict[str, Any]) -> web.Response:
        params = {**request.query, **await request.post()}
        is_expanded = params.get("expand[0]") == "payment_method" and intent["payment_method"]
        return web.json_response({**intent, "payment_method": CARD} if is_expanded else intent)

    async def create_intent(self, request: web.Request) -> web.Response:
        params = await request.post()
        amount = int(str(params["amount"]))
        if amount < MIN_AMOUNT:
            return build_error("amount_too_small", param="amount")
        intent_id = f"pi_{len(self.intents)}"
        self.intents[intent_id] = {
            "id": intent_id,
            "object": "payment_intent",
            "amount": amount,
            "currency": params["currency"],
            "capture_method": params.get("capture_method", "automatic_async"),
            "client_secret": f"{intent_id}_secret",
            "payment_method": None,
            "status": "requires_payment_method",
        }
        return await self.build_intent_response(request, self.intents[intent_id])

    async def retrieve_intent(self, request: web.Request) -> web.Response:
        return await self.build_intent_response(request, self.intents[request.match_info["id"]])

    async def capture_intent(self, request: web.Request) -> web.Response:
        intent = self.intents[request.match_info["id"]]
        if intent["status"] != "requires_capture":
            return build_error("payment_intent_unexpected_state")
        intent["status"] = "succeeded"
        self.charges.append(intent["amount"])
        return await self.build_intent_response(request, intent)

    async def cancel_intent(self, request: web.Request) -> web.Response:
        intent = self.intents[request.match_info["id"]]
        if intent["status"] in ("succeeded", "canceled"):
            return build_error("payment_intent_unexpected_state")
        intent["status"] = "canceled"
        return await self.build_intent_response(request, intent)

    async def create_refund(self, request: web.Request) -> web.Response:
        intent = self.intents[str((await request.post())["payment_intent"])]
        if intent.get("is_refunded"):
            return build_error("charge_already_refunded")
        intent["is_refunded"] = True
        self.refunds.append(intent["amount"])
        return web.json_response({"id": "re_1", "object": "refund", "amount": intent["amount"], "status": "succeeded"})

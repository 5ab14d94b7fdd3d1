"""The dev server's card processor, and the route through which the fake payment sheet authorises."""

from fastapi import APIRouter

from cornerflag.core.schemas import RequestModel, ResponseModel
from tests.fakes.payment import FakePaymentGateway, IntentRecord, build_intent_record


class DevPaymentGateway(FakePaymentGateway):
    def get_record(self, intent_id: str) -> IntentRecord:
        """Accept unknown ids: the database holds intents from the seed and from before a restart."""
        return self.records.setdefault(intent_id, build_intent_record(intent_id, amount="unknown"))


class AuthorizeCardRequest(RequestModel):
    client_secret: str
    card_number: str


class AuthorizeCardResponse(ResponseModel):
    is_approved: bool


def create_payment_router(gateway: FakePaymentGateway) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/payments/authorize")
    async def authorize_card(body: AuthorizeCardRequest) -> AuthorizeCardResponse:
        return AuthorizeCardResponse(is_approved=gateway.authorize_card(body.client_secret, body.card_number))

    return router

import asyncio
from collections import Counter
from dataclasses import dataclass, replace
from decimal import Decimal

from cornerflag.gateways.payment import IntentStatus, PaymentIntent, PaymentTimeoutError

APPROVED_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
# Its capture succeeds, but the first response is lost.
TIMEOUT_CARD = "4000000000000119"

CLIENT_SECRET_SUFFIX = "_secret"


@dataclass
class IntentRecord:
    intent: PaymentIntent
    amount: str
    card_number: str | None = None


def build_intent_record(intent_id: str, amount: str) -> IntentRecord:
    return IntentRecord(PaymentIntent(intent_id, intent_id + CLIENT_SECRET_SUFFIX, IntentStatus.UNAUTHORIZED), amount)


class FakePaymentGateway:
    """An in-memory card processor. Only an idempotency key stops it from repeating a refund."""

    public_key = "fake-public-key"

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.records: dict[str, IntentRecord] = {}
        self.refund_keys: set[str] = set()
        # Amounts, such as "54.00 GBP".
        self.charges: list[str] = []
        self.refunds: list[str] = []
        # By operation, how many of the next calls take effect and then time out.
        self.timeout_counts: Counter[str] = Counter()

    def get_record(self, intent_id: str) -> IntentRecord:
        return self.records[intent_id]

    def authorize_card(self, client_secret: str, card_number: str) -> bool:
        """Do what the app's payment sheet does, and return whether the card was approved."""
        record = self.get_record(client_secret.removesuffix(CLIENT_SECRET_SUFFIX))
        if record.intent.status != IntentStatus.UNAUTHORIZED or card_number not in (APPROVED_CARD, TIMEOUT_CARD):
            return False
        record.card_number = card_number
        record.intent = replace(
            record.intent, status=IntentStatus.AUTHORIZED, card_brand="Visa", card_last4=card_number[-4:]
        )
        return True

    async def simulate_response(self, operation: str) -> None:
        # Lets concurrent requests interleave, as they do during a network call.
        await asyncio.sleep(0)
        if self.timeout_counts[operation] > 0:
            self.timeout_counts[operation] -= 1
            raise PaymentTimeoutError(f"simulated timeout of {operation}")

    async def create_intent(
        self, *, amount: Decimal, currency: str, description: str, idempotency_key: str
    ) -> PaymentIntent:
        intent_id = f"intent_{idempotency_key}"
        record = self.records.setdefault(intent_id, build_intent_record(intent_id, f"{amount:f} {currency}"))
        await self.simulate_response("create")
        return record.intent

    async def get_intent(self, intent_id: str) -> PaymentIntent:
        await self.simulate_response("get")
        return self.get_record(intent_id).intent

    async def capture_intent(self, intent_id: str, *, idempotency_key: str) -> PaymentIntent:
        record = self.get_record(intent_id)
        if record.intent.status == IntentStatus.AUTHORIZED:
            record.intent = replace(record.intent, status=IntentStatus.CAPTURED)
            self.charges.append(record.amount)
            if record.card_number == TIMEOUT_CARD:
                raise PaymentTimeoutError("simulated timeout for TIMEOUT_CARD")
        await self.simulate_response("capture")
        return record.intent

    async def void_intent(self, intent_id: str, *, idempotency_key: str) -> None:
        record = self.get_record(intent_id)
        assert record.intent.status != IntentStatus.CAPTURED, f"intent {intent_id} is captured and cannot be voided"
        record.intent = replace(record.intent, status=IntentStatus.VOIDED)
        await self.simulate_response("void")

    async def refund_intent(self, intent_id: str, *, idempotency_key: str) -> None:
        if idempotency_key not in self.refund_keys:
            self.refund_keys.add(idempotency_key)
            self.refunds.append(self.get_record(intent_id).amount)
        await self.simulate_response("refund")

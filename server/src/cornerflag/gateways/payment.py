"""The card processor's interface. The app authorises an intent, and the server captures or voids it."""

from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto
from typing import Protocol

from cornerflag.core.errors import ConflictError, ServiceUnavailableError


class PaymentTimeoutError(ServiceUnavailableError):
    """The call's outcome is unknown. Repeat it with the same idempotency key."""

    code = "payment_timeout"


class UnsupportedAmountError(ConflictError):
    code = "unsupported_amount"


class IntentStatus(Enum):
    UNAUTHORIZED = auto()
    AUTHORIZED = auto()
    CAPTURED = auto()
    VOIDED = auto()


@dataclass(frozen=True)
class PaymentIntent:
    id: str
    client_secret: str
    status: IntentStatus
    card_brand: str | None = None
    card_last4: str | None = None


class PaymentGateway(Protocol):
    """Every method can raise PaymentTimeoutError."""

    # Identifies the merchant account to the app's payment sheet.
    public_key: str

    async def create_intent(
        self, *, amount: Decimal, currency: str, description: str, idempotency_key: str
    ) -> PaymentIntent:
        """Raises UnsupportedAmountError if the processor cannot charge this amount in this currency."""

    async def get_intent(self, intent_id: str) -> PaymentIntent: ...

    async def capture_intent(self, intent_id: str, *, idempotency_key: str) -> PaymentIntent:
        """Take the authorised amount. If the returned status is not CAPTURED, no money moved."""

    async def void_intent(self, intent_id: str, *, idempotency_key: str) -> None:
        """Release any authorisation of an uncaptured intent, and prevent a new one."""

    async def refund_intent(self, intent_id: str, *, idempotency_key: str) -> None:
        """Return the whole captured amount."""

"""The card processor's interface."""

from typing import Protocol


class PaymentGateway(Protocol): ...

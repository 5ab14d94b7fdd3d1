from datetime import datetime
from uuid import UUID

from cornerflag.core.schemas import Instant, RequestModel, ResponseModel
from cornerflag.models.booking import BookingKind, BookingStatus
from cornerflag.summaries import TeamSummary
from cornerflag.venues.money import Money
from cornerflag.venues.schemas import PitchSummary, VenueListing


class BookingTeamRequest(RequestModel):
    team_id: UUID | None = None


class HoldRequest(BookingTeamRequest):
    pitch_id: UUID
    starts_at: Instant


class BookingResponse(ResponseModel):
    id: UUID
    reference: str
    kind: BookingKind
    status: BookingStatus
    venue: VenueListing
    pitch: PitchSummary
    team: TeamSummary | None
    starts_at: datetime
    ends_at: datetime
    amount: Money
    # The amount shared between two full sides.
    amount_per_player: Money
    currency: str
    held_until: datetime | None
    is_capture_pending: bool
    is_refund_pending: bool
    card_brand: str | None
    card_last4: str | None
    cancel_deadline: datetime
    can_cancel: bool


class BookingReminder(ResponseModel):
    send_at: datetime


class CurrentHoldResponse(ResponseModel):
    booking: BookingResponse | None


class PaymentSessionResponse(ResponseModel):
    public_key: str
    client_secret: str
    # False once a card is authorised, so that a retry skips the payment sheet.
    requires_authorization: bool

from datetime import datetime
from uuid import UUID

from cornerflag.core.schemas import Instant, RequestModel, ResponseModel
from cornerflag.models.notification import NotificationKind


class NotificationContent(ResponseModel):
    """What a device shows. It is also the payload of PushGateway.send."""

    id: UUID
    kind: NotificationKind
    title: str
    body: str
    link: str
    answer_event_id: UUID | None


class NotificationResponse(NotificationContent):
    created_at: datetime
    read_at: datetime | None


class MarkNotificationsReadRequest(RequestModel):
    # The createdAt of the newest notification that the user has seen.
    created_until: Instant


class NotificationPreferenceRequest(RequestModel):
    is_enabled: bool


class NotificationPreferencesResponse(ResponseModel):
    disabled_kinds: list[NotificationKind]

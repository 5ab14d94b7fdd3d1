from datetime import datetime
from uuid import UUID

from cornerflag.models.reminder import ReminderTargetType
from cornerflag.notifications.schemas import NotificationContent


class ReminderResponse(NotificationContent):
    """The notification that a reminder becomes has the same id."""

    target_type: ReminderTargetType
    target_id: UUID
    send_at: datetime
    sent: bool

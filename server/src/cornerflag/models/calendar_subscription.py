from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base


class CalendarSubscription(Base):
    """The secret in a user's calendar feed URLs. It grants read access to those feeds only."""

    __tablename__ = "calendar_subscriptions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)

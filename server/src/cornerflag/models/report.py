from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class ReportTargetType(StrEnum):
    PLAYER = "player"
    TEAM = "team"
    VENUE = "venue"
    MESSAGE = "message"


class ReportReason(StrEnum):
    ABUSE = "abuse"
    INAPPROPRIATE = "inappropriate"
    SPAM = "spam"
    IMPERSONATION = "impersonation"
    OTHER = "other"


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str]
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

"""Users' reports of content that breaks the community rules."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.chat.reported_messages import copy_reported_message
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.message import ReportedMessage
from cornerflag.models.report import Report, ReportTargetType
from cornerflag.models.team import Team
from cornerflag.models.user import User
from cornerflag.models.venue import Venue
from cornerflag.reports.schemas import ReportRequest

REPORTS_PER_USER = RateLimit("reports_per_user", 30, timedelta(hours=1))


async def find_target_text(tx: Transaction, *, target_type: ReportTargetType, target_id: UUID) -> str | None:
    """Return the target's name or text, or None if it does not exist."""
    statements = {
        ReportTargetType.PLAYER: select(User.display_name).where(User.id == target_id),
        ReportTargetType.TEAM: select(Team.name).where(Team.id == target_id),
        ReportTargetType.VENUE: select(Venue.name).where(Venue.id == target_id),
        ReportTargetType.MESSAGE: select(ReportedMessage.text).where(ReportedMessage.message_id == target_id),
    }
    return await tx.session.scalar(statements[target_type])


async def create_report(tx: Transaction, *, reporter_id: UUID, request: ReportRequest) -> Report:
    """Raises NotFoundError or RateLimitError."""
    await enforce_rate_limit(tx, REPORTS_PER_USER, subject=reporter_id)
    if request.target_type == ReportTargetType.MESSAGE:
        await copy_reported_message(tx, message_id=request.target_id, reporter_id=reporter_id)
    if await find_target_text(tx, target_type=request.target_type, target_id=request.target_id) is None:
        raise NotFoundError(f"{request.target_type} {request.target_id} does not exist")
    report = Report(**dict(request), reporter_id=reporter_id, created_at=tx.now)
    tx.session.add(report)
    await tx.session.flush()
    return report

"""The actions that an administrator takes on reports."""

from uuid import UUID

from sqlalchemy import select, update

from cornerflag.auth.sessions import revoke_sessions
from cornerflag.chat.editing import delete_message
from cornerflag.chat.reported_messages import delete_resolved_copies
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.auth import AuthSession
from cornerflag.models.message import Message
from cornerflag.models.report import Report, ReportTargetType
from cornerflag.models.team import Team
from cornerflag.models.user import User
from cornerflag.models.venue import Venue
from cornerflag.photos.service import delete_photo
from cornerflag.reports.service import find_target_text
from cornerflag.venue_admin.service import close_venue


async def list_open_reports(tx: Transaction) -> list[dict[str, object]]:
    rows = await tx.session.execute(
        select(Report, Message.sender_id)
        .outerjoin(Message, Message.id == Report.target_id)
        .where(Report.resolved_at.is_(None))
        .order_by(Report.created_at)
    )
    return [
        {
            "id": report.id,
            "created_at": report.created_at,
            "reason": report.reason,
            "details": report.details,
            "reporter_id": report.reporter_id,
            "target_type": report.target_type,
            "target_id": report.target_id,
            "target_text": await find_target_text(tx, target_type=report.target_type, target_id=report.target_id),
            "sender_id": sender_id,
        }
        for report, sender_id in rows
    ]


async def get_report(tx: Transaction, *, report_id: UUID) -> Report:
    report = await tx.session.get(Report, report_id)
    if report is None:
        raise NotFoundError(f"report {report_id} does not exist")
    return report


async def dismiss_report(tx: Transaction, *, report_id: UUID) -> None:
    """Raises NotFoundError."""
    report = await get_report(tx, report_id=report_id)
    report.resolved_at = tx.now
    await delete_resolved_copies(tx)


async def remove_reported_content(tx: Transaction, *, report_id: UUID) -> None:
    """Remove the target's content, and resolve every report of it. Raises NotFoundError."""
    report = await get_report(tx, report_id=report_id)
    match report.target_type:
        case ReportTargetType.PLAYER:
            user = await tx.session.get_one(User, report.target_id)
            user.display_name = "Unnamed player"
            await delete_photo(tx, photo_id=user.photo_id)
        case ReportTargetType.TEAM:
            team = await tx.session.get_one(Team, report.target_id)
            team.name = "Unnamed team"
            await delete_photo(tx, photo_id=team.crest_photo_id)
        case ReportTargetType.VENUE:
            venue = await tx.session.get_one(Venue, report.target_id)
            await close_venue(tx, venue_id=venue.id)
            await delete_photo(tx, photo_id=venue.photo_id)
        case ReportTargetType.MESSAGE:
            await delete_message(tx, message=await tx.session.get_one(Message, report.target_id))
    await tx.session.execute(update(Report).where(Report.target_id == report.target_id).values(resolved_at=tx.now))
    await delete_resolved_copies(tx)


async def set_user_suspended(tx: Transaction, *, user_id: UUID, is_suspended: bool) -> None:
    """A suspended user is signed out, cannot sign in, and is hidden from others. Raises NotFoundError."""
    user = await tx.session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user {user_id} does not exist")
    user.suspended_at = tx.now if is_suspended else None
    if is_suspended:
        await revoke_sessions(tx, AuthSession.user_id == user_id)

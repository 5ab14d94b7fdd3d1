"""Collects the data that a user entered or received. It holds no credentials."""

from sqlalchemy import select

from cornerflag.accounts.schemas import DataExportResponse
from cornerflag.core.database import Transaction
from cornerflag.models.activity import Activity
from cornerflag.models.appearance import Appearance
from cornerflag.models.booking import Booking
from cornerflag.models.dream_team import DreamTeam
from cornerflag.models.event import Availability
from cornerflag.models.friendship import Block, Friendship
from cornerflag.models.league import LeagueAdmin
from cornerflag.models.message import Message
from cornerflag.models.notification import Notification
from cornerflag.models.rating import Rating
from cornerflag.models.report import Report
from cornerflag.models.team import Membership
from cornerflag.models.user import User
from cornerflag.models.venue import VenueOperator
from cornerflag.profiles.service import get_own_profile

# A row belongs to the user whose id is in one of these columns.
OWNER_COLUMNS = (
    Activity.user_id,
    Appearance.user_id,
    Availability.user_id,
    Block.blocker_id,
    Booking.user_id,
    DreamTeam.owner_id,
    Friendship.user_a_id,
    Friendship.user_b_id,
    LeagueAdmin.user_id,
    Membership.user_id,
    Message.sender_id,
    Notification.user_id,
    Rating.rater_id,
    Report.reporter_id,
    VenueOperator.user_id,
)


async def export_user_data(tx: Transaction, *, user: User) -> DataExportResponse:
    records: dict[str, list[dict[str, object]]] = {}
    for column in OWNER_COLUMNS:
        result = await tx.session.execute(select(column.table).where(column == user.id))
        records.setdefault(column.table.name, []).extend(dict(row) for row in result.mappings())
    return DataExportResponse(profile=await get_own_profile(tx, user=user), records=records)

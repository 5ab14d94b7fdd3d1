"""Assembles Home from its sections."""

from uuid import UUID

from sqlalchemy import select

from cornerflag.access.team_roles import select_team_ids
from cornerflag.activities.friend_feed import list_friend_activities
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import PageRequest
from cornerflag.core.parameters import USER_ID
from cornerflag.home.schedule import get_home_schedule
from cornerflag.home.schemas import HomeResponse
from cornerflag.invites.queries import list_invites
from cornerflag.notifications.inbox import select_unread_count
from cornerflag.ratings.eligibility import list_unrated_fixtures

INVITE_COUNT = 3
USER_STATUS_QUERY = select(select_team_ids(USER_ID).exists(), select_unread_count(USER_ID).scalar_subquery())


async def get_home(tx: Transaction, *, user_id: UUID) -> HomeResponse:
    result = await tx.session.execute(USER_STATUS_QUERY, {"user_id": user_id})
    has_team, unread_notification_count = result.one()
    invites = await list_invites(tx, user_id=user_id, page=PageRequest(limit=INVITE_COUNT))
    return HomeResponse(
        has_team=has_team,
        unread_notification_count=unread_notification_count,
        schedule=await get_home_schedule(tx, user_id=user_id),
        invites=invites.items,
        unrated_fixtures=await list_unrated_fixtures(tx, user_id=user_id),
        friend_activities=await list_friend_activities(tx, user_id=user_id),
    )

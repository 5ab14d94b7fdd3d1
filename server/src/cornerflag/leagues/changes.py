"""Change events and notifications about a league."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Select, select, union_all

from cornerflag.access.league_roles import select_admin_ids
from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.chat_rooms.service import sync_participants
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import LEAGUE_ID, IdExpression
from cornerflag.core.sockets import Resource
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.notification import NotificationKind
from cornerflag.models.team import Membership
from cornerflag.notifications.service import create_notifications

LEAGUE_RESOURCES: tuple[Resource, ...] = ("leagues", "fixtures")


def select_league_player_ids(league_id: IdExpression) -> Select[UUID]:
    """Select the active members of the league's accepted teams."""
    return (
        select(Membership.user_id)
        .join(LeagueTeam, LeagueTeam.team_id == Membership.team_id)
        .where(LeagueTeam.league_id == league_id, LeagueTeam.status == LeagueTeamStatus.ACCEPTED, IS_ACTIVE_MEMBERSHIP)
    )


LEAGUE_USER_IDS_QUERY = union_all(select_league_player_ids(LEAGUE_ID), select_admin_ids(LEAGUE_ID))


async def publish_league_change(tx: Transaction, *, league_id: UUID) -> None:
    """Refresh the league's open screens, and the league lists of its players and admins."""
    user_ids = await tx.session.scalars(LEAGUE_USER_IDS_QUERY, {"league_id": league_id})
    tx.publish_user_change(user_ids, *LEAGUE_RESOURCES)
    tx.publish_topic_change("league", league_id, *LEAGUE_RESOURCES)


async def publish_participant_change(tx: Transaction, *, league_id: UUID, user_ids: Iterable[UUID]) -> None:
    """Like publish_league_change, after user_ids have joined or left the league."""
    user_ids = list(user_ids)
    await sync_participants(tx, ref_id=league_id, user_ids=user_ids)
    tx.publish_user_change(user_ids, *LEAGUE_RESOURCES, "home")
    await publish_league_change(tx, league_id=league_id)


async def create_league_notifications(
    tx: Transaction, *, league: League, user_ids: Iterable[UUID], body: str, link_suffix: str = ""
) -> None:
    await create_notifications(
        tx,
        user_ids=user_ids,
        kind=NotificationKind.LEAGUE,
        title=league.name,
        body=body,
        link=f"leagues/{league.id}{link_suffix}",
    )

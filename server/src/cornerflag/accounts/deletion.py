"""Deletes an account. The anonymised user row stays, with its ratings, appearances and payments."""

from uuid import UUID

from sqlalchemy import delete, select

from cornerflag.access.league_roles import build_is_league_admin
from cornerflag.access.team_roles import select_team_ids
from cornerflag.access.venue_roles import build_is_operator
from cornerflag.accounts.sole_roles import list_sole_roles
from cornerflag.auth.service import revoke_credentials
from cornerflag.blocks.service import delete_user_blocks
from cornerflag.bookings.cancellation import cancel_refundable_bookings, lock_user_bookings
from cornerflag.chat.editing import erase_user_messages
from cornerflag.core.database import Transaction
from cornerflag.friends.service import delete_friendships, match_user
from cornerflag.invites.service import cancel_pending_memberships
from cornerflag.league_entries.withdrawal import close_league
from cornerflag.models.activity import Activity
from cornerflag.models.dream_team import DreamTeam
from cornerflag.models.event import Availability
from cornerflag.models.league import League, LeagueAdmin
from cornerflag.models.notification import DisabledNotificationKind, Notification, OutboundMail
from cornerflag.models.reminder import Reminder
from cornerflag.models.team import Membership, TeamRole
from cornerflag.models.user import User, Visibility
from cornerflag.models.venue import Venue, VenueOperator
from cornerflag.photos.service import delete_photo
from cornerflag.team_closure.service import close_team
from cornerflag.teams.locks import lock_teams
from cornerflag.teams.memberships import end_membership, set_member_role
from cornerflag.venue_admin.service import close_venue
from cornerflag.venues.operators import lock_operator_ids

DELETED_DISPLAY_NAME = "Former player"
PERSONAL_MODELS = (
    Activity,
    Availability,
    DisabledNotificationKind,
    LeagueAdmin,
    Notification,
    OutboundMail,
    Reminder,
    VenueOperator,
)


async def lock_roles(tx: Transaction, *, user_id: UUID) -> None:
    """Lock the user's leagues, teams and venues, so that two users who leave at once cannot each rely on the other."""
    await tx.session.execute(
        select(League.id).where(build_is_league_admin(user_id)).order_by(League.id).with_for_update(key_share=True)
    )
    await lock_teams(tx, team_ids=list(await tx.session.scalars(select_team_ids(user_id))))
    for venue_id in await tx.session.scalars(select(Venue.id).where(build_is_operator(user_id)).order_by(Venue.id)):
        await lock_operator_ids(tx, venue_id=venue_id)


async def release_sole_roles(tx: Transaction, *, user_id: UUID) -> None:
    """Promote the successor of, or else close, whatever only user_id runs."""
    for role in await list_sole_roles(tx, user_id=user_id):
        if role.successor:
            await set_member_role(tx, team_id=role.id, user_id=role.successor.id, role=TeamRole.MANAGER)
        elif role.kind == "team":
            await close_team(tx, team_id=role.id)
        elif role.kind == "league":
            await close_league(tx, league_id=role.id)
        else:
            await close_venue(tx, venue_id=role.id)


def anonymize_user(tx: Transaction, user: User) -> None:
    user.deleted_at = tx.now
    user.display_name = DELETED_DISPLAY_NAME
    user.visibility = Visibility.FRIENDS
    user.email = user.birth_year = user.position = user.foot = user.city_id = None


async def delete_account(tx: Transaction, *, user: User) -> None:
    # Settlement and cancellation lock a booking before its team, so the opposite order could deadlock.
    bookings = await lock_user_bookings(tx, user_id=user.id)
    await lock_roles(tx, user_id=user.id)
    await cancel_refundable_bookings(tx, bookings)
    await release_sole_roles(tx, user_id=user.id)
    for team_id in await tx.session.scalars(select_team_ids(user.id).order_by(Membership.team_id)):
        await end_membership(tx, team_id=team_id, user_id=user.id, actor_id=user.id)
    await cancel_pending_memberships(tx, (Membership.user_id == user.id) | (Membership.invited_by_id == user.id))
    await delete_friendships(tx, match_user(user.id))
    await erase_user_messages(tx, user_id=user.id)
    await delete_user_blocks(tx, user_id=user.id)
    for model in PERSONAL_MODELS:
        await tx.session.execute(delete(model).where(model.user_id == user.id))
    await tx.session.execute(delete(Notification).where(Notification.actor_id == user.id))
    await tx.session.execute(delete(DreamTeam).where(DreamTeam.owner_id == user.id))
    await delete_photo(tx, photo_id=user.photo_id)
    await revoke_credentials(tx, user=user)
    anonymize_user(tx, user)

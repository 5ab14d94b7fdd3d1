"""Reads invites, join requests and the teams that are looking for players."""

from uuid import UUID

from sqlalchemy import Select, and_, bindparam, select
from sqlalchemy.orm import aliased

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.access.visibility import PLAYER_ACCESS, select_blocked_ids
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import TEAM_ID, USER_ID, IdExpression
from cornerflag.invites.schemas import InviteResponse, PendingMemberResponse, RecruitingTeamResponse
from cornerflag.models.team import Membership, MembershipStatus, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.summaries import TeamSummary, build_player_summary
from cornerflag.teams.queries import MEMBER_COUNT

IS_PENDING_MEMBERSHIP = Membership.status.in_([MembershipStatus.INVITED, MembershipStatus.REQUESTED])

OwnMembership = aliased(Membership)

OWN_INVITES = PagedQuery(
    select(Team, User.display_name)
    .join(Membership, Membership.team_id == Team.id)
    .join(User, User.id == Membership.invited_by_id)
    .where(Membership.user_id == USER_ID, Membership.status == MembershipStatus.INVITED),
    order_by=[Membership.status_changed_at, Team.id],
    descending=True,
)
PENDING_MEMBERS = PagedQuery(
    select(User, PLAYER_ACCESS, Membership.status)
    .join(Membership, Membership.user_id == User.id)
    .where(Membership.team_id == TEAM_ID, IS_PENDING_MEMBERSHIP),
    order_by=[Membership.status, Membership.status_changed_at, User.id],
    descending=True,
)


def select_recruiting_teams(user_id: IdExpression) -> Select[Team]:
    """Select the teams to which user_id may send a join request."""
    blocked_manager_team_ids = select(Membership.team_id).where(
        Membership.role == TeamRole.MANAGER, IS_ACTIVE_MEMBERSHIP, Membership.user_id.in_(select_blocked_ids(user_id))
    )
    return select(Team).where(Team.is_recruiting, Team.closed_at.is_(None), Team.id.not_in(blocked_manager_team_ids))


CAN_REQUEST = and_(
    OwnMembership.status.in_([MembershipStatus.LEFT, MembershipStatus.REQUESTED]), ~OwnMembership.requires_invite
)
RECRUITING_TEAMS = PagedQuery(
    select_recruiting_teams(USER_ID)
    .with_only_columns(Team, MEMBER_COUNT, OwnMembership.status)
    .outerjoin(OwnMembership, and_(OwnMembership.team_id == Team.id, OwnMembership.user_id == USER_ID))
    .where(Team.city_id == bindparam("city_id"), OwnMembership.status.is_(None) | CAN_REQUEST),
    order_by=[Team.search_name, Team.id],
)


async def list_recruiting_teams(tx: Transaction, *, user: User, page: PageRequest) -> Page[RecruitingTeamResponse]:
    """List the recruiting teams in the user's city, without those that they are in or are invited to."""
    rows, next_cursor = await RECRUITING_TEAMS.fetch_page(tx.session, page, user_id=user.id, city_id=user.city_id)
    teams = [
        RecruitingTeamResponse(
            team=TeamSummary.model_validate(team),
            member_count=member_count,
            has_requested=status == MembershipStatus.REQUESTED,
        )
        for team, member_count, status in rows
    ]
    return Page(items=teams, next_cursor=next_cursor)


async def list_invites(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[InviteResponse]:
    rows, next_cursor = await OWN_INVITES.fetch_page(tx.session, page, user_id=user_id)
    invites = [InviteResponse(team=TeamSummary.model_validate(team), inviter_name=name) for team, name in rows]
    return Page(items=invites, next_cursor=next_cursor)


async def list_pending_members(
    tx: Transaction, *, team_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[PendingMemberResponse]:
    """List join requests, then invites, each newest first."""
    rows, next_cursor = await PENDING_MEMBERS.fetch_page(tx.session, page, team_id=team_id, viewer_id=viewer_id)
    members = [
        PendingMemberResponse(
            player=build_player_summary(user, access), is_join_request=status == MembershipStatus.REQUESTED
        )
        for user, access, status in rows
    ]
    return Page(items=members, next_cursor=next_cursor)

"""Who is in a conversation. It is derived from teams and leagues on every read, and never stored."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, except_, func, or_, select, union_all

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.parameters import IdExpression, bind_id, match_selected_ids
from cornerflag.models.auth import SocketConnection
from cornerflag.models.conversation import Conversation, ParticipantState
from cornerflag.models.league import League, LeagueAdmin, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Membership
from cornerflag.models.user import User

# A user is in every conversation that refers to them, or to one of their teams or leagues.
USER_REFS = union_all(
    select(User.id.label("user_id"), User.id.label("ref_id")),
    select(Membership.user_id, Membership.team_id).where(IS_ACTIVE_MEMBERSHIP),
    select(LeagueAdmin.user_id, LeagueAdmin.league_id),
    select(Membership.user_id, LeagueTeam.league_id)
    .join(LeagueTeam, LeagueTeam.team_id == Membership.team_id)
    .join(League, League.id == LeagueTeam.league_id)
    .where(IS_ACTIVE_MEMBERSHIP, LeagueTeam.status == LeagueTeamStatus.ACCEPTED, League.closed_at.is_(None)),
).subquery("user_refs")


def select_ref_ids(user_id: IdExpression) -> Select[UUID]:
    """Select the ids of the user, their teams and their leagues."""
    return select(USER_REFS.c.ref_id).where(USER_REFS.c.user_id == user_id).correlate_except(USER_REFS)


def match_ref_ids(ref_ids: Select[UUID]) -> ColumnElement[bool]:
    return or_(match_selected_ids(Conversation.ref_id, ref_ids), match_selected_ids(Conversation.other_ref_id, ref_ids))


def build_is_participant(user_id: IdExpression) -> ColumnElement[bool]:
    """Return a SQL expression that is true for each `Conversation` row that user_id is in."""
    return match_ref_ids(select_ref_ids(user_id))


def select_ref_user_ids(*ref_ids: UUID | SQLColumnExpression[UUID | None] | None) -> Select[UUID]:
    return select(USER_REFS.c.user_id).where(USER_REFS.c.ref_id.in_(ref_ids)).distinct()


def select_participant_ids(conversation: Conversation) -> Select[UUID]:
    return select_ref_user_ids(conversation.ref_id, conversation.other_ref_id)


# The participants of a conversation, for a statement that runs with build_conversation_parameters.
PARTICIPANTS = select_ref_user_ids(bind_id("ref_id"), bind_id("other_ref_id")).subquery()

FORMER_PARTICIPANT_IDS = except_(
    select(ParticipantState.user_id).where(ParticipantState.conversation_id == Conversation.id).correlate(Conversation),
    select_ref_user_ids(Conversation.ref_id, Conversation.other_ref_id).correlate(Conversation),
)
# For each `Conversation` row, the sockets that every event must skip. A socket of another process stays in the
# room if Redis loses the instruction to leave it.
FORMER_PARTICIPANT_SOCKET_IDS = func.array(
    select(SocketConnection.socket_id)
    .where(match_selected_ids(SocketConnection.user_id, FORMER_PARTICIPANT_IDS))
    .scalar_subquery()
)


def build_conversation_parameters(conversation: Conversation) -> dict[str, object]:
    return {
        "conversation_id": conversation.id,
        "ref_id": conversation.ref_id,
        "other_ref_id": conversation.other_ref_id,
    }

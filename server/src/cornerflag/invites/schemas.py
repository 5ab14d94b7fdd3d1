from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import RequestModel, ResponseModel
from cornerflag.summaries import PlayerSummary, TeamSummary


class InviteOutcome(StrEnum):
    INVITED = "invited"
    # The player had already asked to join.
    JOINED = "joined"
    ALREADY_MEMBER = "alreadyMember"
    ALREADY_INVITED = "alreadyInvited"
    UNAVAILABLE = "unavailable"


class InviteRequest(RequestModel):
    user_ids: Annotated[list[UUID], Field(min_length=1, max_length=11)]


class InviteResult(ResponseModel):
    user_id: UUID
    outcome: InviteOutcome


class InviteResponse(ResponseModel):
    team: TeamSummary
    inviter_name: str


class PendingMemberResponse(ResponseModel):
    player: PlayerSummary
    # True for a player's request to join, and false for a manager's invite.
    is_join_request: bool


class RecruitingTeamResponse(ResponseModel):
    team: TeamSummary
    member_count: int
    has_requested: bool

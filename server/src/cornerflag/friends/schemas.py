from enum import StrEnum

from cornerflag.core.schemas import ResponseModel
from cornerflag.summaries import PlayerSummary


class RelationshipStatus(StrEnum):
    NONE = "none"
    REQUEST_SENT = "requestSent"
    REQUEST_RECEIVED = "requestReceived"
    FRIENDS = "friends"
    # The caller has blocked the player. A block by the player reads as NONE.
    BLOCKED = "blocked"


class RelationshipResponse(ResponseModel):
    status: RelationshipStatus


class FriendResponse(ResponseModel):
    player: PlayerSummary
    status: RelationshipStatus

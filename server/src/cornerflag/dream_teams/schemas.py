from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from cornerflag.core.schemas import RequestModel, ResponseModel, SingleLine
from cornerflag.models.dream_team import SLOT_COUNT, Formation
from cornerflag.player_search.schemas import PlayerSearchResult


class DreamTeamSlotRequest(RequestModel):
    slot: Annotated[int, Field(ge=0, lt=SLOT_COUNT)]
    user_id: UUID


class DreamTeamRequest(RequestModel):
    name: Annotated[str, Field(min_length=1, max_length=50), SingleLine]
    formation: Formation
    slots: Annotated[list[DreamTeamSlotRequest], Field(max_length=SLOT_COUNT)]

    @field_validator("slots")
    @classmethod
    def validate_unique_slots(cls, slots: list[DreamTeamSlotRequest]) -> list[DreamTeamSlotRequest]:
        if not len(slots) == len({item.slot for item in slots}) == len({item.user_id for item in slots}):
            raise ValueError("each slot and each userId may appear only once")
        return slots


class DreamTeamInviteRequest(RequestModel):
    team_id: UUID


class DreamTeamSlotResponse(ResponseModel):
    slot: int
    user_id: UUID
    player: PlayerSearchResult
    # The player's status in the team to which the dream team was last invited.
    membership_status: Literal["invited", "active"] | None


class DreamTeamResponse(ResponseModel):
    id: UUID
    name: str
    formation: Formation
    slots: list[DreamTeamSlotResponse]

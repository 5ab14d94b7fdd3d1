"""The short forms in which one feature's response refers to another feature's rows."""

from uuid import UUID

from sqlalchemy.orm import load_only

from cornerflag.access.visibility import PlayerAccess
from cornerflag.core.schemas import ResponseModel
from cornerflag.models.user import Position, User

PRIVATE_DISPLAY_NAME = "Private player"
# A loader option for long lists: the columns that build_player_summary reads.
PLAYER_SUMMARY_COLUMNS = load_only(User.display_name, User.photo_id, User.position, User.deleted_at, raiseload=True)


class CitySummary(ResponseModel):
    id: int
    name: str
    country_code: str
    region_name: str
    timezone: str
    lat: float
    lng: float


class PlayerSummary(ResponseModel):
    """What a viewer with PlayerAccess.BASIC may see."""

    id: UUID
    display_name: str
    photo_url: str | None
    position: Position | None


class TeamSummary(ResponseModel):
    id: UUID
    name: str
    crest_url: str | None


class VenueSummary(ResponseModel):
    id: UUID
    name: str
    timezone: str


def build_player_summary(user: User, access: int) -> PlayerSummary:
    """Return what a viewer with this PlayerAccess may see of user. A deleted user is already anonymous."""
    if access == PlayerAccess.NONE and user.deleted_at is None:
        return PlayerSummary(id=user.id, display_name=PRIVATE_DISPLAY_NAME, photo_url=None, position=None)
    return PlayerSummary.model_validate(user)

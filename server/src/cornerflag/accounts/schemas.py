from typing import Literal
from uuid import UUID

from cornerflag.core.schemas import ResponseModel
from cornerflag.profiles.schemas import MeResponse
from cornerflag.summaries import PlayerSummary


class SoleRoleResponse(ResponseModel):
    """A team, league or venue that only the caller runs."""

    kind: Literal["team", "league", "venue"]
    id: UUID
    name: str
    # Who takes over if the caller deletes their account. Null if it would close instead.
    successor: PlayerSummary | None = None


class DataExportResponse(ResponseModel):
    profile: MeResponse
    # The caller's rows, by table name.
    records: dict[str, list[dict[str, object]]]

from uuid import UUID

from cornerflag.models.user import Position
from cornerflag.stats.schemas import MatchStats


class ProPlayerResponse(MatchStats):
    id: UUID
    name: str
    team_name: str
    competition: str
    season: str
    position: Position

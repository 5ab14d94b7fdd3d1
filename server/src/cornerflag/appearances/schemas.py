from uuid import UUID

from cornerflag.core.schemas import RequestModel


class AppearanceRequest(RequestModel):
    team_id: UUID

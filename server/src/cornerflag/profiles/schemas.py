from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import CityId, RequestModel, ResponseModel, SingleLine
from cornerflag.models.user import Foot, Position, Visibility
from cornerflag.summaries import CitySummary


class ProfileRequest(RequestModel):
    display_name: Annotated[str, Field(min_length=2, max_length=40), SingleLine]
    position: Position
    foot: Foot
    city_id: CityId
    visibility: Visibility
    birth_year: Annotated[int, Field(ge=1900, le=2100)] | None = None


class MeResponse(ResponseModel):
    id: UUID
    email: str
    is_email_confirmed: bool
    # Until then, the code that sign-up sent can confirm the email.
    sign_up_code_expires_at: datetime
    has_password: bool
    needs_new_password: bool
    is_profile_complete: bool
    display_name: str
    photo_url: str | None
    birth_year: int | None
    position: Position | None
    foot: Foot | None
    city: CitySummary | None
    visibility: Visibility

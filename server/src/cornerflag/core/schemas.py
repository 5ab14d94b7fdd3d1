"""Base models and bounded field types for requests and responses."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    field_validator,
)
from pydantic.alias_generators import to_camel

from cornerflag.core.text import collapse_whitespace, normalize_search_text, validate_storable_text

INT4_MAX = 2**31 - 1
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(2100, 1, 1, tzinfo=UTC)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, str_strip_whitespace=True, allow_inf_nan=False
    )

    @field_validator("*", mode="before")
    @classmethod
    def validate_text_fields(cls, value: object) -> object:
        return validate_storable_text(value) if isinstance(value, str) else value


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_INSTANT <= value < MAX_INSTANT:
        raise ValueError(f"year must be between {MIN_INSTANT.year} and {MAX_INSTANT.year - 1}")
    return value.astimezone(UTC)


# Add to a name or title, as in Annotated[str, Field(max_length=50), SingleLine]. It runs before the length check.
SingleLine = BeforeValidator(lambda value: collapse_whitespace(value) if isinstance(value, str) else value)

Instant = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, Field(ge=MIN_INSTANT.date(), lt=MAX_INSTANT.date())]
StartTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
EndTime = Annotated[str, Field(pattern=r"^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$")]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
CityId = Annotated[int, Field(ge=1, le=INT4_MAX)]
QueryText = Annotated[str, Field(max_length=254), AfterValidator(validate_storable_text)]
SearchText = Annotated[QueryText, AfterValidator(normalize_search_text)]

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from cornerflag.core.schemas import Email, RequestModel, ResponseModel

Password = Annotated[str, StringConstraints(max_length=200, strip_whitespace=False)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200, strip_whitespace=False)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword


class SignInRequest(RequestModel):
    email: Email
    password: Password


class SessionResponse(ResponseModel):
    token: str
    user_id: UUID

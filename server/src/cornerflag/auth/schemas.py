from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from cornerflag.core.codes import normalize_code
from cornerflag.core.schemas import Email, RequestModel, ResponseModel

Password = Annotated[str, StringConstraints(max_length=200, strip_whitespace=False)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200, strip_whitespace=False)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword


class SignInRequest(RequestModel):
    email: Email
    password: Password


class EmailRequest(RequestModel):
    email: Email


class CodeRequest(RequestModel):
    code: Annotated[str, Field(max_length=20), AfterValidator(normalize_code)]


class CodeSignInRequest(CodeRequest):
    email: Email


class ChangePasswordRequest(RequestModel):
    # Required if the account has a password.
    current_password: Password = ""
    new_password: NewPassword


class SessionResponse(ResponseModel):
    token: str
    user_id: UUID

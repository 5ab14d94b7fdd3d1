"""The dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cornerflag.access.tokens import authenticate_token
from cornerflag.core.database import RequestTransaction
from cornerflag.core.errors import UnauthorizedError
from cornerflag.models.auth import AuthSession
from cornerflag.models.user import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_auth_session(
    request: Request, tx: RequestTransaction, credentials: BearerCredentials
) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a bearer token is required")
    return await authenticate_token(tx, request.app.state.runtime.settings, token=credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> User:
    return auth_session.user


CurrentUser = Annotated[User, Depends(get_current_user)]

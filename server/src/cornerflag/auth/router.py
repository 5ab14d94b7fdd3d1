from fastapi import APIRouter

from cornerflag.access.current_user import CurrentAuthSession
from cornerflag.auth import service
from cornerflag.auth.schemas import SessionResponse, SignInRequest, SignUpRequest
from cornerflag.auth.sessions import create_session, revoke_sessions
from cornerflag.core.database import RequestTransaction
from cornerflag.models.auth import AuthSession
from cornerflag.runtime import CurrentRuntime

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-up", status_code=201)
async def sign_up(tx: RequestTransaction, runtime: CurrentRuntime, body: SignUpRequest) -> SessionResponse:
    user = await service.register_user(tx, runtime.settings, email=body.email, password=body.password)
    return await create_session(tx, runtime.settings, user=user)


@router.post("/auth/sign-in")
async def sign_in(tx: RequestTransaction, runtime: CurrentRuntime, body: SignInRequest) -> SessionResponse:
    user = await service.authenticate_password(tx, email=body.email, password=body.password)
    return await create_session(tx, runtime.settings, user=user)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(tx: RequestTransaction, auth_session: CurrentAuthSession) -> None:
    await revoke_sessions(tx, AuthSession.id == auth_session.id)

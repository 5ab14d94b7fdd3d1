from fastapi import APIRouter, BackgroundTasks, Depends

from cornerflag.access.current_user import CurrentAuthSession, CurrentUser
from cornerflag.auth import email_codes, password_resets, service
from cornerflag.auth.limits import enforce_address_limit
from cornerflag.auth.schemas import (
    ChangePasswordRequest,
    CodeRequest,
    CodeSignInRequest,
    EmailRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from cornerflag.auth.sessions import create_session, revoke_sessions
from cornerflag.core.database import RequestTransaction
from cornerflag.models.auth import AuthSession
from cornerflag.runtime import CurrentRuntime

ADDRESS_LIMIT = [Depends(enforce_address_limit)]

router = APIRouter(tags=["auth"])


@router.post("/auth/sign-up", status_code=201, dependencies=ADDRESS_LIMIT)
async def sign_up(
    tx: RequestTransaction, runtime: CurrentRuntime, background_tasks: BackgroundTasks, body: SignUpRequest
) -> SessionResponse:
    user = await service.register_user(tx, runtime.settings, email=body.email, password=body.password)
    background_tasks.add_task(email_codes.send_confirmation_code, runtime, email=body.email)
    return await create_session(tx, runtime.settings, user=user)


@router.post("/auth/sign-in", dependencies=ADDRESS_LIMIT)
async def sign_in(tx: RequestTransaction, runtime: CurrentRuntime, body: SignInRequest) -> SessionResponse:
    user = await service.authenticate_password(tx, email=body.email, password=body.password)
    return await create_session(tx, runtime.settings, user=user)


@router.post("/auth/code", status_code=204, dependencies=ADDRESS_LIMIT)
async def request_code(tx: RequestTransaction, runtime: CurrentRuntime, body: EmailRequest) -> None:
    await email_codes.send_code(tx, runtime, email=body.email)


@router.post("/auth/code/verify", dependencies=ADDRESS_LIMIT)
async def verify_code(tx: RequestTransaction, runtime: CurrentRuntime, body: CodeSignInRequest) -> SessionResponse:
    user = await email_codes.authenticate_code(tx, runtime.settings, email=body.email, code=body.code)
    return await create_session(tx, runtime.settings, user=user)


@router.post("/auth/password-reset", status_code=204, dependencies=ADDRESS_LIMIT)
async def request_password_reset(tx: RequestTransaction, runtime: CurrentRuntime, body: EmailRequest) -> None:
    await password_resets.send_reset_link(tx, runtime, email=body.email)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(tx: RequestTransaction, auth_session: CurrentAuthSession) -> None:
    await revoke_sessions(tx, AuthSession.id == auth_session.id)


@router.post("/me/email-confirmation", status_code=204)
async def confirm_email(
    tx: RequestTransaction, runtime: CurrentRuntime, current_user: CurrentUser, body: CodeRequest
) -> None:
    await email_codes.confirm_own_email(tx, runtime.settings, user=current_user, code=body.code)


@router.put("/me/password", status_code=204)
async def change_password(
    tx: RequestTransaction, runtime: CurrentRuntime, auth_session: CurrentAuthSession, body: ChangePasswordRequest
) -> None:
    await service.change_password(tx, runtime.settings, auth_session=auth_session, request=body)

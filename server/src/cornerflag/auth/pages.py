from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from cornerflag.auth.password_resets import complete_password_reset, lock_password_reset
from cornerflag.auth.schemas import ChangePasswordRequest
from cornerflag.core.database import RequestTransaction
from cornerflag.runtime import CurrentRuntime
from cornerflag.web.rendering import render_page

router = APIRouter()


def render_reset_form(error: str | None = None) -> HTMLResponse:
    return render_page(
        "password_reset.html",
        status_code=422 if error else 200,
        title="Choose a new password",
        message="Use at least 8 characters. You'll be signed out on every device.",
        error=error,
    )


def render_expired_link() -> HTMLResponse:
    message = "A link works once, for 60 minutes. Ask for a new one in the app."
    return render_page("notice.html", status_code=404, title="This link has expired", message=message)


@router.get("/reset-password")
async def show_reset_form(tx: RequestTransaction, runtime: CurrentRuntime, token: str = "") -> HTMLResponse:
    reset = await lock_password_reset(tx, runtime.settings, token=token)
    return render_reset_form() if reset else render_expired_link()


@router.post("/reset-password")
async def submit_reset_form(
    tx: RequestTransaction, runtime: CurrentRuntime, token: str = "", password: Annotated[str, Form()] = ""
) -> HTMLResponse:
    reset = await lock_password_reset(tx, runtime.settings, token=token)
    if reset is None:
        return render_expired_link()
    try:
        request = ChangePasswordRequest(new_password=password)
    except ValidationError:
        return render_reset_form("Use between 8 and 200 characters.")
    await complete_password_reset(tx, runtime.settings, reset=reset, password=request.new_password)
    return render_page("notice.html", title="Password changed", message="Sign in to the app with your new password.")

"""Routes that only the dev server has."""

from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import BaseModel, Field

from cornerflag.gateways.mail import Mail
from cornerflag.runtime import CurrentRuntime
from cornerflag.scheduler import run_all_jobs
from dev.clock import AdjustableClock
from dev.smtp_sink import SmtpSink


class AdvanceClockRequest(BaseModel):
    seconds: float = Field(ge=0, le=timedelta(days=1000).total_seconds())


class ClockResponse(BaseModel):
    now: datetime


def create_dev_router(clock: AdjustableClock, smtp_sink: SmtpSink) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mail(recipient: str | None = None) -> list[Mail]:
        """List the recorded mail, newest first."""
        return [mail for mail in reversed(smtp_sink.mails) if recipient in (None, mail.recipient)]

    @router.post("/clock/advance")
    async def advance_clock(runtime: CurrentRuntime, body: AdvanceClockRequest) -> ClockResponse:
        clock.offset += timedelta(seconds=body.seconds)
        await run_all_jobs(runtime)
        return ClockResponse(now=clock.now())

    @router.post("/clock/reset")
    async def reset_clock() -> ClockResponse:
        clock.offset = timedelta()
        return ClockResponse(now=clock.now())

    return router

from sqlalchemy import delete

from cornerflag.models.auth import AuthSession, EmailCode, PasswordReset, RateLimitCounter
from cornerflag.runtime import Job, Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    async with runtime.database.begin() as tx:
        for model in (AuthSession, EmailCode, PasswordReset, RateLimitCounter):
            await tx.session.execute(delete(model).where(model.expires_at <= tx.now))


JOBS = [Job(delete_expired_credentials, interval_seconds=3600)]

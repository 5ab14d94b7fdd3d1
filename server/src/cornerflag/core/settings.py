"""Process configuration, read from environment variables."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    database_url: str
    database_pool_size: int = Field(default=15, ge=1)
    database_timeout_seconds: float = Field(default=10, gt=0)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = "http://localhost:8000"
    redis_url: str | None = None
    password_hash_rounds: int = Field(default=12, ge=4, le=20)

    apple_team_id: str = ""
    android_certificate_fingerprint: str = ""

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_use_tls: bool = False
    mail_from: str = "Cornerflag <no-reply@localhost>"

    # Online booking is available only when both are set.
    stripe_secret_key: SecretStr | None = None
    stripe_publishable_key: str | None = None

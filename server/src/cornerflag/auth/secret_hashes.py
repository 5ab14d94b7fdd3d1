"""Keyed hashes, so that a copy of the database is not enough to guess an emailed secret."""

import hmac

from cornerflag.core.settings import Settings


def hash_secret(settings: Settings, secret: str) -> str:
    return hmac.new(settings.secret_key.get_secret_value().encode(), secret.encode(), "sha256").hexdigest()

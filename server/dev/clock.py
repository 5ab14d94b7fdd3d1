"""A clock that runs in real time and can be moved."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

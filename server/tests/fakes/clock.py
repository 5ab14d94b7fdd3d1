from datetime import datetime, timedelta

START_TIME = "2027-03-01T12:00:00Z"  # A Monday.


class FakeClock:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.set_time(START_TIME)

    def now(self) -> datetime:
        return self.current_time

    def set_time(self, iso_instant: str) -> None:
        self.current_time = datetime.fromisoformat(iso_instant)

    def advance(self, **duration: float) -> None:
        self.current_time += timedelta(**duration)

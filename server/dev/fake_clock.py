from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset

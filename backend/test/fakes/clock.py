from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """The system time plus an offset, so the clock keeps running after it is set."""

    def __init__(self):
        self._offset = timedelta()

    def get_time(self):
        return datetime.now(UTC) + self._offset

    def set_time(self, now):
        self._offset = now - datetime.now(UTC)

    def advance_time(self, duration):
        self._offset += duration

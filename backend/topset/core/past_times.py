from datetime import datetime, timedelta

from topset.core.errors import FieldError, InvalidInputError

MAX_CLOCK_SKEW = timedelta(days=1)


def check_past_time(field: str, value: datetime, now: datetime) -> None:
    """Reject a `value` that is further after `now` than a phone's clock error explains."""
    if value > now + MAX_CLOCK_SKEW:
        message = f"{field} must not be in the future, got {value.isoformat()}"
        raise InvalidInputError(FieldError(field=field, code="time_in_future", message=message))

from dataclasses import dataclass
from datetime import datetime, timedelta

from topset.users.models import User


@dataclass(frozen=True)
class SeedClub:
    """The accounts that each feature's seed module adds data to. `now` is in the club's time zone."""

    now: datetime
    member: User
    new_member: User
    coach: User
    other_coach: User
    staff: User
    # The clients of `coach`, apart from `member`.
    clients: list[User]

    def get_local_time(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        return (self.now + timedelta(days=day_offset)).replace(hour=hour, minute=minute, second=0, microsecond=0)

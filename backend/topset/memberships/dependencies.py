from datetime import date
from typing import Annotated

from fastapi import Depends

from topset.core.dependencies import AppSettings, CurrentTime


async def get_club_today(settings: AppSettings, now: CurrentTime) -> date:
    return now.astimezone(settings.club_time_zone).date()


ClubToday = Annotated[date, Depends(get_club_today)]

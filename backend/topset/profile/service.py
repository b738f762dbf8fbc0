from datetime import date

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import FieldError, InvalidInputError
from topset.core.settings import Settings
from topset.memberships.service import find_membership
from topset.profile.schemas import ClubOutput, ProfileInput, ProfileOutput
from topset.users.models import User


async def get_profile(session: AsyncSession, user: User, settings: Settings) -> ProfileOutput:
    return ProfileOutput(
        **user.model_dump(),
        club=ClubOutput(name=settings.club_name, time_zone=settings.club_time_zone.key),
        membership=await find_membership(session, user.id),
        coach=await session.get(User, user.coach_id) if user.coach_id else None,
    )


def update_profile(user: User, changes: ProfileInput, today: date) -> None:
    if changes.birth_date and changes.birth_date > today:
        message = f"birthDate must be at most {today}, got {changes.birth_date}"
        raise InvalidInputError(FieldError(field="birthDate", code="date_in_future", message=message))
    user.sqlmodel_update(changes.model_dump(exclude_unset=True))

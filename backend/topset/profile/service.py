from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.settings import Settings
from topset.memberships.service import find_membership
from topset.profile.schemas import ClubOutput, ProfileOutput
from topset.users.models import User


async def get_profile(session: AsyncSession, user: User, settings: Settings) -> ProfileOutput:
    return ProfileOutput(
        **user.model_dump(),
        club=ClubOutput(name=settings.club_name, time_zone=settings.club_time_zone.key),
        membership=await find_membership(session, user.id),
    )

from fastapi import APIRouter

from topset.access.dependencies import CurrentUser
from topset.core.dependencies import AppSettings, RequestSession
from topset.profile import service
from topset.profile.schemas import ProfileOutput

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(session: RequestSession, user: CurrentUser, settings: AppSettings) -> ProfileOutput:
    return await service.get_profile(session, user, settings)
